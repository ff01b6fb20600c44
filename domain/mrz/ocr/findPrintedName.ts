import { uniq } from "es-toolkit";
import { FILLER_CLASS } from "@/domain/mrz/ocr/characters";
import { FILLER, NAME_SEPARATOR } from "@/domain/mrz/td3Layout";
import { listWordSpellings, splitWords } from "@/domain/names/transliterate";

const MIN_WORD_LENGTH = 2;
const MAX_IDENTIFIER_COUNT = 8;
const SEPARATOR_PATTERN = `${FILLER_CLASS}{2,4}`;
const PADDING_PATTERN = `(?:${FILLER_CLASS}{6}|${FILLER_CLASS}*$)`;

/** Returns the words of each printed line that occur in `nameTexts`, joined by fillers, longest first. */
function listPrintedIdentifiers(nameTexts: readonly string[], printedLines: readonly string[]): string[] {
  const isNameWord = (word: string): boolean =>
    word.length >= MIN_WORD_LENGTH && nameTexts.some((text) => text.includes(word));
  const identifiers = uniq(printedLines).map((line) =>
    splitWords(line).flatMap(listWordSpellings).filter(isNameWord).join(FILLER)
  );
  return uniq(identifiers)
    .filter(Boolean)
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_IDENTIFIER_COUNT);
}

function buildIdentifierPattern(identifier: string): string {
  return identifier.replaceAll(FILLER, `${FILLER_CLASS}{1,3}`);
}

/**
 * Returns the printed surname and given names that one of `nameTexts` spells, apart from misread fillers.
 * Only the page shows that `MARKK<<<` is MARK and that `JEANKLUC` is JEAN LUC.
 */
export function findPrintedName(
  nameTexts: readonly string[],
  printedLines: readonly string[]
): string | null {
  const identifiers = listPrintedIdentifiers(nameTexts, printedLines);
  const findIdentifier = (prefixPattern: string, suffixPattern: string): string | undefined =>
    identifiers.find((identifier) => {
      const pattern = new RegExp(prefixPattern + buildIdentifierPattern(identifier) + suffixPattern);
      return nameTexts.some((text) => pattern.test(text));
    });
  const surname = findIdentifier("^", SEPARATOR_PATTERN);
  const givenNames =
    surname && findIdentifier(`^${buildIdentifierPattern(surname)}${SEPARATOR_PATTERN}`, PADDING_PATTERN);
  return givenNames ? surname + NAME_SEPARATOR + givenNames : null;
}
