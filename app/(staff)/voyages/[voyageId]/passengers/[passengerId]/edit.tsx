import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PassengerNotAvailable } from "@/components/passenger/PassengerNotAvailable";
import { EditPassengerForm } from "@/components/passengerForm/EditPassengerForm";
import { Screen } from "@/components/Screen";
import { usePassengerDetails } from "@/hooks/useRecords";

export default function EditPassengerScreen(): ReactNode {
  const { voyageId, passengerId, field } = useLocalSearchParams<{
    voyageId: string;
    passengerId: string;
    field?: string;
  }>();
  const details = usePassengerDetails(passengerId);

  if (details === undefined) {
    return <Screen />;
  }
  if (details === null || details.passenger.deleted) {
    return <PassengerNotAvailable voyageId={voyageId} />;
  }
  return <EditPassengerForm key={passengerId} initialDetails={details} focusedField={field} />;
}
