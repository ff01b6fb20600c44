// The causes for which a row writes nothing. Their messages are shown to the administrator.
import type { Exclusion } from "@/server/import/types";

function createExclusion(outcome: Exclusion["outcome"], code: string, message: string): Exclusion {
  return { outcome, cause: { code, message } };
}

export const EXCLUSIONS = {
  notPassenger: createExclusion("skipped", "notPassenger", "This is a total or a heading, not a passenger."),
  deletedPassenger: createExclusion(
    "skipped",
    "deletedPassenger",
    "This passenger was deleted from the voyage. To bring them back, add them on the manifest."
  ),
  misalignedCells: createExclusion(
    "rejected",
    "misalignedCells",
    "The values don’t line up with the columns. Look for an extra or missing comma or semicolon."
  ),
  missingName: createExclusion("rejected", "missingName", "A surname or given name is needed."),
  invalidName: createExclusion("rejected", "invalidName", "The name can’t be read."),
  ambiguousName: createExclusion(
    "rejected",
    "ambiguousName",
    "It is unclear which part is the surname. Write “Surname, Given names”, or use two columns."
  ),
  textTooLong: createExclusion("rejected", "textTooLong", "The given names or the notes are too long."),
  severalMatches: createExclusion(
    "rejected",
    "severalMatches",
    "Several passengers on the voyage fit this row. Add a passport number or booking code that tells them apart."
  ),
  docNumberTaken: createExclusion(
    "rejected",
    "docNumberTaken",
    "Someone else on the voyage has this passport number. Check the number."
  ),
};

export function excludeDuplicateRow(otherRowNumber: number): Exclusion {
  return createExclusion("rejected", "duplicateRow", `This is the same person as in row ${otherRowNumber}.`);
}

export function excludeDuplicateDocNumber(otherRowNumber: number): Exclusion {
  return createExclusion(
    "rejected",
    "duplicateDocNumber",
    `Row ${otherRowNumber} has the same passport number.`
  );
}
