import type { ReactNode } from "react";
import { Group } from "@/components/Group";
import { openEditForm } from "@/components/passenger/navigation";
import { MissingValueRow, ValueRow } from "@/components/passenger/ValueRow";
import { Section } from "@/components/Section";
import { FIELD_LABELS } from "@/constants/labels";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { calculateAge } from "@/domain/dates";
import { parseNotes } from "@/domain/minors";
import type { PassengerField } from "@/domain/schemas/passenger";
import { getMissingFields } from "@/domain/status/requiredFields";
import { formatDateRange } from "@/formatting/dates";
import { formatFieldValue } from "@/formatting/passengers";

const FIELDS_BY_SECTION: Record<string, PassengerField[]> = {
  Identity: ["birthDate", "placeOfBirth", "nationality", "sex", "givenNames", "surname"],
  Passport: ["docNumber", "docExpiry", "docIssuer", "docType"],
};
const ADULT_LABEL = "Accompanying adult";

interface Props {
  details: PassengerDetails;
}

function PassengerFieldRow({ details, field }: Props & { field: PassengerField }): ReactNode {
  const { passenger, voyage } = details;
  const label = FIELD_LABELS[field];
  const value = passenger[field];
  if (getMissingFields(passenger).some((missingField) => missingField === field)) {
    return <MissingValueRow label={label} onPress={() => openEditForm(passenger, field)} />;
  }
  const text = value && formatFieldValue(field, value);
  if (field === "birthDate" && value) {
    // A birthDate can be later than the startDate of a past voyage.
    const age = Math.max(0, calculateAge(value, voyage.startDate));
    return <ValueRow label={label} value={`${text} (${age})`} />;
  }
  return <ValueRow label={label} value={text} font={field === "docNumber" ? "mono" : undefined} />;
}

export function FieldSections({ details }: Props): ReactNode {
  const { passenger, voyage } = details;
  const { accompanyingAdult, otherNotes } = parseNotes(passenger.notes);
  return (
    <>
      {Object.entries(FIELDS_BY_SECTION).map(([title, fields]) => (
        <Section key={title} title={title}>
          <Group>
            {fields.map((field) => (
              <PassengerFieldRow key={field} details={details} field={field} />
            ))}
          </Group>
        </Section>
      ))}
      <Section title="Voyage and notes">
        <Group>
          <ValueRow label="Ship" value={voyage.ship} />
          <ValueRow label="Dates" value={formatDateRange(voyage)} />
          <PassengerFieldRow details={details} field="cabin" />
          <PassengerFieldRow details={details} field="bookingCode" />
          {accompanyingAdult ? <ValueRow label={ADULT_LABEL} value={accompanyingAdult} /> : null}
          {passenger.statusReasons.includes("unaccompaniedMinor") ? (
            <MissingValueRow
              label={ADULT_LABEL}
              onPress={() => openEditForm(passenger, "accompanyingAdult")}
            />
          ) : null}
          <ValueRow label={FIELD_LABELS.notes} value={otherNotes} />
        </Group>
      </Section>
    </>
  );
}
