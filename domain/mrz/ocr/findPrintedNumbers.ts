import { trimEnd } from "es-toolkit";
import { buildLookalikeClass } from "@/domain/mrz/ocr/characters";
import { DOC_NUMBER_LENGTH, FILLER } from "@/domain/mrz/td3Layout";

/** A shorter number would match unrelated text. */
const MIN_SEARCH_LENGTH = 6;

/**
 * Returns each text in `printedLines` that differs from `docNumber` only by lookalikes and at most one other
 * character. `printedLines` must be normalized. The results are padded like `docNumber`.
 */
export function findPrintedNumbers(docNumber: string, printedLines: readonly string[]): string[] {
  const classes = [...trimEnd(docNumber, FILLER)].map(buildLookalikeClass);
  if (classes.length < MIN_SEARCH_LENGTH) {
    return [];
  }
  const alternatives = classes.map((_, index) =>
    [...classes.slice(0, index), ".", ...classes.slice(index + 1)].join("")
  );
  const lookalikePattern = new RegExp(classes.join(""));
  const mismatchPattern = new RegExp(alternatives.join("|"));
  return printedLines.flatMap((line) => {
    const match = lookalikePattern.exec(line) ?? mismatchPattern.exec(line);
    return match ? match[0].padEnd(DOC_NUMBER_LENGTH, FILLER) : [];
  });
}
