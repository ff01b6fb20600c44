import { extractMrz } from "@/domain/mrz/extractMrz";
import { parseMrz } from "@/domain/mrz/parseMrz";
import type { MrzFields } from "@/domain/mrz/types";
import ocrCases from "@/test/fixtures/ocr-frames.json";

const REFERENCE_DATE = "2027-06-01";

/** Counts the fixture's passports that are accepted with all of `fieldNames` correct, or with one incorrect. */
export function scoreOcrFrames(fieldNames: readonly (keyof MrzFields)[]): {
  correctCount: number;
  incorrectCount: number;
} {
  const comparisons = ocrCases.flatMap(({ frames, expectedLines }) => {
    const actual = parseMrz(extractMrz(frames) ?? [], REFERENCE_DATE);
    const expected = parseMrz(expectedLines, REFERENCE_DATE);
    return actual.valid
      ? [expected.valid && fieldNames.every((name) => actual.fields[name] === expected.fields[name])]
      : [];
  });
  const correctCount = comparisons.filter(Boolean).length;
  return { correctCount, incorrectCount: comparisons.length - correctCount };
}
