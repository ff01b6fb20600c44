import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { editPassenger } from "@/commands/passengerCommands";
import { PassengerForm } from "@/components/passengerForm/PassengerForm";
import type { SectionProps } from "@/components/passengerForm/useFieldProps";
import { Screen } from "@/components/Screen";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { listRejectedChanges } from "@/database/queries/rejectedChanges";
import { formatFullName } from "@/formatting/passengers";
import { useLiveQuery } from "@/hooks/useLiveQuery";

interface Props extends SectionProps {
  /** Later values are ignored, so that only the fields that the user edits are submitted as changed. */
  initialDetails: PassengerDetails;
}

export function EditPassengerForm({ initialDetails, focusedField }: Props): ReactNode {
  const [details] = useState(initialDetails);
  const { passenger, voyage } = details;
  const rejectedChanges = useLiveQuery(["rejectedChanges"], listRejectedChanges);
  if (!rejectedChanges) {
    return <Screen />;
  }
  const isBookingCodeRejected = rejectedChanges.some(
    ({ passengerId, lastError }) => passengerId === passenger.id && lastError === "bookingCodeTaken"
  );

  return (
    <PassengerForm
      title="Edit passenger"
      subtitle={formatFullName(passenger)}
      voyage={voyage}
      passengerId={passenger.id}
      initialFields={passenger}
      focusedField={focusedField ?? (isBookingCodeRejected ? "bookingCode" : undefined)}
      isBookingCodeRejected={isBookingCodeRejected}
      saveSubmission={(services, submission) => editPassenger(services, details, submission)}
      onSaved={router.back}
    />
  );
}
