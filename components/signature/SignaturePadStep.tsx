import { router } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { SignaturePadHandle } from "@/adapters/interfaces/controls";
import { saveSignature } from "@/commands/saveSignature";
import { Button, ButtonRow } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { AcceptanceStatement } from "@/components/signature/AcceptanceStatement";
import { SignatureFrame } from "@/components/signature/SignatureFrame";
import { SignatureHeader } from "@/components/signature/SignatureHeader";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { getPassengerPath } from "@/constants/routes";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { countStrokePoints, MIN_STROKE_POINT_COUNT, type Stroke } from "@/domain/strokesSvg";
import { formatFullName } from "@/formatting/passengers";
import { useCommand } from "@/hooks/useCommand";
import { useUnsavedChangesGuard } from "@/hooks/useDiscardConfirmation";
import { useAdapters } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  /** Its voyage must have the rules that the passenger read. */
  details: PassengerDetails;
  /** The adult who signs for a minor. */
  adultName: string | null;
}

function getDisabledReason(pointCount: number): string | null {
  if (pointCount === 0) {
    return "Sign above the line with your finger";
  }
  return pointCount < MIN_STROKE_POINT_COUNT ? "Keep going, the signature is too short" : null;
}

export function SignaturePadStep({ details, adultName }: Props): ReactNode {
  const { SignaturePad, haptics } = useAdapters();
  const { colors } = useTheme();
  const padRef = useRef<SignaturePadHandle>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const { allowExit } = useUnsavedChangesGuard(strokes.length > 0);
  const saveCommand = useCommand(saveSignature, {
    errorTitle: "Signature not saved",
    isSingleUse: true,
    onSuccess: () => {
      haptics.playFeedback("success");
      allowExit();
      router.dismissTo(getPassengerPath(details.passenger));
    },
  });
  const passengerName = formatFullName(details.passenger);
  const disabledReason = getDisabledReason(countStrokePoints(strokes));

  function clearPad(): void {
    padRef.current?.clear();
    setStrokes([]);
  }

  return (
    <Screen
      header={<SignatureHeader details={details} />}
      footer={
        <ButtonRow>
          <Button label="Clear" variant="secondary" flexGrow={1} onPress={clearPad} />
          <Button
            label="Accept"
            icon="checkmark"
            variant="success"
            flexGrow={2}
            disabledReason={disabledReason}
            isBusy={saveCommand.isRunning}
            onPress={() => saveCommand.run(details, strokes)}
          />
        </ButtonRow>
      }
    >
      <View style={styles.content}>
        <AcceptanceStatement voyage={details.voyage} />
        <SignatureFrame
          caption={adultName ? `${adultName}, for ${passengerName}` : passengerName}
          hint={disabledReason}
        >
          <SignaturePad ref={padRef} penColor={colors.text} onStrokesChange={setStrokes} />
        </SignatureFrame>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
