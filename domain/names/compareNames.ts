import { uniq } from "es-toolkit";
import { FILLER, NAME_FIELD_LENGTH, NAME_SEPARATOR } from "@/domain/mrz/td3Layout";
import { type NameWords, type PersonName, splitName } from "@/domain/names/personName";
import { getLetterSpellings, transliterateWord } from "@/domain/names/transliterate";

export interface NameComparison {
  surname: "equal" | "different";
  givenNames: "equal" | "different";
}

/**
 * Returns the lengths of the spellings of `recordWord` that match `passportWord` where they overlap.
 * Each letter selects its spelling independently; tracking lengths avoids enumerating the combinations.
 */
function listMatchingLengths(recordWord: string, passportWord: string): number[] {
  let lengths = [0];
  for (const letter of recordWord) {
    const spellings: string[] = Object.values(getLetterSpellings(letter));
    const nextLengths = lengths.flatMap((offset) =>
      spellings
        .filter((spelling) => spelling.startsWith(passportWord.slice(offset, offset + spelling.length)))
        .map((spelling) => offset + spelling.length)
    );
    lengths = uniq(nextLengths);
  }
  return lengths;
}

/** With `allowsPrefix`, `passportWord` may be only the start of a spelling of `recordWord`. */
function isSameWord(recordWord: string, passportWord: string, allowsPrefix: boolean): boolean {
  return (
    passportWord !== "" &&
    listMatchingLengths(recordWord, passportWord).some((length) =>
      allowsPrefix ? length >= passportWord.length : length === passportWord.length
    )
  );
}

/** Ignores word boundaries. A truncated name is cut either at its end or in each of its words. */
function isSameName(recordWords: string[], passportWords: string[], isTruncated: boolean): boolean {
  if (isSameWord(recordWords.join(""), passportWords.join(""), isTruncated)) {
    return true;
  }
  return (
    isTruncated && passportWords.every((word, index) => isSameWord(recordWords[index] ?? "", word, true))
  );
}

function isSameInitial(recordWord: string, passportWord: string): boolean {
  const hasInitial = recordWord.length === 1 || passportWord.length === 1;
  return hasInitial && isSameWord(recordWord, passportWord.charAt(0), true);
}

/** Either source may omit trailing given names, or reduce any but the first to an initial. */
function hasSameGivenNames(recordWords: string[], passportWords: string[], isTruncated: boolean): boolean {
  if (recordWords.length === 0) {
    return false;
  }
  const matchesByWord = passportWords.slice(0, recordWords.length).every((passportWord, index) => {
    const recordWord = recordWords[index] ?? "";
    return (
      isSameWord(recordWord, passportWord, isTruncated) ||
      (index > 0 && isSameInitial(recordWord, passportWord))
    );
  });
  return (
    matchesByWord ||
    recordWords.some((_, index) => isSameName(recordWords.slice(0, index + 1), passportWords, isTruncated)) ||
    passportWords.some((_, index) => isSameName(recordWords, passportWords.slice(0, index + 1), false))
  );
}

/** A name that fills the MRZ name field may have been truncated. */
function isNameFieldFull({ surname, givenNames }: NameWords): boolean {
  const identifiers = [surname.join(FILLER), givenNames.join(FILLER)].filter(Boolean);
  return identifiers.join(NAME_SEPARATOR).length >= NAME_FIELD_LENGTH;
}

function toComparison(isEqual: Record<keyof NameComparison, boolean>): NameComparison {
  return {
    surname: isEqual.surname ? "equal" : "different",
    givenNames: isEqual.givenNames ? "equal" : "different",
  };
}

/** The record may hold a passport's single name in either field, in both, or divided between them. */
function compareSingleName(record: NameWords, passportWords: string[], isTruncated: boolean): NameComparison {
  const isPassportName = (words: string[]): boolean => isSameName(words, passportWords, isTruncated);
  const isFullNameEqual =
    isPassportName([...record.givenNames, ...record.surname]) ||
    isPassportName([...record.surname, ...record.givenNames]);
  return toComparison({
    surname: isFullNameEqual || isPassportName(record.surname),
    givenNames: isFullNameEqual || record.givenNames.length === 0 || isPassportName(record.givenNames),
  });
}

/** Compares a record's name with a passport's, allowing for the transliteration and truncation of an MRZ. */
export function compareNames(record: PersonName, passport: PersonName): NameComparison {
  const recordWords = splitName(record);
  const passportWords = splitName(passport);
  const surname = passportWords.surname.map((word) => transliterateWord(word, "plain"));
  const givenNames = passportWords.givenNames.map((word) => transliterateWord(word, "plain"));
  const isTruncated = isNameFieldFull(passportWords);

  if (surname.length === 0 || givenNames.length === 0) {
    return compareSingleName(recordWords, [...surname, ...givenNames], isTruncated);
  }
  return toComparison({
    surname: isSameName(recordWords.surname, surname, isTruncated),
    givenNames: hasSameGivenNames(recordWords.givenNames, givenNames, isTruncated),
  });
}
