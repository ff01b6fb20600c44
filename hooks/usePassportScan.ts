import { router } from "expo-router";
import { useState } from "react";
import {
  type ComparedScanResult,
  evaluateMrzScan,
  type MrzScan,
  type MrzScanResult,
} from "@/commands/evaluateMrzScan";
import { saveMrzCheck } from "@/commands/saveMrzCheck";
import { getPassengerPath } from "@/constants/routes";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters, useServices } from "@/hooks/useServices";
import type { ScannedPassport } from "@/store/scanStore";

interface Options extends Omit<MrzScan, "lines"> {
  /** Called before the flow navigates away from the screen. */
  onExit?: () => void;
}

export interface PassportScan {
  /** Ignored while a result is shown or the previous lines are being processed. */
  submitLines(lines: readonly string[]): void;
  isBusy: boolean;
  /** The result that needs the user's decision. It and the members below are for `PassportScanSheet`. */
  result: MrzScanResult | null;
  dismissResult(): void;
  repeatLookup(): void;
  choosePassenger(passengerId: string): void;
  saveCheck(result: ComparedScanResult): void;
  addPassenger(passport: ScannedPassport): void;
}

/** Leads from MRZ lines to their passenger's screen. Pass `passengerId` when opened from that screen. */
export function usePassportScan({ voyageId, passengerId, onExit }: Options): PassportScan {
  const { haptics } = useAdapters();
  const { scanStore } = useServices();
  const [lines, setLines] = useState<readonly string[]>([]);
  const [result, setResult] = useState<MrzScanResult | null>(null);

  function prepareExit(): void {
    setResult(null);
    onExit?.();
  }

  const saveCommand = useCommand(
    async (services, comparison: ComparedScanResult) => {
      await saveMrzCheck(services, comparison.details, comparison.passport);
      return comparison;
    },
    {
      errorTitle: "Passport check not saved",
      isSingleUse: true,
      onSuccess: ({ kind, details }) => {
        haptics.playFeedback(kind === "mismatch" ? "error" : "success");
        prepareExit();
        const openRoute = passengerId ? router.dismissTo : router.replace;
        openRoute(`${getPassengerPath(details.passenger)}?source=mrz`);
      },
    }
  );

  const evaluateCommand = useCommand(evaluateMrzScan, {
    errorTitle: "Passport not checked",
    onSuccess: (nextResult) => {
      if (nextResult.kind === "match") {
        saveCommand.run(nextResult);
      } else {
        haptics.playFeedback(nextResult.kind === "mismatch" ? "error" : "warning");
        setResult(nextResult);
      }
    },
  });
  const isBusy = evaluateCommand.isRunning || saveCommand.isRunning;

  return {
    submitLines(nextLines) {
      if (result === null && !isBusy) {
        setLines(nextLines);
        evaluateCommand.run({ lines: nextLines, voyageId, passengerId });
      }
    },
    isBusy,
    result,
    dismissResult: () => setResult(null),
    repeatLookup: () => evaluateCommand.run({ lines, voyageId, passengerId }),
    choosePassenger: (chosenId) => evaluateCommand.run({ lines, voyageId, passengerId: chosenId }),
    saveCheck: saveCommand.run,
    addPassenger(scannedPassport) {
      scanStore.setState({ scannedPassport });
      prepareExit();
      router.replace(`/voyages/${voyageId}/passengers/new?source=mrz`);
    },
  };
}
