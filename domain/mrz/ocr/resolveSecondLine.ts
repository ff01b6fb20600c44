import { sortBy } from "es-toolkit";
import { UNKNOWN } from "@/domain/mrz/ocr/characters";
import type { FrameReading } from "@/domain/mrz/ocr/readFrame";
import { formatSecondLine, type SecondLineReading } from "@/domain/mrz/ocr/readSecondLine";
import { resolveDocNumber } from "@/domain/mrz/ocr/resolveDocNumber";
import { isStateCode } from "@/domain/mrz/ocr/stateCodes";
import { MIN_AGREEING_FRAME_COUNT, voteByPosition, voteOnValue } from "@/domain/mrz/ocr/voting";

/** Returns line 2 of the frame that needed fewer repairs than every other, if there is one. */
function findLeastRepairedLine(readings: readonly FrameReading[]): SecondLineReading | undefined {
  const [first, second] = sortBy(readings, ["repairCount"]);
  return first?.repairCount === second?.repairCount ? undefined : first?.secondLine;
}

/** The issuer counts as one vote, since it is almost always the nationality. */
function voteOnNationality(codes: readonly string[], docIssuer: string): string | null {
  const validCodes = codes.filter((code) => code === docIssuer || isStateCode(code));
  return voteOnValue([...validCodes, docIssuer], MIN_AGREEING_FRAME_COUNT);
}

/** Returns line 2, or `null` if any of its characters is undecided. */
export function resolveSecondLine(readings: readonly FrameReading[], docIssuer: string): string | null {
  const listValues = (field: keyof SecondLineReading): string[] =>
    readings.map(({ secondLine }) => secondLine[field]);
  const tieBreaker = findLeastRepairedLine(readings);
  const voteOnField = (field: keyof SecondLineReading): string =>
    voteByPosition(
      listValues(field),
      (characters, index) => voteOnValue(characters) ?? tieBreaker?.[field][index]
    );

  const line = formatSecondLine({
    docNumber: resolveDocNumber(readings) ?? UNKNOWN,
    docNumberCheckDigit: voteOnField("docNumberCheckDigit"),
    birthDate: voteOnField("birthDate"),
    docExpiry: voteOnField("docExpiry"),
    suffix: voteOnField("suffix"),
    // No check digit covers nationality or sex, so a single vote does not decide them.
    nationality: voteOnNationality(listValues("nationality"), docIssuer) ?? UNKNOWN,
    sex: voteOnValue(listValues("sex"), MIN_AGREEING_FRAME_COUNT) ?? UNKNOWN,
  });
  return line.includes(UNKNOWN) ? null : line;
}
