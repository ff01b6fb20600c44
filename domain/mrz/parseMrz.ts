import { z } from "zod";
import type { IsoDate } from "@/domain/dates";
import { calculateCheckDigit } from "@/domain/mrz/checkDigit";
import { expandBirthDate, expandExpiryDate } from "@/domain/mrz/mrzDates";
import {
  FILLER,
  GERMANY_CODES,
  LINE_COUNT,
  LINE_LENGTH,
  NAME_SEPARATOR,
  readCompositeText,
  readField,
} from "@/domain/mrz/td3Layout";
import type { CheckDigitName, MrzFields, MrzParseResult } from "@/domain/mrz/types";
import { docNumberSchema, sexSchema } from "@/domain/schemas/passenger";
import { isoDateSchema } from "@/domain/schemas/primitives";

const MRZ_CHARACTERS_PATTERN = /^[A-Z0-9<]+$/;
const CHECK_DIGIT_NAMES: readonly CheckDigitName[] = ["docNumber", "birthDate", "docExpiry", "composite"];

const stateCodeSchema = z.string().regex(/^[A-Z]{3}$/);
const nameSchema = z.string().regex(/^[A-Z ]*$/);
const mrzFieldsSchema = z
  .object({
    docType: z.string().regex(/^P[A-Z]?$/),
    docIssuer: stateCodeSchema,
    surname: nameSchema,
    givenNames: nameSchema,
    docNumber: docNumberSchema,
    nationality: stateCodeSchema,
    birthDate: isoDateSchema.nullable(),
    sex: sexSchema,
    docExpiry: isoDateSchema,
  })
  .refine(({ surname, givenNames }) => surname !== "" || givenNames !== "", { path: ["surname"] });
const FIELD_NAMES = mrzFieldsSchema.keyof().options;

function hasTd3Format(lines: readonly string[]): boolean {
  return (
    lines.length === LINE_COUNT &&
    lines.every((line) => line.length === LINE_LENGTH && MRZ_CHARACTERS_PATTERN.test(line))
  );
}

function isCheckDigitValid(lines: readonly string[], name: CheckDigitName): boolean {
  const checkedText = name === "composite" ? readCompositeText(lines) : readField(lines, name);
  return calculateCheckDigit(checkedText) === readField(lines, `${name}CheckDigit`);
}

function decodeStateCode(code: string): string {
  return code === GERMANY_CODES.mrz ? GERMANY_CODES.iso : code;
}

function decodeName(identifier: string): string {
  return identifier.split(FILLER).filter(Boolean).join(" ");
}

function decodeFields(
  lines: readonly string[],
  referenceDate: IsoDate
): Record<keyof MrzFields, string | null> {
  const [primaryIdentifier = "", ...secondaryIdentifiers] = readField(lines, "name").split(NAME_SEPARATOR);
  return {
    docType: readField(lines, "docType").replaceAll(FILLER, " ").trimEnd(),
    docIssuer: decodeStateCode(readField(lines, "docIssuer")),
    surname: decodeName(primaryIdentifier),
    givenNames: decodeName(secondaryIdentifiers.join(FILLER)),
    docNumber: readField(lines, "docNumber").replaceAll(FILLER, ""),
    nationality: decodeStateCode(readField(lines, "nationality")),
    birthDate: expandBirthDate(readField(lines, "birthDate"), referenceDate),
    sex: readField(lines, "sex").replace(FILLER, "X"),
    docExpiry: expandExpiryDate(readField(lines, "docExpiry"), referenceDate),
  };
}

/**
 * Parses the two lines of a passport's MRZ without correcting any character.
 * `referenceDate`, normally today, selects the century of the two-digit years.
 */
export function parseMrz(lines: readonly string[], referenceDate: IsoDate): MrzParseResult {
  if (!hasTd3Format(lines)) {
    return { valid: false, error: "format" };
  }
  const failedCheckDigits = CHECK_DIGIT_NAMES.filter((name) => !isCheckDigitValid(lines, name));
  if (failedCheckDigits.length > 0) {
    return { valid: false, error: "checkDigit", failedCheckDigits };
  }
  const { data: fields, error } = mrzFieldsSchema.safeParse(decodeFields(lines, referenceDate));
  if (error) {
    const invalidFields = FIELD_NAMES.filter((field) => error.issues.some(({ path }) => path[0] === field));
    return { valid: false, error: "invalidField", invalidFields };
  }
  return { valid: true, fields };
}
