import { Fragment, type ReactNode } from "react";
import { PassengerDeleted } from "@/components/passenger/PassengerDeleted";
import { PassengerNotAvailable } from "@/components/passenger/PassengerNotAvailable";
import { Screen } from "@/components/Screen";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { usePassengerDetails } from "@/hooks/useRecords";

interface Props {
  voyageId: string;
  passengerId: string;
  children: (details: PassengerDetails) => ReactNode;
}

/** Renders `children` for a passenger who is on the manifest. Their state resets when `passengerId` changes. */
export function PassengerLoader({ voyageId, passengerId, children }: Props): ReactNode {
  const details = usePassengerDetails(passengerId);
  if (details === undefined) {
    return <Screen />;
  }
  if (details === null || details.voyage.deleted) {
    return <PassengerNotAvailable voyageId={voyageId} />;
  }
  if (details.passenger.deleted) {
    return <PassengerDeleted details={details} />;
  }
  return <Fragment key={passengerId}>{children(details)}</Fragment>;
}
