import { type ReactNode, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { openEditForm } from "@/components/passenger/navigation";
import { Screen } from "@/components/Screen";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { RulesText } from "@/components/signature/RulesText";
import { SignatureHeader } from "@/components/signature/SignatureHeader";
import { SignaturePadStep } from "@/components/signature/SignaturePadStep";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { isMinor, parseNotes } from "@/domain/minors";
import { formatFullName } from "@/formatting/passengers";

/** Shows the rules and then the pad. New rules interrupt either step, so the text never changes unnoticed. */
export function SignatureScreen({ details }: { details: PassengerDetails }): ReactNode {
  const { passenger, voyage } = details;
  const [shownRulesText, setShownRulesText] = useState(voyage.rulesText);
  const [step, setStep] = useState<"rules" | "pad">("rules");
  const adultName = isMinor(passenger.birthDate, voyage)
    ? parseNotes(passenger.notes).accompanyingAdult
    : null;
  const header = <SignatureHeader details={details} />;

  function showNewRules(): void {
    setShownRulesText(voyage.rulesText);
    setStep("rules");
  }

  if (passenger.statusReasons.includes("unaccompaniedMinor")) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="people"
          title="An adult must sign"
          message={`${formatFullName(passenger)} is under 18. Add the accompanying adult, who then signs the rules.`}
        >
          <Button
            label="Add accompanying adult"
            onPress={() => openEditForm(passenger, "accompanyingAdult")}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (shownRulesText !== voyage.rulesText) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="document-text"
          title="The rules have changed"
          message={`Version ${voyage.rulesVersion} has just arrived. Please read it before signing.`}
        >
          <Button label="Read the new rules" onPress={showNewRules} />
        </EmptyState>
      </Screen>
    );
  }
  if (step === "pad") {
    // The key clears the strokes if another device changes who must sign.
    return <SignaturePadStep key={adultName} details={details} adultName={adultName} />;
  }
  return (
    <Screen header={header} footer={<Button label="Continue" onPress={() => setStep("pad")} />}>
      <ScreenScrollView persistentScrollbar>
        {adultName ? (
          <Banner
            icon="people"
            title={adultName}
            message={`signs for ${formatFullName(passenger)}, who is under 18.`}
          />
        ) : null}
        <RulesText voyage={voyage} />
      </ScreenScrollView>
    </Screen>
  );
}
