import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ChipReadFlow } from "@/components/chipRead/ChipReadFlow";
import { ChipReadLayout } from "@/components/chipRead/ChipReadLayout";
import { PassengerNotAvailable } from "@/components/passenger/PassengerNotAvailable";
import { usePassengerDetails } from "@/hooks/useRecords";
import { useServices } from "@/hooks/useServices";

export default function ChipReadScreen(): ReactNode {
  const { voyageId, passengerId } = useLocalSearchParams<{ voyageId: string; passengerId: string }>();
  const details = usePassengerDetails(passengerId);
  const passport = useStore(useServices().scanStore, ({ scannedPassport }) =>
    scannedPassport?.passengerId === passengerId ? scannedPassport : null
  );

  if (details === undefined) {
    return <ChipReadLayout />;
  }
  if (details === null || details.passenger.deleted) {
    return <PassengerNotAvailable voyageId={voyageId} />;
  }
  return <ChipReadFlow details={details} scannedPassport={passport} />;
}
