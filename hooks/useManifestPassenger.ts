import { findPassengerDetails } from "@/database/queries/passengerDetails";
import type { Passenger } from "@/domain/schemas/passenger";
import { useLiveQuery } from "@/hooks/useLiveQuery";

/** Returns `undefined` while it loads, and `null` unless the passenger is on the manifest of the voyage. */
export function useManifestPassenger(
  voyageId: string,
  passengerId: string | null
): Passenger | null | undefined {
  return useLiveQuery(["manifestPassenger", voyageId, passengerId], async (connection) => {
    const details = passengerId === null ? null : await findPassengerDetails(connection, passengerId);
    return details?.voyage.id === voyageId && !details.passenger.deleted ? details.passenger : null;
  });
}
