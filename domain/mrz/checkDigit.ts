import { sumBy } from "es-toolkit";
import { FILLER } from "@/domain/mrz/td3Layout";

const WEIGHTS = [7, 3, 1];
/** In base 36, `A` to `Z` have the values 10 to 35 that ICAO Doc 9303 Part 3 assigns to them. */
const CHARACTER_RADIX = 36;

/** Returns the ICAO check digit of `text`, which must contain only `A-Z`, `0-9` and `<`. */
export function calculateCheckDigit(text: string): string {
  const weightedSum = sumBy([...text], (character, index) => {
    const value = character === FILLER ? 0 : Number.parseInt(character, CHARACTER_RADIX);
    return value * (WEIGHTS[index % WEIGHTS.length] ?? 0);
  });
  return String(weightedSum % 10);
}
