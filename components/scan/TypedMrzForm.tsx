import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useRef, useState } from "react";
import { FormProvider, useForm, useFormState } from "react-hook-form";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button, ButtonRow } from "@/components/Button";
import { FormScrollView } from "@/components/form/FormScrollView";
import { Group } from "@/components/Group";
import { IconButton } from "@/components/IconButton";
import { switchPassportInput } from "@/components/passenger/navigation";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { MrzLineField, type MrzLineFieldHandle } from "@/components/scan/MrzLineField";
import { PassportScanSheet } from "@/components/scan/PassportScanSheet";
import { PhotoPageDrawing } from "@/components/scan/PhotoPageDrawing";
import { SPACING } from "@/constants/layout";
import { splitTypedMrz } from "@/domain/mrz/splitTypedMrz";
import { type MrzLineName, typedMrzSchema } from "@/domain/schemas/typedMrz";
import { useUnsavedChangesGuard } from "@/hooks/useDiscardConfirmation";
import { type PassportScanParams, usePassportScan } from "@/hooks/usePassportScan";
import { useAdapters } from "@/hooks/useServices";

const MIN_GUIDE_TEXT_WIDTH = 112;

interface Props {
  params: PassportScanParams;
  subtitle: string;
}

export function TypedMrzForm({ params, subtitle }: Props): ReactNode {
  const { haptics } = useAdapters();
  const { fontScale } = useWindowDimensions();
  const form = useForm({
    resolver: zodResolver(typedMrzSchema),
    defaultValues: { firstLine: "", secondLine: "" },
  });
  const { control, handleSubmit, setFocus, setValue } = form;
  const { allowExit } = useUnsavedChangesGuard(useFormState({ control }).isDirty);
  const scan = usePassportScan({ ...params, onExit: allowExit });
  const [activeLine, setActiveLine] = useState<MrzLineName>("firstLine");
  const firstLineRef = useRef<MrzLineFieldHandle>(null);
  const secondLineRef = useRef<MrzLineFieldHandle>(null);

  function insertFiller(): void {
    (activeLine === "firstLine" ? firstLineRef : secondLineRef).current?.insertFiller();
    setFocus(activeLine);
  }

  function distributeLines(text: string): void {
    const [firstLine, secondLine] = splitTypedMrz(text);
    if (firstLine && secondLine) {
      setValue("firstLine", firstLine, { shouldDirty: true });
      setValue("secondLine", secondLine, { shouldDirty: true, shouldValidate: true });
    }
  }

  const submitForm = handleSubmit(
    (lines) => {
      Keyboard.dismiss();
      scan.submitLines(lines);
    },
    () => haptics.playFeedback("error")
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Type the passport lines"
          subtitle={subtitle}
          exitKind="close"
          trailing={
            <IconButton
              label="Use the camera"
              icon="camera-outline"
              onPress={() => switchPassportInput("scan", params)}
            />
          }
        />
      }
      footer={
        <ButtonRow>
          <Button label="Type <" variant="secondary" flexGrow={1} onPress={insertFiller} />
          <Button label="Check passport" flexGrow={2} isBusy={scan.isBusy} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormScrollView>
        <Group>
          <View style={styles.guide}>
            <PhotoPageDrawing />
            <View style={[styles.guideText, { flexBasis: MIN_GUIDE_TEXT_WIDTH * fontScale }]}>
              <AppText font="bold">Copy the two lines</AppText>
              <AppText variant="secondary" color="secondaryText">
                They are at the bottom of the photo page.
              </AppText>
            </View>
          </View>
        </Group>
        <FormProvider {...form}>
          <MrzLineField
            ref={firstLineRef}
            name="firstLine"
            label="Line 1"
            hint="You can skip the <<< at the end"
            placeholder="Starts with P and the country"
            autoFocus
            enterKeyHint="next"
            onFocus={() => setActiveLine("firstLine")}
            onPasteLines={distributeLines}
            onSubmitEditing={() => setFocus("secondLine")}
          />
          <MrzLineField
            ref={secondLineRef}
            name="secondLine"
            label="Line 2"
            hint="One < is enough for the long row of <<<"
            placeholder="Starts with the passport number"
            enterKeyHint="go"
            onFocus={() => setActiveLine("secondLine")}
            onPasteLines={distributeLines}
            onSubmitEditing={submitForm}
          />
        </FormProvider>
      </FormScrollView>
      <PassportScanSheet scan={scan} retryLabel="Edit the lines" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  guide: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
  guideText: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
});
