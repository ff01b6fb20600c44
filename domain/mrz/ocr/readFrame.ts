import { normalizeLine } from "@/domain/mrz/ocr/characters";
import { listLineCandidates } from "@/domain/mrz/ocr/listLineCandidates";
import { type FirstLineReading, readFirstLine } from "@/domain/mrz/ocr/readFirstLine";
import { formatSecondLine, readSecondLine, type SecondLineReading } from "@/domain/mrz/ocr/readSecondLine";
import { DOC_NUMBER_LENGTH, FILLER } from "@/domain/mrz/td3Layout";

export interface FrameReading {
  firstLine: FirstLineReading | null;
  secondLine: SecondLineReading;
  /** Whether a character of line 2 was misread. Spaces and the number of fillers do not count. */
  isRepaired: boolean;
  /** The lines of the page outside the MRZ, as OCR returned them. */
  printedLines: string[];
}

const MAX_LINE_COUNT = 80;
const MAX_LINE_LENGTH = 100;
const FILLER_RUN_PATTERN = /<+/g;

function collapseFillers(line: string): string {
  return line.replace(FILLER_RUN_PATTERN, FILLER);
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
  const lines = frame.slice(-MAX_LINE_COUNT).filter((line) => line.length <= MAX_LINE_LENGTH);
  const candidates = listLineCandidates(lines.map(normalizeLine));
  const secondLineText = candidates.find(readSecondLine) ?? "";
  const secondLine = readSecondLine(secondLineText);
  if (!secondLine) {
    return null;
  }
  return {
    firstLine: candidates.map((line) => readFirstLine(line, secondLine.nationality)).find(Boolean) ?? null,
    secondLine,
    isRepaired: collapseFillers(secondLineText) !== collapseFillers(formatSecondLine(secondLine)),
    printedLines: lines.filter((line) => !isMrzFragment(normalizeLine(line), secondLineText)),
  };
}
