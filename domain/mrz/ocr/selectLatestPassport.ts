import { countMismatches } from "@/domain/mrz/ocr/characters";
import type { FrameReading } from "@/domain/mrz/ocr/readFrame";
import { MIN_AGREEING_FRAME_COUNT } from "@/domain/mrz/ocr/voting";
import { LINE_LENGTH } from "@/domain/mrz/td3Layout";

/** Consecutive document numbers, as twins may have, differ in two positions: one digit and the check digit. */
const MAX_DOC_NUMBER_MISMATCH_COUNT = 1;
const MAX_HOLDER_MISMATCH_COUNT = 4;
/** A line with more repairs is misaligned, so its number does not indicate another passport. */
const MAX_LEGIBLE_REPAIR_COUNT = LINE_LENGTH / 2;

function getHolderText({ secondLine }: FrameReading): string {
  return secondLine.nationality + secondLine.birthDate + secondLine.sex + secondLine.docExpiry;
}

function getNumberText({ secondLine }: FrameReading): string {
  return secondLine.docNumber + secondLine.docNumberCheckDigit;
}

function isSamePassport(first: FrameReading, second: FrameReading): boolean {
  return (
    countMismatches(getNumberText(first), getNumberText(second)) <= MAX_DOC_NUMBER_MISMATCH_COUNT &&
    countMismatches(getHolderText(first), getHolderText(second)) <= MAX_HOLDER_MISMATCH_COUNT
  );
}

/** Returns the readings of the passport that the last legible reading shows, or `null` if there are too few. */
export function selectLatestPassport(readings: readonly FrameReading[]): FrameReading[] | null {
  const legibleReadings = readings.filter(({ repairCount }) => repairCount <= MAX_LEGIBLE_REPAIR_COUNT);
  const latestReading = legibleReadings.at(-1) ?? readings.at(-1);
  const matchingReadings = readings.filter(
    (reading) => latestReading && isSamePassport(reading, latestReading)
  );
  return matchingReadings.length >= MIN_AGREEING_FRAME_COUNT ? matchingReadings : null;
}
