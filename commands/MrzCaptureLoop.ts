import { Mutex } from "async-mutex";
import { delay, withTimeout } from "es-toolkit";
import type { Adapters } from "@/adapters/interfaces/adapters";
import type { CameraPreviewHandle } from "@/adapters/interfaces/camera";
import { toIsoDate } from "@/domain/dates";
import { extractMrz } from "@/domain/mrz/extractMrz";
import { parseMrz } from "@/domain/mrz/parseMrz";
import type { MrzParseResult } from "@/domain/mrz/types";

/** On Android, a capture can remain pending indefinitely. */
export const CAPTURE_TIMEOUT_MS = 6000;
export const CAPTURE_INTERVAL_MS = 150;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;
const FAILURE_DELAY_MS = 1000;
/** Bounds the memory. `extractMrz` selects the frames that it reads. */
const MAX_BUFFERED_FRAME_COUNT = 10;

type CaptureAdapters = Pick<Adapters, "camera" | "clock">;
export type MrzListener = (lines: readonly string[], result: MrzParseResult) => void;

/** Reads MRZs from a series of photos. Each photo is deleted as soon as its text is recognized. */
export class MrzCaptureLoop {
  private readonly adapters: CaptureAdapters;
  /** Makes a run wait for the last capture of an aborted run, because iOS rejects overlapping captures. */
  private readonly mutex = new Mutex();

  constructor(adapters: CaptureAdapters) {
    this.adapters = adapters;
  }

  /** Calls `onMrz` with each stable MRZ, valid or not, until `signal` aborts. Rejects if captures keep failing. */
  runUntilAborted(preview: CameraPreviewHandle, signal: AbortSignal, onMrz: MrzListener): Promise<void> {
    return this.mutex.runExclusive(async () => {
      let frames: string[][] = [];
      while (!signal.aborted) {
        frames = [...frames, await this.captureFrameWithRetry(preview, signal)].slice(
          -MAX_BUFFERED_FRAME_COUNT
        );
        const lines = signal.aborted ? null : extractMrz(frames);
        if (lines) {
          const result = parseMrz(lines, toIsoDate(this.adapters.clock.getCurrentTime()));
          // After a misread the frames are kept, so that further frames can outvote the error.
          frames = result.valid ? [] : frames;
          onMrz(lines, result);
        }
        await delay(CAPTURE_INTERVAL_MS);
      }
    });
  }

  /** Returns an empty frame if `signal` aborts between attempts. */
  private async captureFrameWithRetry(preview: CameraPreviewHandle, signal: AbortSignal): Promise<string[]> {
    for (let attemptCount = 1; !signal.aborted; attemptCount += 1) {
      try {
        return await withTimeout(() => this.captureFrame(preview), CAPTURE_TIMEOUT_MS);
      } catch (error) {
        if (attemptCount === MAX_CONSECUTIVE_FAILURE_COUNT && !signal.aborted) {
          throw error;
        }
        await delay(FAILURE_DELAY_MS);
      }
    }
    return [];
  }

  /** Continues after a timeout, so a photo that arrives late is deleted too. */
  private async captureFrame(preview: CameraPreviewHandle): Promise<string[]> {
    const { camera } = this.adapters;
    const photoUri = await preview.takePhoto();
    try {
      return await camera.recognizeText(photoUri);
    } finally {
      camera.deletePhoto(photoUri);
    }
  }
}
