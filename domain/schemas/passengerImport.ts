import { z } from "zod";
import { passengerFieldsSchema } from "@/domain/schemas/passenger";
import { REQUIRED_FIELDS } from "@/domain/status/requiredFields";

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;

/** The error codes that reject a whole file. Their messages are shown to the administrator unchanged. */
export const importErrorCodeSchema = z.enum([
  "unsupportedFile",
  "damagedFile",
  "workbookTooLarge",
  "tooManyRows",
  "unclosedQuote",
  "headerNotFound",
  "noPassengerRows",
  "severalTables",
  "conflictingColumns",
  "dateOrderRequired",
  "conflictingDateOrder",
]);
export type ImportErrorCode = z.infer<typeof importErrorCodeSchema>;

export const dateOrderSchema = z.enum(["dmy", "mdy", "ymd"]);
export type DateOrder = z.infer<typeof dateOrderSchema>;

const passengerFieldSchema = passengerFieldsSchema.keyof();

const validationErrorSchema = z.object({
  /** Any string, because a newer server can send codes that this version does not know. */
  code: z.string(),
  /** The cause and its effect, in the administrator's words. */
  message: z.string(),
  field: passengerFieldSchema.optional(),
  /** The file's value of `field`. */
  value: z.string().optional(),
});
export type ValidationError = z.infer<typeof validationErrorSchema>;

const importOutcomeSchema = z.enum(["created", "updated", "unchanged", "rejected", "skipped"]);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

const importRowSchema = z.object({
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: z.number(),
  outcome: importOutcomeSchema,
  /** The passenger after the import, or the file's values for a rejected or skipped row. */
  fields: z.record(passengerFieldSchema, z.string().nullable()),
  missingFields: z.array(z.enum(REQUIRED_FIELDS)),
  /** The stored values that an update replaces. */
  previousValues: z.array(z.object({ field: passengerFieldSchema, value: z.string().nullable() })),
  validationErrors: z.array(validationErrorSchema),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** A date whose meaning depends on `dateOrder`, with its value in each order that fits the file. */
const ambiguousDateSchema = z.object({
  rowNumber: z.number(),
  field: passengerFieldSchema,
  text: z.string(),
  readings: z.array(z.object({ dateOrder: dateOrderSchema, date: z.string() })),
});
export type AmbiguousDate = z.infer<typeof ambiguousDateSchema>;

export const importResultSchema = z.object({
  /** A column without `fields` is ignored. */
  columns: z.array(z.object({ header: z.string(), fields: z.array(passengerFieldSchema) })),
  ambiguousDate: ambiguousDateSchema.nullable(),
  /** `incomplete` counts the rows with `missingFields`, which also count under their outcome. */
  counts: z.record(z.enum([...importOutcomeSchema.options, "incomplete"]), z.number()),
  rows: z.array(importRowSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;
