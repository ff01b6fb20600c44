import { z } from "zod";
import { createMultilineSchema, createSingleLineSchema, isoDateSchema } from "@/domain/schemas/primitives";
import { versionedRecordSchema } from "@/domain/schemas/versioning";

/** The fields that a user enters. */
export const voyageFieldsSchema = z.strictObject({
  name: createSingleLineSchema(100).min(1, "Enter the voyage’s name"),
  ship: createSingleLineSchema(100).min(1, "Enter the ship’s name"),
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  rulesText: createMultilineSchema(30_000).min(1, "Enter the rules that passengers sign"),
});
export type VoyageFields = z.infer<typeof voyageFieldsSchema>;
export const VOYAGE_FIELDS: (keyof VoyageFields)[] = voyageFieldsSchema.keyof().options;

export const voyageSchema = versionedRecordSchema.extend({
  name: z.string(),
  ship: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  rulesText: z.string(),
  rulesVersion: z.number(),
  /** Every version of the rules in ascending order, including the current one. */
  rulesHistory: z.array(z.object({ version: z.number(), text: z.string(), textHash: z.string() })),
  createdAt: z.string(),
});
export type Voyage = z.infer<typeof voyageSchema>;

/** Counts of the passengers that are not deleted. */
export const voyageCountsSchema = z.object({
  total: z.number(),
  checkedIn: z.number(),
  green: z.number(),
  amber: z.number(),
  red: z.number(),
});
export type VoyageCounts = z.infer<typeof voyageCountsSchema>;

export function hasValidDateRange({
  startDate,
  endDate,
}: Pick<VoyageFields, "startDate" | "endDate">): boolean {
  return startDate <= endDate;
}
