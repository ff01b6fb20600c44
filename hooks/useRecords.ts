// Each hook returns `undefined` while it loads, and `null` for a record that is not on this device.
import { useIsFocused } from "expo-router";
import { getQueueCounts, type QueueCounts } from "@/database/changeQueue";
import { findPassengerDetails, type PassengerDetails } from "@/database/queries/passengerDetails";
import { findVoyageDetails, type VoyageDetails } from "@/database/queries/voyages";
import { useLiveQuery } from "@/hooks/useLiveQuery";

export function useVoyageDetails(voyageId: string): VoyageDetails | null | undefined {
  const isEnabled = useIsFocused();
  return useLiveQuery(["voyageDetails", voyageId], (connection) => findVoyageDetails(connection, voyageId), {
    isEnabled,
  });
}

export function usePassengerDetails(passengerId: string): PassengerDetails | null | undefined {
  return useLiveQuery(["passengerDetails", passengerId], (connection) =>
    findPassengerDetails(connection, passengerId)
  );
}

export function useQueueCounts(): QueueCounts | undefined {
  return useLiveQuery(["queueCounts"], getQueueCounts);
}
