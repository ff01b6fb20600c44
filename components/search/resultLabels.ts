import type { PillProps } from "@/components/Pill";
import { STATUS_LABELS } from "@/constants/labels";
import type { Passenger } from "@/domain/schemas/passenger";
import { type IdentifyingField, listMatchedFields } from "@/domain/search/termMatching";
import { needsReview } from "@/domain/status/calculateStatus";
import { formatDate } from "@/formatting/dates";

export interface ResultDetail {
  field: IdentifyingField;
  text: string;
  isMatched: boolean;
}

/** Lists the birth date, the document number and, if `terms` matched it, the booking code. */
export function listResultDetails(passenger: Passenger, terms: string[][]): ResultDetail[] {
  const { birthDate, docNumber, bookingCode } = passenger;
  const matchedFields = listMatchedFields(passenger, terms);
  const fieldTexts: [IdentifyingField, string | null][] = [
    ["birthDate", birthDate && `Born ${formatDate(birthDate)}`],
    ["docNumber", docNumber],
    ["bookingCode", matchedFields.includes("bookingCode") ? bookingCode : null],
  ];
  return fieldTexts.flatMap(([field, text]) =>
    text === null ? [] : [{ field, text, isMatched: matchedFields.includes(field) }]
  );
}

export function getStatusPillProps(passenger: Passenger): PillProps {
  if (needsReview(passenger)) {
    return { label: "Needs review", tone: passenger.status };
  }
  return passenger.checkedIn
    ? { label: "Checked in", icon: "boat" }
    : { label: STATUS_LABELS[passenger.status], tone: passenger.status };
}
