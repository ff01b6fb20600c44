import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { VoyageNotFound } from "@/components/manifest/VoyageNotFound";
import { Screen } from "@/components/Screen";
import { TypedMrzForm } from "@/components/scan/TypedMrzForm";
import { formatFullName } from "@/formatting/passengers";
import { usePassengerDetails, useVoyageDetails } from "@/hooks/useRecords";

export default function TypeMrzScreen(): ReactNode {
  const { voyageId, passengerId, returnTo } = useLocalSearchParams<{
    voyageId: string;
    passengerId?: string;
    returnTo?: "chip";
  }>();
  const voyageDetails = useVoyageDetails(voyageId);
  const passengerDetails = usePassengerDetails(passengerId ?? "");

  if (voyageDetails === undefined || passengerDetails === undefined) {
    return <Screen />;
  }
  if (voyageDetails === null) {
    return <VoyageNotFound />;
  }
  return (
    <TypedMrzForm
      params={{ voyageId, passengerId, returnTo }}
      subtitle={passengerDetails ? formatFullName(passengerDetails.passenger) : voyageDetails.voyage.name}
    />
  );
}
