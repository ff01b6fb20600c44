import type { PassengerFields } from "@/domain/schemas/passenger";
import { BLANK_PASSENGER_FIELDS } from "@/domain/schemas/passenger";
import { buildSearchText } from "@/domain/search/buildSearchText";

const IDENTIFYING_FIELDS = ["birthDate", "docNumber", "bookingCode"] as const;
export type IdentifyingField = (typeof IDENTIFYING_FIELDS)[number];

function listUnmatchedTerms(fields: Partial<PassengerFields>, terms: string[][]): string[][] {
  const searchText = buildSearchText({ ...BLANK_PASSENGER_FIELDS, bookingCode: "", ...fields });
  return terms.filter((alternatives) => !alternatives.some((text) => searchText.includes(text)));
}

/** Evaluates the terms of `parseSearchQuery` as the `LIKE` conditions do. Empty `terms` match nobody. */
export function matchesAllTerms(fields: Partial<PassengerFields>, terms: string[][]): boolean {
  return terms.length > 0 && listUnmatchedTerms(fields, terms).length === 0;
}

/** Returns the fields that match a term which the passenger's name does not match. */
export function listMatchedFields(passenger: PassengerFields, terms: string[][]): IdentifyingField[] {
  const { surname, givenNames } = passenger;
  const remainingTerms = listUnmatchedTerms({ surname, givenNames }, terms);
  return IDENTIFYING_FIELDS.filter((field) =>
    remainingTerms.some((term) => matchesAllTerms({ [field]: passenger[field] }, [term]))
  );
}
