import type { PassengerFields } from "@/domain/schemas/passenger";

export const REQUIRED_FIELDS = [
  "givenNames",
  "surname",
  "sex",
  "birthDate",
  "placeOfBirth",
  "nationality",
  "docNumber",
  "docExpiry",
] as const;
export type RequiredField = (typeof REQUIRED_FIELDS)[number];

export function getMissingFields(passenger: Pick<PassengerFields, RequiredField>): RequiredField[] {
  return REQUIRED_FIELDS.filter((field) => !passenger[field]);
}
