import { repairLetters } from "@/domain/mrz/ocr/characters";
import { isStateCode, repairStateCode } from "@/domain/mrz/ocr/stateCodes";
import { FILLER, NAME_FIELD_LENGTH } from "@/domain/mrz/td3Layout";

/** Line 1 as one frame shows it. */
export interface FirstLineReading {
  docType: string;
  docIssuer: string;
  /** The name field, of any length, with its misread fillers. */
  nameText: string;
}

/** The offsets at which the line can start, after noise from the edge of the page. */
const START_OFFSETS = [0, 1, 2, 3, 4];
const FIRST_LINE_PATTERN = /^(P.)(.{3})(.*<.*)$/;
const PADDING_PATTERN = /<<<|KKK|<<.+<</;
/** Digits before the padding indicate that a fragment of line 2 was joined to the name. */
const NUMERIC_NAME_PATTERN = /^(?:(?!<<<).)*\d{3}/;

function readFields(text: string, nationality: string): FirstLineReading | null {
  const [, docType = "", issuerText = "", nameText = ""] = FIRST_LINE_PATTERN.exec(text) ?? [];
  const isComplete = nameText.length >= NAME_FIELD_LENGTH || PADDING_PATTERN.test(nameText);
  if (!isComplete || NUMERIC_NAME_PATTERN.test(nameText)) {
    return null;
  }
  const docIssuer = repairStateCode(issuerText);
  return docIssuer === nationality || isStateCode(docIssuer)
    ? { docType: repairLetters(docType).replace("K", FILLER), docIssuer, nameText: repairLetters(nameText) }
    : null;
}

/**
 * Aligns a normalized `line` to the fields of line 1, or returns `null` if it is another line or ends
 * within the name. The issuer must be a known state code or the `nationality` of line 2.
 */
export function readFirstLine(line: string, nationality: string): FirstLineReading | null {
  return START_OFFSETS.map((offset) => readFields(line.slice(offset), nationality)).find(Boolean) ?? null;
}
