import { uniq } from "es-toolkit";
import { type LetterSpellings, SPELLINGS_BY_LETTER } from "@/domain/names/letterSpellings";

const SPELLING_STYLES = ["plain", "expanded", "national"] as const;

const NON_ASCII_PATTERN = /[^ -~]/gu;
const ASCII_WORD_PATTERN = /[A-Z0-9]+/g;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const COMBINING_MARK_PATTERN = /\p{M}/gu;
const APOSTROPHE_PATTERN = /['`´‘’ʻʼ]/g;
/** Greek omicron with upsilon is spelled `OU`, not letter by letter. */
const GREEK_OU_PATTERN = /Ο[ΥΎ]/g;

export function isAscii(text: string): boolean {
  return text.search(NON_ASCII_PATTERN) === -1;
}

/** Returns the upper-case words of `text`. Apostrophes are omitted; other punctuation separates words. */
export function splitWords(text: string | null | undefined): string[] {
  const unquotedText = text?.replace(APOSTROPHE_PATTERN, "") ?? "";
  // Most values are ASCII, and skip the cost of Unicode normalization.
  if (isAscii(unquotedText)) {
    return unquotedText.toUpperCase().match(ASCII_WORD_PATTERN) ?? [];
  }
  const normalizedText = unquotedText
    .normalize("NFKC")
    .toUpperCase()
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(GREEK_OU_PATTERN, "OU");
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** Returns `text` as one upper-case word: `OROURKE` for `O Rourke`, `NF20417` for `nf-20417`. */
export function joinWords(text: string | null): string {
  return splitWords(text).join("");
}

/** A letter of a script without a transliteration, such as Han, is its own spelling. */
export function getLetterSpellings(letter: string): LetterSpellings {
  const spellings = SPELLINGS_BY_LETTER[letter];
  if (spellings) {
    return spellings;
  }
  const baseLetter = letter.normalize("NFD").replace(COMBINING_MARK_PATTERN, "");
  return SPELLINGS_BY_LETTER[baseLetter] ?? { plain: baseLetter };
}

/** Spells `word`, a result of `splitWords` or `joinWords`, in Latin letters. */
export function transliterateWord(word: string, style: keyof LetterSpellings): string {
  return word.replace(NON_ASCII_PATTERN, (letter) => {
    const spellings = getLetterSpellings(letter);
    return spellings[style] ?? spellings.plain;
  });
}

/** Returns the distinct transliterations of `word`, one for each style. */
export function listWordSpellings(word: string): string[] {
  return isAscii(word) ? [word] : uniq(SPELLING_STYLES.map((style) => transliterateWord(word, style)));
}
