import { type ReactNode, useState } from "react";
import type { ChipReadFailure, ChipReadResult } from "@/chip/types";
import { type ChipCheck, type ChipData, saveChipCheck } from "@/commands/saveChipCheck";
import { AccessKeyStep, type AccessKeyValues } from "@/components/chipRead/AccessKeyStep";
import { ChipReadLayout } from "@/components/chipRead/ChipReadLayout";
import { FailureStep } from "@/components/chipRead/FailureStep";
import { NfcUnavailableStep } from "@/components/chipRead/NfcUnavailableStep";
import { ReadingStep } from "@/components/chipRead/ReadingStep";
import { ResultStep } from "@/components/chipRead/ResultStep";
import { SaveErrorStep } from "@/components/chipRead/SaveErrorStep";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { buildAccessKey } from "@/domain/mrz/accessKey";
import type { AccessKey } from "@/domain/mrz/types";
import { useCommand } from "@/hooks/useCommand";
import { useNfcAvailability } from "@/hooks/useNfcAvailability";
import { useAdapters } from "@/hooks/useServices";

const RESULT_FEEDBACK = { match: "success", mismatch: "error", unconfirmed: "warning" } as const;

/** An access key, and the scanned or typed values behind it. */
interface KeySource {
  accessKey: AccessKey;
  fields: AccessKeyValues;
}

type Step =
  | { name: "accessKey" | "reading" }
  | { name: "failure"; failure: ChipReadFailure }
  | { name: "saveError"; error: unknown }
  | { name: "result"; check: ChipCheck };

interface Props {
  details: PassengerDetails;
  /** With it, the read starts at once. */
  scannedPassport: KeySource | null;
}

/** The live query lags behind the save, and would show the previous status beside the new result. */
function selectCurrentDetails(liveDetails: PassengerDetails, { savedDetails }: ChipCheck): PassengerDetails {
  return liveDetails.documentChecks.length < savedDetails.documentChecks.length ? savedDetails : liveDetails;
}

export function ChipReadFlow({ details, scannedPassport }: Props): ReactNode {
  const { passenger } = details;
  const { haptics } = useAdapters();
  const availability = useNfcAvailability();
  const [step, setStep] = useState<Step>({ name: scannedPassport ? "reading" : "accessKey" });
  const [keySource, setKeySource] = useState(scannedPassport);
  // This state holds the photo, which must not outlive the screen.
  const [chipData, setChipData] = useState<ChipData | null>(null);

  const saveCommand = useCommand(saveChipCheck, {
    onSuccess: (check) => {
      haptics.playFeedback(RESULT_FEEDBACK[check.result]);
      setStep({ name: "result", check });
    },
    onError: (error) => {
      haptics.playFeedback("error");
      setStep({ name: "saveError", error });
    },
  });

  function startRead(): void {
    setChipData(null);
    setStep({ name: "reading" });
  }

  function handleResult(result: ChipReadResult): void {
    if (result.outcome === "read") {
      setChipData(result);
      saveCommand.run(passenger.id, result);
      return;
    }
    if (result.outcome !== "cancelled") {
      haptics.playFeedback("warning");
    }
    setStep({ name: "failure", failure: result.outcome });
  }

  if (chipData && step.name === "result") {
    return (
      <ResultStep
        details={selectCurrentDetails(details, step.check)}
        chipData={chipData}
        check={step.check}
        onReadAgain={startRead}
      />
    );
  }
  if (chipData && step.name === "saveError") {
    return (
      <SaveErrorStep
        passenger={passenger}
        error={step.error}
        isSaving={saveCommand.isRunning}
        onRetry={() => saveCommand.run(passenger.id, chipData)}
      />
    );
  }
  if (availability === undefined) {
    return <ChipReadLayout passenger={passenger} />;
  }
  if (availability !== "available") {
    return <NfcUnavailableStep passenger={passenger} availability={availability} />;
  }
  if (step.name === "accessKey" || !keySource) {
    return (
      <AccessKeyStep
        passenger={passenger}
        initialValues={keySource?.fields ?? passenger}
        onSubmit={(fields) => {
          setKeySource({ accessKey: buildAccessKey(fields), fields });
          startRead();
        }}
      />
    );
  }
  if (step.name === "failure") {
    return (
      <FailureStep
        passenger={passenger}
        failure={step.failure}
        onRetry={startRead}
        onEditKey={() => setStep({ name: "accessKey" })}
      />
    );
  }
  return <ReadingStep passenger={passenger} accessKey={keySource.accessKey} onResult={handleResult} />;
}
