import { invert, zipObject } from "es-toolkit";
import { FILLER, NAME_SEPARATOR } from "@/domain/mrz/td3Layout";

/** Marks a position whose character was not recognized. It has no vote. */
export const UNKNOWN = "?";
/** A regular expression class of the characters that OCR returns for a filler. */
export const FILLER_CLASS = "[<KXSCE?]";

const LETTERS_BY_DIGIT: Record<string, string> = { 0: "O", 1: "I", 2: "Z", 5: "S", 6: "G", 8: "B" };
const DIGITS_BY_LETTER: Record<string, string> = { ...invert(LETTERS_BY_DIGIT), D: "0", Q: "0", T: "7" };
/** A regular expression class of the characters that OCR returns for a digit. `L` may be 1 or 4. */
export const DIGIT_CLASS = `[0-9${Object.keys(DIGITS_BY_LETTER).join("")}L?]`;

/** Each group is one digit with the letters that OCR confuses with it. */
const LOOKALIKE_GROUPS = ["0OQDC", "1IL", "2Z", "4A", "5S", "6G", "7TZ", "8BS", "9Q"];

const LATIN_LETTERS_BY_CYRILLIC = zipObject([..."АВЕКМНОРСТХ"], [..."ABEKMHOPCTX"]);
const CHARACTERS_BY_SYMBOL: Record<string, string> = {
  ...LATIN_LETTERS_BY_CYRILLIC,
  "«": FILLER,
  "‹": FILLER,
  "≤": FILLER,
  $: "S",
  "§": "S",
  "€": "C",
};
/** OCR returns `«` for one filler or for two. In a name without another separator, the first is the separator. */
const GUILLEMET_SEPARATOR_PATTERN = /^(P.{4}[A-Z]+(?:<[A-Z]+)*)«(?=[A-Z]+(?:[<«][A-Z]+)*(?:[<«]{3}|[<«]*$))/;
const SYMBOL_PATTERN = /[^A-Za-z0-9<?]/g;
/** Glyphs that occupy a position but resemble no single MRZ character: `g` is read for 0, 6, 8 and 9. */
const AMBIGUOUS_GLYPH_PATTERN = /[abdeghnqrté£¢@]/g;
/** Short lower-case words at the end of a line come from the edge of the page. */
const TRAILING_NOISE_PATTERN = /(?: [A-Z]?[a-z]{1,2}[A-Z]?){1,3}[ .:;|]*$/;

/** Converts an OCR line to MRZ characters and `UNKNOWN`, without whitespace or punctuation. */
export function normalizeLine(line: string): string {
  return line
    .replace(TRAILING_NOISE_PATTERN, "")
    .replaceAll(" ", "")
    .replace(GUILLEMET_SEPARATOR_PATTERN, `$1${NAME_SEPARATOR}`)
    .replace(AMBIGUOUS_GLYPH_PATTERN, UNKNOWN)
    .replace(SYMBOL_PATTERN, (symbol) => CHARACTERS_BY_SYMBOL[symbol] ?? "")
    .toUpperCase();
}

/** Repairs an alphabetic field. A digit that resembles no letter becomes `UNKNOWN`. */
export function repairLetters(text: string): string {
  return text.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? UNKNOWN);
}

/** Repairs a numeric field. A letter that resembles no digit becomes `UNKNOWN`. */
export function repairDigits(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => DIGITS_BY_LETTER[letter] ?? UNKNOWN);
}

function areLookalikes(first: string, second: string): boolean {
  return (
    first === second || LOOKALIKE_GROUPS.some((group) => group.includes(first) && group.includes(second))
  );
}

/** Counts the positions at which two texts of equal length have characters that are not lookalikes. */
export function countMismatches(first: string, second: string): number {
  return [...first].filter((character, index) => !areLookalikes(character, second.charAt(index))).length;
}

/** Returns a regular expression class of `character` with its lookalikes. */
export function buildLookalikeClass(character: string): string {
  return `[${character}${LOOKALIKE_GROUPS.filter((group) => group.includes(character)).join("")}]`;
}
