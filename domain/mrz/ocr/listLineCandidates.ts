import { windowed } from "es-toolkit";
import { LINE_LENGTH } from "@/domain/mrz/td3Layout";

const CONSECUTIVE_FRAGMENT_COUNTS = [2, 3, 4];
const MAX_UNORDERED_FRAGMENT_COUNT = 8;
const LINE_LENGTH_TOLERANCE = 2;
const FRAGMENT_PATTERN = /<|\d{6}/;
/** OCR may split line 2 within its padding and drop the fillers between the two fragments. */
const PADDED_SECOND_LINE_PATTERN = /\d<{2,15}\d{1,2}$/;

function getLengthError(line: string): number {
  return Math.abs(line.length - LINE_LENGTH);
}

function isFullLine(line: string): boolean {
  return (
    getLengthError(line) <= LINE_LENGTH_TOLERANCE ||
    (line.length < LINE_LENGTH && PADDED_SECOND_LINE_PATTERN.test(line))
  );
}

/** Joins consecutive lines, and any two MRZ fragments in either order, where that gives a full line. */
function joinFragments(lines: readonly string[]): string[] {
  const fragments = lines.filter((line) => FRAGMENT_PATTERN.test(line)).slice(-MAX_UNORDERED_FRAGMENT_COUNT);
  const joinedLines = [
    ...CONSECUTIVE_FRAGMENT_COUNTS.flatMap((count) => windowed(lines, count)).map((group) => group.join("")),
    ...fragments.flatMap((first) =>
      fragments.filter((other) => other !== first).map((other) => first + other)
    ),
  ];
  return joinedLines.filter(isFullLine).sort((left, right) => getLengthError(left) - getLengthError(right));
}

/** Returns the texts that may be an MRZ line, most probable first. `lines` must be normalized. */
export function listLineCandidates(lines: readonly string[]): string[] {
  return [...lines, ...joinFragments(lines.filter((line) => line.length < LINE_LENGTH))];
}
