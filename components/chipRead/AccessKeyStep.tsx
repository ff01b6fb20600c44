import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { z } from "zod";
import { AppText } from "@/components/AppText";
import { Button, ButtonRow } from "@/components/Button";
import { ChipReadLayout } from "@/components/chipRead/ChipReadLayout";
import { DateField } from "@/components/form/DateField";
import { getNextKeyProps } from "@/components/form/getNextKeyProps";
import { TextField } from "@/components/form/TextField";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { openAccessKeyScan } from "@/components/passenger/navigation";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { FILLS } from "@/constants/colors";
import { FIELD_LABELS } from "@/constants/labels";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import { docNumberSchema, type Passenger } from "@/domain/schemas/passenger";
import { typedDateSchema } from "@/domain/schemas/typedDate";
import { formatDate } from "@/formatting/dates";
import { useAdapters } from "@/hooks/useServices";

const accessKeyFormSchema = z.object({
  docNumber: docNumberSchema,
  birthDate: typedDateSchema,
  docExpiry: typedDateSchema,
});

export type AccessKeyValues = Pick<Passenger, "docNumber" | "birthDate" | "docExpiry">;

interface Props {
  passenger: Passenger;
  initialValues: AccessKeyValues;
  onSubmit: (values: z.output<typeof accessKeyFormSchema>) => void;
}

export function AccessKeyStep({ passenger, initialValues, onSubmit }: Props): ReactNode {
  const { docNumber, birthDate, docExpiry } = initialValues;
  const { haptics } = useAdapters();
  const form = useForm({
    resolver: zodResolver(accessKeyFormSchema),
    defaultValues: {
      docNumber: docNumber ?? "",
      birthDate: birthDate ? formatDate(birthDate) : "",
      docExpiry: docExpiry ? formatDate(docExpiry) : "",
    },
  });
  const submitForm = form.handleSubmit(
    (values) => {
      Keyboard.dismiss();
      onSubmit(values);
    },
    () => haptics.playFeedback("error")
  );

  return (
    <ChipReadLayout
      passenger={passenger}
      footer={
        <ButtonRow>
          <Button
            label="Scan passport"
            variant="secondary"
            flexGrow={1}
            onPress={() => openAccessKeyScan(passenger)}
          />
          <Button label="Start reading" flexGrow={1} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <HeroCard fill="indigo" contentStyle={styles.hero}>
          <View style={styles.heading}>
            <Icon name="key" size={ICON_SIZE.xl} color={FILLS.indigo.content} />
            <AppText role="heading" variant="title" style={styles.heroText}>
              Unlock the chip
            </AppText>
          </View>
          <AppText variant="secondary" font="semibold" style={styles.heroText}>
            These three details must be exactly as printed in the passport. Changing them here does not edit
            the record.
          </AppText>
        </HeroCard>
        <FormProvider {...form}>
          <TextField
            name="docNumber"
            label={FIELD_LABELS.docNumber}
            isMonospaced
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="ascii-capable"
            {...getNextKeyProps(() => form.setFocus("birthDate"))}
          />
          <DateField
            name="birthDate"
            label={FIELD_LABELS.birthDate}
            {...getNextKeyProps(() => form.setFocus("docExpiry"))}
          />
          <DateField
            name="docExpiry"
            label={FIELD_LABELS.docExpiry}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
        </FormProvider>
      </ScreenScrollView>
    </ChipReadLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  hero: { gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  heroText: { flexShrink: 1, color: FILLS.indigo.content },
});
