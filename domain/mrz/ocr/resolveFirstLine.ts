import { trimEnd } from "es-toolkit";
import { FILLER_CLASS } from "@/domain/mrz/ocr/characters";
import { findPrintedName, isCompleteSurname } from "@/domain/mrz/ocr/findPrintedName";
import type { FrameReading } from "@/domain/mrz/ocr/readFrame";
import { MIN_AGREEING_FRAME_COUNT, voteOnValue } from "@/domain/mrz/ocr/voting";
import { FILLER, LINE_LENGTH, NAME_FIELD_LENGTH, NAME_SEPARATOR } from "@/domain/mrz/td3Layout";

const DEFAULT_DOC_TYPE = "P<";
const IDENTIFIER_PATTERN = "[A-Z]+(?:<[A-Z]+)*";
const WELL_FORMED_NAME_PATTERN = new RegExp(
  `^(?!.*KKK)(?:${IDENTIFIER_PATTERN})?(?:<<${IDENTIFIER_PATTERN})?<*$`
);
const LETTER_BETWEEN_FILLERS_PATTERN = new RegExp(`<${FILLER_CLASS}(?=<)`, "g");
const PADDING_PATTERN = /(?:<{4}|<*K{3}|<KK<).*/;
const SEPARATOR_PATTERN = /<{2,}/;

/** Returns the name without its padding. A well-formed field keeps single letters, which may be initials. */
function trimName(nameText: string): string {
  if (WELL_FORMED_NAME_PATTERN.test(nameText)) {
    return trimEnd(nameText, FILLER);
  }
  const identifiers = nameText
    .replace(LETTER_BETWEEN_FILLERS_PATTERN, FILLER)
    .replace(PADDING_PATTERN, "")
    .split(SEPARATOR_PATTERN, 2);
  return trimEnd(identifiers.join(NAME_SEPARATOR), FILLER);
}

/** Takes the surname and the given names each from the page, or else from the frames that agree on it. */
function resolveName(nameTexts: readonly string[], printedLines: readonly string[]): string | null {
  const printedName = findPrintedName(nameTexts, printedLines);
  const names = nameTexts.map((text) => trimName(text).split(NAME_SEPARATOR));
  const voteOnIdentifier = (index: number): string | null =>
    voteOnValue(
      names.map((identifiers) => identifiers[index] ?? ""),
      MIN_AGREEING_FRAME_COUNT
    );

  const givenNames = printedName.givenNames ?? voteOnIdentifier(1);
  if (givenNames === null) {
    return null;
  }
  const surname =
    printedName.surname && isCompleteSurname(nameTexts, printedName.surname, givenNames)
      ? printedName.surname
      : voteOnIdentifier(0);
  return surname === null ? null : trimEnd(surname + NAME_SEPARATOR + givenNames, FILLER);
}

/** Returns line 1, or `null` unless the page confirms the name or several frames agree on it. */
export function resolveFirstLine(readings: readonly FrameReading[]): string | null {
  const firstLines = readings.flatMap(({ firstLine }) => firstLine ?? []);
  const nameTexts = firstLines.map(({ nameText }) => nameText);
  const printedLines = readings.flatMap((reading) => reading.printedLines.map(({ text }) => text));

  const docType = voteOnValue(firstLines.map((line) => line.docType)) ?? DEFAULT_DOC_TYPE;
  const docIssuer = voteOnValue(firstLines.map((line) => line.docIssuer));
  const name = resolveName(nameTexts, printedLines);
  if (!(docIssuer && name) || name.length > NAME_FIELD_LENGTH) {
    return null;
  }
  return (docType + docIssuer + name).padEnd(LINE_LENGTH, FILLER);
}
