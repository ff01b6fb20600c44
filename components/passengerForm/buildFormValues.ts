import { mapValues, pick } from "es-toolkit";
import { parseNotes } from "@/domain/minors";
import { PASSENGER_FIELDS } from "@/domain/schemas/passenger";
import type { PassengerFormValues, PassengerSubmission } from "@/domain/schemas/passengerForm";
import { formatDate } from "@/formatting/dates";

/** The inverse of the schema that `createPassengerFormSchema` returns. */
export function buildFormValues(fields: PassengerSubmission): PassengerFormValues {
  const { birthDate, docExpiry } = fields;
  const { accompanyingAdult, otherNotes } = parseNotes(fields.notes);
  const values = {
    ...pick(fields, PASSENGER_FIELDS),
    birthDate: birthDate && formatDate(birthDate),
    docExpiry: docExpiry && formatDate(docExpiry),
    notes: otherNotes,
    accompanyingAdult,
  };
  return mapValues(values, (value) => value ?? "");
}
