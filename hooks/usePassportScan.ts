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
import type { Passenger } from "@/domain/schemas/passenger";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters, useServices } from "@/hooks/useServices";
import type { ScannedPassport } from "@/store/scanStore";

/** The route params that the camera and typed entry share. */
export interface PassportScanParams extends Omit<MrzScan, "lines"> {
  /** Set when the scan supplies the access key for a chip read of `passengerId`. */
  returnTo?: "chip";
}

interface Options extends PassportScanParams {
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
  /** Opens the form of `passenger` above their screen, without saving a check. */
  editRecord(passenger: Passenger): void;
  addPassenger(passport: ScannedPassport): void;
}

/** Leads from MRZ lines to their passenger's screen. Pass `passengerId` when opened from that screen. */
export function usePassportScan({ voyageId, passengerId, returnTo, onExit }: Options): PassportScan {
  const { haptics } = useAdapters();
  const { scanStore } = useServices();
  const [lines, setLines] = useState<readonly string[]>([]);
  const [result, setResult] = useState<MrzScanResult | null>(null);
  const openRoute = passengerId ? router.dismissTo : router.replace;

  function prepareExit(): void {
    setResult(null);
    onExit?.();
  }

  function openPassenger(passenger: Passenger): void {
    const passengerPath = getPassengerPath(passenger);
    prepareExit();
    openRoute(`${passengerPath}?source=mrz`);
    if (returnTo === "chip" && passenger.id === passengerId) {
      // A new chip screen starts reading with the scanned access key; the dismissed one had kept its step.
      router.navigate(`${passengerPath}/chip`);
    }
  }

  const saveCommand = useCommand(
    async (services, comparison: ComparedScanResult) => {
      await saveMrzCheck(services, comparison.details, comparison.passport);
      return comparison;
    },
    {
      errorTitle: "Passport check not saved",
      isSingleUse: true,
      onSuccess: ({ kind, details: { passenger } }) => {
        // The passenger screen plays a warning for a passenger who is already checked in.
        if (!passenger.checkedIn) {
          haptics.playFeedback(kind === "mismatch" ? "error" : "success");
        }
        openPassenger(passenger);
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
    editRecord(passenger) {
      prepareExit();
      openRoute(getPassengerPath(passenger));
      router.navigate(`${getPassengerPath(passenger)}/edit`);
    },
    addPassenger(scannedPassport) {
      scanStore.setState({ scannedPassport });
      prepareExit();
      router.replace(`/voyages/${voyageId}/passengers/new?source=mrz`);
    },
  };
}
