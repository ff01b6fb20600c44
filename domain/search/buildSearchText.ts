import { uniq } from "es-toolkit";
import { isAscii, listWordSpellings, splitWords, transliterateWord } from "@/domain/names/transliterate";
import type { PassengerFields } from "@/domain/schemas/passenger";
import { contractDigraphs, encodeDateToken, TOKEN_PREFIX, toPlainToken } from "@/domain/search/searchTokens";

/** Each token joins the words of `name`, so both "van der Berg" and "Vanderberg" match it. */
function listNameTokens(name: string | null): string[] {
  const words = splitWords(name);
  const contractedName = words.map((word) => contractDigraphs(transliterateWord(word, "plain"))).join("");
  return uniq([...listWordSpellings(words.join("")), contractedName]);
}

function joinTokens(tokens: readonly string[]): string {
  return tokens.map((token) => (token === "" ? "" : TOKEN_PREFIX + token)).join("");
}

/**
 * Returns the column value that the terms of `parseSearchQuery` are matched against.
 * The value is stored, so a change to its format needs a migration on the device and on the server.
 */
export function buildSearchText(passenger: PassengerFields): string {
  const { surname, givenNames, docNumber, bookingCode, birthDate } = passenger;
  const surnameTokens = listNameTokens(surname);
  // A Chinese, Japanese or Korean full name is typed without a space.
  const fullNameToken = surnameTokens.every(isAscii) ? "" : toPlainToken(surname) + toPlainToken(givenNames);
  return joinTokens([
    ...surnameTokens,
    ...listNameTokens(givenNames),
    fullNameToken,
    toPlainToken(docNumber),
    toPlainToken(bookingCode),
    birthDate === null ? "" : encodeDateToken(birthDate),
  ]);
}

/** Extends a result of `buildSearchText` by `cabin`, which is meaningful only within one voyage. */
export function appendCabinToken(searchText: string, cabin: string | null): string {
  return searchText + joinTokens([toPlainToken(cabin)]);
}
