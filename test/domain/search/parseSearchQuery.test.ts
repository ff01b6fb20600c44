import { assert, oneof, property, string } from "fast-check";
import {
  MAX_SEARCH_QUERY_LENGTH,
  MAX_SEARCH_TERM_COUNT,
  parseSearchQuery,
} from "@/domain/search/parseSearchQuery";

const UNSAFE_CHARACTER_PATTERN = /[%_\\\0]/;

describe("parseSearchQuery", () => {
  it("returns the spellings of each word as one term", () => {
    expect(parseSearchQuery("Jörg nf-204")).toEqual([["JORG", "JOERG"], ["NF204"]]);
  });

  it.each(["", "  ", "%", "_ - '"])("returns no terms for %j", (text) => {
    expect(parseSearchQuery(text)).toEqual([]);
  });

  it.each(["50%_a\\b\0", "a％b＿c＼", "1956-07-28", "2034-01-01"])(
    "returns no LIKE metacharacter for %j",
    (text) => {
      expect(parseSearchQuery(text).flat().join("")).not.toMatch(UNSAFE_CHARACTER_PATTERN);
    }
  );

  it("returns no LIKE metacharacter for any text", () => {
    const safetyProperty = property(oneof(string(), string({ unit: "binary" })), (text) => {
      expect(parseSearchQuery(text).flat().join("")).not.toMatch(UNSAFE_CHARACTER_PATTERN);
    });

    assert(safetyProperty, { seed: 1, numRuns: 500 });
  });

  it("ignores characters after MAX_SEARCH_QUERY_LENGTH", () => {
    expect(parseSearchQuery("B".repeat(100_000))).toEqual([["B".repeat(MAX_SEARCH_QUERY_LENGTH)]]);
  });

  it("ignores terms after MAX_SEARCH_TERM_COUNT", () => {
    expect(parseSearchQuery("a b c d e f g h i j k")).toHaveLength(MAX_SEARCH_TERM_COUNT);
  });
});
