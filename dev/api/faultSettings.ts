import { z } from "zod";

const MAX_DELAY_MS = 600_000;

export const faultSettingsSchema = z.strictObject({
  /** Added before each request is handled. */
  delayMs: z.int().min(0).max(MAX_DELAY_MS),
  /** Closes each request's connection without a response. */
  isOffline: z.boolean(),
  /** Rejects each pushed change with the code `simulatedRejection`. */
  rejectsPushes: z.boolean(),
});
export type FaultSettings = z.infer<typeof faultSettingsSchema>;

export const NO_FAULTS: FaultSettings = { delayMs: 0, isOffline: false, rejectsPushes: false };
