// Validation messages in domain/schemas appear beside form fields, so they use the user's words.
import { z } from "zod";

/** NUL, which PostgreSQL cannot store, and surrogates without a pair, which UTF-8 cannot encode. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;
const EARLIEST_DATE = "1900-01-01";
const LATEST_DATE = "2199-12-31";

export const idSchema = z.guid().toLowerCase();

export const isoDateSchema = z.iso
  .date({ error: "Enter a valid date", abort: true })
  .refine((date) => date >= EARLIEST_DATE && date <= LATEST_DATE, "Check the year");

export const sha256HexSchema = z.string().regex(/^[0-9a-f]{64}$/, "Expected 64 lowercase hexadecimal digits");

function createTextSchema(maxLength: number, normalizeWhitespace: (text: string) => string): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeWhitespace(text).trim().normalize("NFC"))
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), "Remove the unreadable character");
}

/** Returns a schema for trimmed text in which each run of whitespace becomes one space. */
export function createSingleLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength, (text) => text.replace(/\s+/g, " "));
}

/** Returns a schema for trimmed text with LF line endings. */
export function createMultilineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength, (text) => text.replace(/\r\n?/g, "\n"));
}

/** Extends `schema` so that blank text and `null` both parse to `null`. */
export function allowBlank<Output extends string>(
  schema: z.ZodType<Output, string>
): z.ZodType<Output | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());
}

/** Returns one line that names the path and the cause of each issue. It contains no input value. */
export function describeValidationError(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message))
    .join("; ");
}
