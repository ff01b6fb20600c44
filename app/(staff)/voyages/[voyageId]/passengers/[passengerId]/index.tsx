import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PassengerLoader } from "@/components/passenger/PassengerLoader";
import { PassengerScreen, type ScanSource } from "@/components/passenger/PassengerScreen";

export default function PassengerRoute(): ReactNode {
  const { voyageId, passengerId, source } = useLocalSearchParams<{
    voyageId: string;
    passengerId: string;
    source?: ScanSource;
  }>();
  return (
    <PassengerLoader voyageId={voyageId} passengerId={passengerId}>
      {(details) => <PassengerScreen details={details} source={source} />}
    </PassengerLoader>
  );
}
