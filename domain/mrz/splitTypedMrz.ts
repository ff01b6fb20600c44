import { trimEnd } from "es-toolkit";
import { FILLER, LINE_COUNT, LINE_LENGTH } from "@/domain/mrz/td3Layout";

const LINE_BREAK_PATTERN = /[\r\n]/;
const WHITESPACE_PATTERN = /\s/g;
/** Line 2 up to its optional data: docNumber, nationality, birthDate, sex and docExpiry, with check digits. */
const FIXED_FIELDS_PATTERN = /[A-Z\d][A-Z\d<]{8}\d[A-Z<]{3}[\d<]{6}\d[A-Z<]\d{7}/;
/** Captures what precedes the last run of fillers in line 2, and the final check digits that follow it. */
const PADDED_LINE_PATTERN = new RegExp(`^(${FIXED_FIELDS_PATTERN.source}.{0,14}?)<+(\\d{1,2})$`);

/** Finds line 2 by the character classes of its fields, since line 1 may lack its trailing fillers. */
function splitJoinedLines(text: string): string[] {
  const secondLineOffset = FIXED_FIELDS_PATTERN.exec(text)?.index ?? LINE_LENGTH;
  return [text.slice(0, secondLineOffset), text.slice(secondLineOffset)].filter(Boolean);
}

function resizeNamePadding(firstLine: string): string {
  return trimEnd(firstLine, FILLER).padEnd(LINE_LENGTH, FILLER);
}

function resizeOptionalDataPadding(secondLine: string): string {
  return secondLine.replace(
    PADDED_LINE_PATTERN,
    (_, data: string, checkDigits: string) =>
      data.padEnd(LINE_LENGTH - checkDigits.length, FILLER) + checkDigits
  );
}

/**
 * Converts typed or pasted text to the lines for `parseMrz`. Only letter case, whitespace and the length
 * of padding change, so incomplete or mistyped text yields lines that `parseMrz` rejects.
 */
export function splitTypedMrz(text: string): string[] {
  const typedLines = text
    .toUpperCase()
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.replace(WHITESPACE_PATTERN, ""))
    .filter(Boolean);
  const lines = typedLines.length === LINE_COUNT ? typedLines : splitJoinedLines(typedLines.join(""));
  return lines.map((line, index) =>
    index === 0 ? resizeNamePadding(line) : resizeOptionalDataPadding(line)
  );
}
