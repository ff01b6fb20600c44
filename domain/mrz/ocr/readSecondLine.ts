import { rangeRight } from "es-toolkit";
import { DIGIT_CLASS, FILLER_CLASS, repairDigits, UNKNOWN } from "@/domain/mrz/ocr/characters";
import { isStateCode, repairStateCode, STATE_CODE_LENGTH } from "@/domain/mrz/ocr/stateCodes";
import { DOC_NUMBER_LENGTH, FILLER } from "@/domain/mrz/td3Layout";

/** Line 2 as one frame shows it. Each value has its TD3 width, and the dates include their check digits. */
export interface SecondLineReading {
  docNumber: string;
  docNumberCheckDigit: string;
  nationality: string;
  birthDate: string;
  sex: string;
  docExpiry: string;
  /** The optional data, its check digit and the composite check digit. */
  suffix: string;
}

const OPTIONAL_DATA_LENGTH = 14;
const SUFFIX_LENGTH = 16;

/** Locates the fields by the two dates, since OCR adds and drops characters at both ends of the line. */
const SECOND_LINE_PATTERN = new RegExp(
  `^(.{13,}?)((?:${DIGIT_CLASS}|<){6}${DIGIT_CLASS})(\\D)(${DIGIT_CLASS}{7})(.*)$`
);
/** Misread fillers of line 1 can resemble dates. Real dates have 8 digits even if birthDate is unknown. */
const DATE_DIGITS_PATTERN = /(?:\d\D*){8}/;
const NATIONALITY_PATTERN = /^(?:[A-Z?]{3}|D<<)$/;
const FINAL_DIGIT_PATTERN = /\d$/;
const SEX_PATTERN = /[FMX<]/;
const WELL_FORMED_SUFFIX_PATTERN = /^(?!KKK)[A-Z\d]*[\d<]+\d$/;
const EMPTY_OPTIONAL_DATA_PATTERN = /^.?[<KX]{3}/;
const PADDING_PATTERN = new RegExp(`<${FILLER_CLASS}*$`);

/** Splits the text before the birth date. OCR may read a glyph twice, as in `G6BR` or `ARGO011225`. */
function splitPrefix(prefix: string): { numberText: string; nationality: string } {
  const plainSplit = {
    numberText: prefix.slice(0, -STATE_CODE_LENGTH),
    nationality: repairStateCode(prefix.slice(-STATE_CODE_LENGTH)),
  };
  const longCode = prefix.slice(-STATE_CODE_LENGTH - 1);
  const shiftedSplits = rangeRight(1, longCode.length).map((extraIndex) => ({
    numberText: prefix.slice(0, -longCode.length),
    nationality: repairStateCode(longCode.slice(0, extraIndex) + longCode.slice(extraIndex + 1)),
  }));
  const splits = [plainSplit, ...shiftedSplits].filter(({ nationality }) => isStateCode(nationality));
  return splits.find(({ numberText }) => FINAL_DIGIT_PATTERN.test(numberText)) ?? plainSplit;
}

function repairSuffix(suffix: string): string {
  if (suffix.length === SUFFIX_LENGTH && WELL_FORMED_SUFFIX_PATTERN.test(suffix)) {
    return suffix;
  }
  const [checkDigit = UNKNOWN, compositeCheckDigit = UNKNOWN] = repairDigits(suffix.slice(-2)).replaceAll(
    FILLER,
    UNKNOWN
  );
  if (EMPTY_OPTIONAL_DATA_PATTERN.test(suffix)) {
    // The check digit of empty optional data is 0 or a filler.
    return FILLER.repeat(OPTIONAL_DATA_LENGTH) + checkDigit.replace(UNKNOWN, FILLER) + compositeCheckDigit;
  }
  const optionalData = suffix
    .slice(0, -2)
    .replace(PADDING_PATTERN, (_, offset: number) =>
      FILLER.repeat(Math.max(OPTIONAL_DATA_LENGTH - offset, 0))
    );
  return optionalData.length === OPTIONAL_DATA_LENGTH
    ? optionalData + checkDigit + compositeCheckDigit
    : UNKNOWN.repeat(SUFFIX_LENGTH);
}

export function formatSecondLine(reading: SecondLineReading): string {
  const { docNumber, docNumberCheckDigit, nationality, birthDate, sex, docExpiry, suffix } = reading;
  return docNumber + docNumberCheckDigit + nationality + birthDate + sex + docExpiry + suffix;
}

/** Aligns a normalized `line` to the fields of line 2, or returns `null` if it is another line. */
export function readSecondLine(line: string): SecondLineReading | null {
  const match = SECOND_LINE_PATTERN.exec(line);
  if (!match) {
    return null;
  }
  const [, prefix = "", birthDate = "", sex = "", docExpiry = "", suffix = ""] = match;
  const { numberText, nationality } = splitPrefix(prefix);
  if (!(NATIONALITY_PATTERN.test(nationality) && DATE_DIGITS_PATTERN.test(birthDate + docExpiry))) {
    return null;
  }
  return {
    docNumber: numberText.slice(-DOC_NUMBER_LENGTH - 1, -1).padStart(DOC_NUMBER_LENGTH, UNKNOWN),
    docNumberCheckDigit: repairDigits(numberText.slice(-1)),
    nationality,
    birthDate: repairDigits(birthDate),
    sex: SEX_PATTERN.test(sex) ? sex : UNKNOWN,
    docExpiry: repairDigits(docExpiry),
    suffix: repairSuffix(suffix),
  };
}
