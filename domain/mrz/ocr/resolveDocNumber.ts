// A check digit does not protect a document number well: G and 6, S and 8, and L and 1 have the same value
// modulo 10, and two errors can cancel out. The number therefore needs more evidence than the dates.

import { uniq } from "es-toolkit";
import { calculateCheckDigit } from "@/domain/mrz/checkDigit";
import { countMismatches, UNKNOWN } from "@/domain/mrz/ocr/characters";
import { findPrintedNumbers } from "@/domain/mrz/ocr/findPrintedNumbers";
import type { FrameReading } from "@/domain/mrz/ocr/readFrame";
import { MIN_AGREEING_FRAME_COUNT, voteByPosition, voteOnValue } from "@/domain/mrz/ocr/voting";

/** How many frames that needed repair must agree on a number that the page does not confirm. */
const MIN_REPAIRED_FRAME_COUNT = 4;
/** How many readings of the number outweigh one different reading with the same check digit. */
const MIN_VOTES_PER_COLLISION = 3;
/**
 * The first two weights sum to 10, so `OO` read as `00`, or `II` as `11`, keeps its check digit. The page cannot
 * confirm these, because its typeface need not distinguish them.
 */
const AMBIGUOUS_PREFIX_PATTERN = /^([0O1I])\1/;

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

/**
 * Returns the document number with its fillers, or `null` if it could be misread without detection.
 * It must be confirmed by the page, by frames that needed no repair, or by `MIN_REPAIRED_FRAME_COUNT` frames.
 */
export function resolveDocNumber(readings: readonly FrameReading[]): string | null {
  const mrzNumbers = readings.map(({ secondLine }) => secondLine.docNumber);
  const printedNumbers = readings.flatMap(({ secondLine, printedLines }) =>
    findPrintedNumbers(
      secondLine.docNumber,
      printedLines.map((line) => line.normalizedText)
    )
  );
  const docNumber = voteOnDocNumber(mrzNumbers, printedNumbers);
  if (docNumber.includes(UNKNOWN) || isAmbiguous(docNumber, [...mrzNumbers, ...printedNumbers])) {
    return null;
  }

  const matchingReadings = readings.filter(({ secondLine }) => secondLine.docNumber === docNumber);
  const unrepairedCount = matchingReadings.filter(({ repairCount }) => repairCount === 0).length;
  const isPrinted = printedNumbers.some((number) => countMismatches(number, docNumber) === 0);
  const isConfirmed =
    (isPrinted && !AMBIGUOUS_PREFIX_PATTERN.test(docNumber)) ||
    unrepairedCount >= MIN_AGREEING_FRAME_COUNT ||
    matchingReadings.length >= MIN_REPAIRED_FRAME_COUNT;
  return isConfirmed ? docNumber : null;
}
