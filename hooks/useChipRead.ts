import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import type { ChipReadProgress, ChipReadResult } from "@/chip/types";
import { toIsoDate } from "@/domain/dates";
import type { AccessKey } from "@/domain/mrz/types";
import { useAdapters } from "@/hooks/useServices";

const INITIAL_PROGRESS: ChipReadProgress = {
  phase: "waitingForTag",
  isResuming: false,
  overallFraction: 0,
  photoFraction: 0,
  fields: null,
};

/**
 * Reads a chip while the caller is mounted in the focused screen. Backgrounding the app ends the read with
 * the outcome `cancelled`. Unmounting or losing the focus aborts it without calling `onResult`.
 */
export function useChipRead(
  accessKey: AccessKey,
  onResult: (result: ChipReadResult) => void
): ChipReadProgress {
  const adapters = useAdapters();
  const isFocused = useIsFocused();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const { appState, clock, crashReporter, nfcReader, random } = adapters;
    const controller = new AbortController();
    const unsubscribe = appState.subscribe((isInForeground) => {
      if (!isInForeground) {
        controller.abort();
      }
    });
    let isActive = true;

    nfcReader
      .readChip({
        accessKey,
        getRandomBytes: random.getRandomBytes,
        onProgress: setProgress,
        referenceDate: toIsoDate(clock.getCurrentTime()),
        signal: controller.signal,
      })
      .catch((error): ChipReadResult => {
        crashReporter.reportError(error, "command");
        return { outcome: "unreadable" };
      })
      .then((result) => {
        if (isActive) {
          handleResult(result);
        }
      });

    return () => {
      isActive = false;
      unsubscribe();
      controller.abort();
    };
  }, [accessKey, adapters, isFocused]);

  return progress;
}
