import { buildAccessKey } from "@/domain/mrz/accessKey";
import { calculateCheckDigit } from "@/domain/mrz/checkDigit";
import {
  FILLER,
  GERMANY_CODES,
  NAME_FIELD_LENGTH,
  NAME_SEPARATOR,
  readCompositeText,
} from "@/domain/mrz/td3Layout";
import type { MrzFields } from "@/domain/mrz/types";
import { type PersonName, splitName } from "@/domain/names/personName";
import { transliterateWord } from "@/domain/names/transliterate";

const EMPTY_OPTIONAL_DATA = FILLER.repeat(14);
/** Leaves room for the separator and one initial. */
const MAX_SURNAME_LENGTH = NAME_FIELD_LENGTH - NAME_SEPARATOR.length - 1;
const LATIN_WORD_PATTERN = /[A-Z]+/g;

export type MrzSourceFields = PersonName & Omit<MrzFields, "docType" | keyof PersonName>;

function encodeIdentifier(words: readonly string[]): string {
  return words
    .flatMap((word) => transliterateWord(word, "expanded").match(LATIN_WORD_PATTERN) ?? [])
    .join(FILLER);
}

/** A truncated identifier ends with a letter, by which readers detect the truncation. */
function truncateIdentifier(identifier: string, maxLength: number): string {
  const lastLetter = identifier
    .slice(maxLength - 1)
    .replace(FILLER, "")
    .charAt(0);
  return identifier.slice(0, maxLength - 1) + lastLetter;
}

function encodeName(name: PersonName): string {
  const { surname, givenNames } = splitName(name);
  const [primaryIdentifier, secondaryIdentifier] = [surname, givenNames]
    .map(encodeIdentifier)
    .filter(Boolean);
  if (!primaryIdentifier) {
    throw new Error("Neither surname nor givenNames has a Latin transliteration");
  }
  if (!secondaryIdentifier) {
    return truncateIdentifier(primaryIdentifier, NAME_FIELD_LENGTH);
  }
  const prefix = truncateIdentifier(primaryIdentifier, MAX_SURNAME_LENGTH) + NAME_SEPARATOR;
  return prefix + truncateIdentifier(secondaryIdentifier, NAME_FIELD_LENGTH - prefix.length);
}

function encodeStateCode(code: string): string {
  return code === GERMANY_CODES.iso ? GERMANY_CODES.mrz : code;
}

function appendCheckDigit(text: string): string {
  return text + calculateCheckDigit(text);
}

/** Returns the TD3 machine-readable zone of an ordinary passport with `fields`. */
export function buildMrzLines(fields: MrzSourceFields): [string, string] {
  const { docNumber, birthDate, docExpiry } = buildAccessKey(fields);
  const nameField = encodeName(fields).padEnd(NAME_FIELD_LENGTH, FILLER);
  const firstLine = `P${FILLER}${encodeStateCode(fields.docIssuer)}${nameField}`;
  const secondLineData = [
    appendCheckDigit(docNumber),
    encodeStateCode(fields.nationality),
    appendCheckDigit(birthDate),
    fields.sex === "X" ? FILLER : fields.sex,
    appendCheckDigit(docExpiry),
    appendCheckDigit(EMPTY_OPTIONAL_DATA),
  ].join("");
  const compositeCheckDigit = calculateCheckDigit(readCompositeText([firstLine, secondLineData]));
  return [firstLine, secondLineData + compositeCheckDigit];
}
