import { listDateReadings } from "@/domain/listDateReadings";
import { joinWords, listWordSpellings } from "@/domain/names/transliterate";
import { contractDigraphs, encodeDateToken, TOKEN_PREFIX, toPlainToken } from "@/domain/search/searchTokens";

export const MAX_SEARCH_QUERY_LENGTH = 200;
export const MAX_SEARCH_TERM_COUNT = 8;

/** The longest date, such as `14 Mar 1988`, is tried first. */
const DATE_WORD_COUNTS = [3, 2, 1];
const WORD_PATTERN = /[^\s,;]+/g;
/** Outside a date these separate terms, as in `AKESSON/MAJA`. Other punctuation is omitted. */
const TERM_SEPARATOR_PATTERN = /[./]/;

/** Returns the alternatives for the date that `words` starts with, and how many words it takes. */
function findLeadingDate(words: readonly string[]): { alternatives: string[]; wordCount: number } | null {
  for (const wordCount of DATE_WORD_COUNTS) {
    const readings = listDateReadings(words.slice(0, wordCount).join(" "));
    if (readings.length > 0) {
      return { alternatives: readings.map(encodeDateToken), wordCount };
    }
  }
  return null;
}

function listTextAlternatives(text: string): string[] {
  const plainToken = toPlainToken(text);
  if (plainToken === "") {
    return [];
  }
  const spellings = listWordSpellings(joinWords(text));
  const contractedToken = contractDigraphs(plainToken);
  // The prefix keeps "Aaron", contracted to ARON, from matching Sharon.
  return contractedToken === plainToken ? spellings : [...spellings, TOKEN_PREFIX + contractedToken];
}

/**
 * Returns the terms of a query. A passenger matches if, for every term, one of its alternatives is a
 * substring of the search text. No alternative contains a `LIKE` metacharacter.
 *
 * Text without letters or digits has no terms. Characters after `MAX_SEARCH_QUERY_LENGTH` and terms after
 * `MAX_SEARCH_TERM_COUNT` are ignored.
 */
export function parseSearchQuery(text: string): string[][] {
  const words: string[] = text.slice(0, MAX_SEARCH_QUERY_LENGTH).normalize("NFKC").match(WORD_PATTERN) ?? [];
  const terms: string[][] = [];
  while (words.length > 0) {
    const date = findLeadingDate(words);
    if (date) {
      words.splice(0, date.wordCount);
      terms.push(date.alternatives);
    } else {
      const wordParts = words.shift()?.split(TERM_SEPARATOR_PATTERN) ?? [];
      terms.push(...wordParts.map(listTextAlternatives));
    }
  }
  return terms.filter((alternatives) => alternatives.length > 0).slice(0, MAX_SEARCH_TERM_COUNT);
}
