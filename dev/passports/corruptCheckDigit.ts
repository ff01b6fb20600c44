import { DOC_NUMBER_LENGTH, readField } from "@/domain/mrz/td3Layout";

/** Returns `mrzLines` with a wrong check digit for the document number. */
export function corruptCheckDigit(mrzLines: readonly [string, string]): [string, string] {
  const [firstLine, secondLine] = mrzLines;
  const wrongDigit = (Number(readField(mrzLines, "docNumberCheckDigit")) + 1) % 10;
  return [firstLine, readField(mrzLines, "docNumber") + wrongDigit + secondLine.slice(DOC_NUMBER_LENGTH + 1)];
}
