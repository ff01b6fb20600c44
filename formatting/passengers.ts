import { SEX_LABELS } from "@/constants/labels";
import { NO_GIVEN_NAMES } from "@/domain/names/personName";
import type { PassengerField, PassengerFields, Sex } from "@/domain/schemas/passenger";
import { formatCountry } from "@/formatting/countries";
import { formatDate } from "@/formatting/dates";

export type PassengerNames = Pick<PassengerFields, "givenNames" | "surname">;

/** Returns the given names, or `null` for a passenger who has none. */
export function getGivenNames({ givenNames }: PassengerNames): string | null {
  return givenNames === NO_GIVEN_NAMES ? null : givenNames;
}

/** "Maja Linnea Åkesson" */
export function formatFullName(names: PassengerNames): string {
  return [getGivenNames(names), names.surname].filter(Boolean).join(" ");
}

/** "Åkesson, Maja Linnea" */
export function formatListName(names: PassengerNames): string {
  return [names.surname, getGivenNames(names)].filter(Boolean).join(", ");
}

export function formatCabin(cabin: string | null): string {
  return cabin === null ? "No cabin yet" : `Cabin ${cabin}`;
}

/** Returns a stored field value as users read it. */
export function formatFieldValue(field: PassengerField, value: string): string {
  switch (field) {
    case "birthDate":
    case "docExpiry":
      return formatDate(value);
    case "nationality":
    case "docIssuer":
      return formatCountry(value);
    case "sex":
      return SEX_LABELS[value as Sex];
    case "docType":
      return value === "P" || value === "PP" ? "Passport" : value;
    default:
      return value;
  }
}
