import type { PassengerFields } from "@/domain/schemas/passenger";
import { toPlainToken } from "@/domain/search/searchTokens";

/**
 * Returns a key whose binary order is by surname, then given names, ignoring case, diacritics and
 * punctuation. A passenger without a surname sorts by given names.
 */
export function buildSortKey({
  surname,
  givenNames,
}: Pick<PassengerFields, "surname" | "givenNames">): string {
  return `${toPlainToken(surname)} ${toPlainToken(givenNames)}`.trim();
}
