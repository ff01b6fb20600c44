// The encodings that the stored search text and the parsed query must share.
import type { IsoDate } from "@/domain/dates";
import { joinWords, transliterateWord } from "@/domain/names/transliterate";

/** Precedes every token, so a term that starts with it matches only the start of a token. */
export const TOKEN_PREFIX = " ";

/** One symbol for each digit. None is a letter, a digit or a `LIKE` metacharacter. */
const DATE_DIGIT_SYMBOLS = "!#$&()*+=@";
const DATE_SYMBOLS = `${DATE_DIGIT_SYMBOLS}-`;
const DATE_SYMBOL_PATTERN = new RegExp(`[${DATE_SYMBOLS}]`, "g");
/** One letter for each of `DATE_SYMBOLS`. Runs of these letters are rare in names. */
const DATE_LETTERS = "bfgjkpqvwxz";
const DIGIT_PATTERN = /\d/g;
/** AA, AE, OE and UE, except at the end of a word or before a final L, as in Zoe and Samuel. */
const DIGRAPH_PATTERN = /(?:AA|[AOU]E)(?!L?\b)/g;

/** Encodes `date` without digits, so that a cabin or document number never matches part of it. */
export function encodeDateToken(date: IsoDate): string {
  return date.replace(DIGIT_PATTERN, (digit) => DATE_DIGIT_SYMBOLS.charAt(Number(digit)));
}

/**
 * Replaces the symbols of date tokens with lower-case letters, because a trigram index omits symbols.
 * All other tokens are in upper case, so a case-sensitive comparison has the same result as before.
 */
export function spellDateTokens(text: string): string {
  return text.replace(DATE_SYMBOL_PATTERN, (symbol) => DATE_LETTERS.charAt(DATE_SYMBOLS.indexOf(symbol)));
}

/** Returns `MULLER` for `MUELLER`, which links the two spellings when neither source has the `Ü`. */
export function contractDigraphs(word: string): string {
  return word.replace(DIGRAPH_PATTERN, (digraph) => digraph.charAt(0));
}

/** Returns the letters and digits of `text` in upper case, without diacritics. */
export function toPlainToken(text: string | null): string {
  return transliterateWord(joinWords(text), "plain");
}
