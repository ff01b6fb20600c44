// A check digit does not protect a document number well: G and 6, S and 8, and L and 1 have the same value
// modulo 10, and two errors can cancel out. The number therefore needs more evidence than the dates.

import { uniq } from "es-toolkit";
import { calculateCheckDigit } from "@/domain/mrz/checkDigit";
import { UNKNOWN } from "@/domain/mrz/ocr/characters";
import { findPrintedNumbers } from "@/domain/mrz/ocr/findPrintedNumbers";
import type { FrameReading } from "@/domain/mrz/ocr/readFrame";
import { MIN_AGREEING_FRAME_COUNT, voteByPosition, voteOnValue } from "@/domain/mrz/ocr/voting";

/** How many frames that needed repair must agree on a number that the page does not confirm. */
const MIN_REPAIRED_FRAME_COUNT = 4;
/** How many readings of the number outweigh one different reading with the same check digit. */
const MIN_VOTES_PER_COLLISION = 3;

/** Issuers whose passport numbers always start with a letter. */
const LETTER_PREFIX_ISSUERS = new Set(
  "ARG AUS BEL BRA CAN ESP FIN GRC HUN IRL ITA JPN NLD NZL POL PRT UKR".split(" ")
);
/** The first two weights sum to 10, so `OO` read as `00`, or `II` as `11`, keeps its check digit. */
const REPEATED_LOOKALIKE_PATTERN = /^([012568])\1/;

/** The page has a vote only at the positions where the MRZ readings disagree. */
function voteOnDocNumber(mrzNumbers: readonly string[], printedNumbers: readonly string[]): string {
  return voteByPosition([...mrzNumbers, ...printedNumbers], (characters) => {
    const mrzCharacters = uniq(characters.slice(0, mrzNumbers.length));
    // OCR cannot distinguish O from 0, and most issuers avoid the letter.
    if (mrzCharacters.includes("O") && characters.includes("0")) {
      return "0";
    }
    return voteOnValue(mrzCharacters.length === 1 ? mrzCharacters : characters);
  });
}

/** Whether too many `numbers` differ from `docNumber` in a way that its check digit cannot detect. */
function isAmbiguous(docNumber: string, numbers: readonly string[]): boolean {
  const checkDigit = calculateCheckDigit(docNumber);
  const equivalentNumbers = numbers.filter(
    (number) => !number.includes(UNKNOWN) && calculateCheckDigit(number) === checkDigit
  );
  const collisionCount = equivalentNumbers.filter((number) => number !== docNumber).length;
  return equivalentNumbers.length - collisionCount < collisionCount * MIN_VOTES_PER_COLLISION;
}

function isConfirmedByPage(docNumber: string, printedNumbers: readonly string[]): boolean {
  return printedNumbers.some((number) => number.replaceAll("O", "0") === docNumber.replaceAll("O", "0"));
}

function isConfirmedByFrames(docNumber: string, readings: readonly FrameReading[]): boolean {
  const agreeingReadings = readings.filter(({ secondLine }) => secondLine.docNumber === docNumber);
  const unrepairedCount = agreeingReadings.filter(({ isRepaired }) => !isRepaired).length;
  return unrepairedCount >= MIN_AGREEING_FRAME_COUNT || agreeingReadings.length >= MIN_REPAIRED_FRAME_COUNT;
}

/** Returns the document number with its fillers, or `null` if it could be misread without detection. */
export function resolveDocNumber(readings: readonly FrameReading[], docIssuer: string): string | null {
  const mrzNumbers = readings.map(({ secondLine }) => secondLine.docNumber);
  const printedNumbers = readings.flatMap(({ secondLine, printedLines }) =>
    findPrintedNumbers(secondLine.docNumber, printedLines)
  );
  const docNumber = voteOnDocNumber(mrzNumbers, printedNumbers);
  const isRejected =
    docNumber.includes(UNKNOWN) ||
    isAmbiguous(docNumber, [...mrzNumbers, ...printedNumbers]) ||
    (LETTER_PREFIX_ISSUERS.has(docIssuer) && REPEATED_LOOKALIKE_PATTERN.test(docNumber));
  const isConfirmed =
    isConfirmedByPage(docNumber, printedNumbers) || isConfirmedByFrames(docNumber, readings);
  return isConfirmed && !isRejected ? docNumber : null;
}
