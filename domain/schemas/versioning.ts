import { z } from "zod";

/** Maps a device id to a record version. */
export const deviceVersionsSchema = z.record(z.string(), z.number());
export type DeviceVersions = z.infer<typeof deviceVersionsSchema>;

/** The members that voyages and passengers carry so that concurrent changes can be merged. */
export const versionedRecordSchema = z.object({
  id: z.string(),
  /** Incremented by every change. On a device it also counts the queued changes. */
  version: z.number(),
  updatedAt: z.string(),
  deleted: z.boolean(),
  /** The last change of each field. A field that is unchanged since creation has no entry. */
  fieldVersions: z.record(z.string(), z.object({ version: z.number(), deviceId: z.string() })),
  /** The last version that each device produced. */
  deviceVersions: deviceVersionsSchema,
});
export type VersionedRecord = z.infer<typeof versionedRecordSchema>;
