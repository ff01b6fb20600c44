import { countMismatches } from "@/domain/mrz/ocr/characters";
import type { FrameReading } from "@/domain/mrz/ocr/readFrame";
import { MIN_AGREEING_FRAME_COUNT } from "@/domain/mrz/ocr/voting";

/** Consecutive document numbers, as twins may have, differ in two positions: one digit and the check digit. */
const MAX_DOC_NUMBER_MISMATCH_COUNT = 1;
const MAX_HOLDER_MISMATCH_COUNT = 4;

function getHolderText({ secondLine }: FrameReading): string {
  return secondLine.nationality + secondLine.birthDate + secondLine.sex + secondLine.docExpiry;
}

function hasSimilarHolder(first: FrameReading, second: FrameReading): boolean {
  return countMismatches(getHolderText(first), getHolderText(second)) <= MAX_HOLDER_MISMATCH_COUNT;
}

function hasSimilarDocNumber(first: FrameReading, second: FrameReading): boolean {
  return (
    countMismatches(first.secondLine.docNumber, second.secondLine.docNumber) <= MAX_DOC_NUMBER_MISMATCH_COUNT
  );
}

/** Returns the readings of the most recent passport, or `null` if too few frames show it. */
export function selectLatestPassport(readings: readonly FrameReading[]): FrameReading[] | null {
  const latestReading = readings.at(-1);
  if (!latestReading) {
    return null;
  }
  const candidates = readings.filter((reading) => hasSimilarHolder(reading, latestReading)).reverse();
  const groups = candidates.map((reading) =>
    candidates.filter((other) => hasSimilarDocNumber(reading, other))
  );
  return groups.find((group) => group.length >= MIN_AGREEING_FRAME_COUNT) ?? null;
}
