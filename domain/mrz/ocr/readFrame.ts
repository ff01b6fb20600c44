import { minBy, zip } from "es-toolkit";
import { normalizeLine, UNKNOWN } from "@/domain/mrz/ocr/characters";
import { listLineCandidates } from "@/domain/mrz/ocr/listLineCandidates";
import { type FirstLineReading, readFirstLine } from "@/domain/mrz/ocr/readFirstLine";
import { formatSecondLine, readSecondLine, type SecondLineReading } from "@/domain/mrz/ocr/readSecondLine";
import { DOC_NUMBER_LENGTH, FILLER } from "@/domain/mrz/td3Layout";

interface OcrLine {
  text: string;
  normalizedText: string;
}

export interface FrameReading {
  firstLine: FirstLineReading | null;
  secondLine: SecondLineReading;
  /** How many characters of line 2 were misread. Spaces and the number of fillers do not count. */
  repairCount: number;
  /** The lines of the page outside the MRZ. */
  printedLines: OcrLine[];
}

type SecondLineMatch = Pick<FrameReading, "secondLine" | "repairCount"> & { text: string };

const MAX_LINE_COUNT = 80;
const MAX_LINE_LENGTH = 100;

function countRepairs(text: string, secondLine: SecondLineReading): number {
  const characterPairs = zip(
    [...text.replaceAll(FILLER, "")],
    [...formatSecondLine(secondLine).replaceAll(FILLER, "")]
  );
  return characterPairs.filter(([read, repaired]) => read !== repaired || read === UNKNOWN).length;
}

function findSecondLine(candidates: readonly string[]): SecondLineMatch | undefined {
  const matches = candidates.flatMap((text) => {
    const secondLine = readSecondLine(text);
    return secondLine ? { text, secondLine, repairCount: countRepairs(text, secondLine) } : [];
  });
  return minBy(matches, ({ repairCount }) => repairCount);
}

/** A fragment of line 2 must not count as the printed number, or the MRZ would confirm itself. */
function isMrzFragment(line: string, secondLineText: string): boolean {
  return line.includes(FILLER) || (line.length > DOC_NUMBER_LENGTH && secondLineText.includes(line));
}

/**
 * Returns `null` for a frame without line 2, since nothing else identifies its passport.
 * Only the last `MAX_LINE_COUNT` lines are read, and none longer than `MAX_LINE_LENGTH`.
 */
export function readFrame(frame: readonly string[]): FrameReading | null {
  const lines = frame
    .slice(-MAX_LINE_COUNT)
    .filter((line) => line.length <= MAX_LINE_LENGTH)
    .map((line) => ({ text: line, normalizedText: normalizeLine(line) }));
  const candidates = listLineCandidates(lines.map((line) => line.normalizedText));
  const match = findSecondLine(candidates);
  if (!match) {
    return null;
  }
  const { text, secondLine, repairCount } = match;
  return {
    firstLine: candidates.map((line) => readFirstLine(line, secondLine.nationality)).find(Boolean) ?? null,
    secondLine,
    repairCount,
    printedLines: lines.filter((line) => !isMrzFragment(line.normalizedText, text)),
  };
}
