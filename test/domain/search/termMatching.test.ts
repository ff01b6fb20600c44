import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import { listMatchedFields, matchesAllTerms } from "@/domain/search/termMatching";
import { buildPassengerFields } from "@/test/support/builders";

const PASSENGER = buildPassengerFields({
  surname: "Almeida",
  givenNames: "Rui Carlos",
  birthDate: "1971-01-05",
  docNumber: "CB774190",
  bookingCode: "NF-20213",
});

it.each([
  ["rui 774", true],
  ["rui berg", false],
  ["-", false],
])("matchesAllTerms for %j is %s", (query, expected) => {
  expect(matchesAllTerms(PASSENGER, parseSearchQuery(query))).toBe(expected);
});

it.each([
  ["cb774", ["docNumber"]],
  ["almeida 5 Jan 1971", ["birthDate"]],
  ["nf-20213 774190", ["docNumber", "bookingCode"]],
  ["c", []],
])("listMatchedFields for %j is %j", (query, expectedFields) => {
  expect(listMatchedFields(PASSENGER, parseSearchQuery(query))).toEqual(expectedFields);
});
