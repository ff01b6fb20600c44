import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { VoyageNotFound } from "@/components/manifest/VoyageNotFound";
import { NewPassengerForm } from "@/components/passengerForm/NewPassengerForm";
import { ScannedPassengerForm } from "@/components/passengerForm/ScannedPassengerForm";
import { Screen } from "@/components/Screen";
import { useVoyageDetails } from "@/hooks/useRecords";
import { useServices } from "@/hooks/useServices";

export default function NewPassengerScreen(): ReactNode {
  const { voyageId, source } = useLocalSearchParams<{ voyageId: string; source?: string }>();
  const details = useVoyageDetails(voyageId);
  const [{ scannedPassport }] = useState(useServices().scanStore.getState);

  if (details === undefined) {
    return <Screen />;
  }
  if (details === null) {
    return <VoyageNotFound />;
  }
  return source === "mrz" && scannedPassport?.passengerId === null ? (
    <ScannedPassengerForm voyage={details.voyage} passport={scannedPassport} />
  ) : (
    <NewPassengerForm voyage={details.voyage} />
  );
}
