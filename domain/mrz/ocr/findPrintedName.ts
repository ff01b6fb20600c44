import { uniq } from "es-toolkit";
import { FILLER_CLASS } from "@/domain/mrz/ocr/characters";
import { FILLER } from "@/domain/mrz/td3Layout";
import { listWordSpellings, splitWords } from "@/domain/names/transliterate";

const MIN_WORD_LENGTH = 2;
/** Bounds the backtracking of an identifier's pattern, which is exponential in its word count. */
const MAX_WORD_COUNT = 5;
const MAX_IDENTIFIER_COUNT = 8;
const SEPARATOR_PATTERN = `${FILLER_CLASS}{2,4}`;
const UNCONFIRMED_SURNAME_PATTERN = "^[A-Z]+(?:<[A-Z]+)*<<";
const PADDING_PATTERN = `(?:${FILLER_CLASS}{6}|${FILLER_CLASS}*$)`;

/** Returns the words of each printed line that occur in `nameTexts`, joined by fillers, longest first. */
function listPrintedIdentifiers(nameTexts: readonly string[], printedLines: readonly string[]): string[] {
  const isInName = (part: string): boolean => nameTexts.some((text) => text.includes(part));
  const identifiers = uniq(printedLines).map((line) => {
    const words = splitWords(line).flatMap(listWordSpellings);
    // A single letter is noise, unless the MRZ has the whole line, in which case it is an initial.
    return words.length > 1 && isInName(words.join(FILLER))
      ? words.join(FILLER)
      : words.filter((word) => word.length >= MIN_WORD_LENGTH && isInName(word)).join(FILLER);
  });
  return uniq(identifiers)
    .filter((identifier) => identifier !== "" && identifier.split(FILLER).length <= MAX_WORD_COUNT)
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_IDENTIFIER_COUNT);
}

function buildIdentifierPattern(identifier: string): string {
  return identifier.replaceAll(FILLER, `${FILLER_CLASS}{1,3}`);
}

/** Whether only a separator lies between `surname` and `givenNames` in one of `nameTexts`. */
export function isCompleteSurname(
  nameTexts: readonly string[],
  surname: string,
  givenNames: string
): boolean {
  const [firstGivenName] = givenNames.split(FILLER);
  const suffixPattern = firstGivenName ? SEPARATOR_PATTERN + firstGivenName : PADDING_PATTERN;
  const pattern = new RegExp(`^${buildIdentifierPattern(surname)}${suffixPattern}`);
  return nameTexts.some((text) => pattern.test(text));
}

/**
 * Returns the printed surname and given names that one of `nameTexts` spells, apart from misread fillers.
 * Only the page shows that `MARKK<<<` is MARK and that `JEANKLUC` is JEAN LUC.
 */
export function findPrintedName(
  nameTexts: readonly string[],
  printedLines: readonly string[]
): { surname?: string; givenNames?: string } {
  const identifiers = listPrintedIdentifiers(nameTexts, printedLines);
  const findIdentifier = (prefixPattern: string, suffixPattern: string): string | undefined =>
    identifiers.find((identifier) => {
      const pattern = new RegExp(prefixPattern + buildIdentifierPattern(identifier) + suffixPattern);
      return nameTexts.some((text) => pattern.test(text));
    });
  const surname = findIdentifier("^", SEPARATOR_PATTERN);
  const prefixPattern = surname
    ? `^${buildIdentifierPattern(surname)}${SEPARATOR_PATTERN}`
    : UNCONFIRMED_SURNAME_PATTERN;
  return { surname, givenNames: findIdentifier(prefixPattern, PADDING_PATTERN) };
}
