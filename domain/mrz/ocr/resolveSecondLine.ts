import { UNKNOWN } from "@/domain/mrz/ocr/characters";
import type { FrameReading } from "@/domain/mrz/ocr/readFrame";
import { formatSecondLine, type SecondLineReading } from "@/domain/mrz/ocr/readSecondLine";
import { resolveDocNumber } from "@/domain/mrz/ocr/resolveDocNumber";
import { MIN_AGREEING_FRAME_COUNT, voteByPosition, voteOnValue } from "@/domain/mrz/ocr/voting";

/** Returns line 2, or `null` if any of its characters is undecided. */
export function resolveSecondLine(readings: readonly FrameReading[], docIssuer: string): string | null {
  const listValues = (field: keyof SecondLineReading): string[] =>
    readings.map(({ secondLine }) => secondLine[field]);
  const line = formatSecondLine({
    docNumber: resolveDocNumber(readings, docIssuer) ?? UNKNOWN,
    docNumberCheckDigit: voteByPosition(listValues("docNumberCheckDigit")),
    birthDate: voteByPosition(listValues("birthDate")),
    docExpiry: voteByPosition(listValues("docExpiry")),
    suffix: voteByPosition(listValues("suffix")),
    // No check digit covers nationality or sex, so a single vote does not decide them.
    nationality: voteOnValue(listValues("nationality"), MIN_AGREEING_FRAME_COUNT) ?? UNKNOWN,
    sex: voteOnValue(listValues("sex"), MIN_AGREEING_FRAME_COUNT) ?? UNKNOWN,
  });
  return line.includes(UNKNOWN) ? null : line;
}
