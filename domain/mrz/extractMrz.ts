import { readFrame } from "@/domain/mrz/ocr/readFrame";
import { resolveFirstLine } from "@/domain/mrz/ocr/resolveFirstLine";
import { resolveSecondLine } from "@/domain/mrz/ocr/resolveSecondLine";
import { selectLatestPassport } from "@/domain/mrz/ocr/selectLatestPassport";
import { readField } from "@/domain/mrz/td3Layout";

const MAX_FRAME_COUNT = 6;

/**
 * Returns the two repaired MRZ lines of the most recent passport, or `null` while there is no stable candidate.
 * Each frame is the text lines that OCR found in one photo, oldest frame first. At least two frames must show
 * the passport, and only the last `MAX_FRAME_COUNT` are read.
 *
 * No value is chosen to make a check digit pass. Stable lines are returned even if one fails, and `parseMrz`
 * reports it.
 */
export function extractMrz(frames: readonly (readonly string[])[]): [string, string] | null {
  const readings = selectLatestPassport(
    frames.slice(-MAX_FRAME_COUNT).flatMap((frame) => readFrame(frame) ?? [])
  );
  const firstLine = readings && resolveFirstLine(readings);
  if (!firstLine) {
    return null;
  }
  const secondLine = resolveSecondLine(readings, readField([firstLine], "docIssuer"));
  return secondLine ? [firstLine, secondLine] : null;
}
