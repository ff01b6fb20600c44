import { router } from "expo-router";
import type { ReactNode } from "react";
import { createPassenger } from "@/commands/passengerCommands";
import { PassengerForm } from "@/components/passengerForm/PassengerForm";
import { getPassengerPath } from "@/constants/routes";
import { BLANK_PASSENGER_FIELDS } from "@/domain/schemas/passenger";
import type { Voyage } from "@/domain/schemas/voyage";

export function NewPassengerForm({ voyage }: { voyage: Voyage }): ReactNode {
  return (
    <PassengerForm
      title="Add passenger"
      subtitle={voyage.name}
      voyage={voyage}
      initialFields={{ ...BLANK_PASSENGER_FIELDS, bookingCode: null }}
      focusedField="givenNames"
      saveSubmission={(services, submission) => createPassenger(services, voyage.id, submission)}
      onSaved={(id) => router.replace(getPassengerPath({ id, voyageId: voyage.id }))}
    />
  );
}
