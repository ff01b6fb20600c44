import type { ChipReadPhase, ChipReadProgress } from "@/chip/types";

/** The `overallFraction` at the start and the end of each phase. */
const PHASE_RANGES: Record<ChipReadPhase, readonly [number, number]> = {
  waitingForTag: [0, 0],
  authenticating: [0.02, 0.15],
  readingFields: [0.15, 0.2],
  readingPhoto: [0.2, 0.9],
  checkingIntegrity: [0.9, 1],
};

export interface ProgressReporter {
  /** Ignores a position before the current one, because a resumed read passes the completed phases again. */
  reportPhase(phase: ChipReadPhase, phaseFraction?: number, fields?: ChipReadProgress["fields"]): void;
  reportResuming(isResuming: boolean): void;
}

export function createProgressReporter(onProgress?: (progress: ChipReadProgress) => void): ProgressReporter {
  let progress: ChipReadProgress = {
    phase: "waitingForTag",
    isResuming: false,
    overallFraction: 0,
    photoFraction: 0,
    fields: null,
  };

  function updateProgress(changes: Partial<ChipReadProgress>): void {
    progress = { ...progress, ...changes };
    onProgress?.(progress);
  }

  return {
    reportPhase(phase, phaseFraction = 0, fields = progress.fields) {
      const [start, end] = PHASE_RANGES[phase];
      const [currentStart] = PHASE_RANGES[progress.phase];
      const overallFraction = start * (1 - phaseFraction) + end * phaseFraction;
      if (start >= currentStart && overallFraction >= progress.overallFraction) {
        const photoFraction = phase === "readingPhoto" ? phaseFraction : progress.photoFraction;
        updateProgress({ phase, overallFraction, photoFraction, fields });
      }
    },
    reportResuming(isResuming) {
      if (isResuming !== progress.isResuming && progress.phase !== "waitingForTag") {
        updateProgress({ isResuming });
      }
    },
  };
}
