import { DOC_NUMBER_LENGTH } from "@/domain/mrz/td3Layout";

interface Corruption {
  /** The index of a check digit in line 2. Defaults to that of the document number. */
  index?: number;
  /** From 1 to 9. It is added to the digit modulo 10. */
  increment?: number;
}

/** Returns the MRZ lines with one wrong check digit. */
export function corruptCheckDigit(
  [firstLine, secondLine]: readonly [string, string],
  { index = DOC_NUMBER_LENGTH, increment = 1 }: Corruption = {}
): [string, string] {
  const wrongDigit = (Number(secondLine[index]) + increment) % 10;
  return [firstLine, secondLine.slice(0, index) + wrongDigit + secondLine.slice(index + 1)];
}
