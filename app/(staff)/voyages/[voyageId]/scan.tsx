import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { VoyageNotFound } from "@/components/manifest/VoyageNotFound";
import { Screen } from "@/components/Screen";
import { ScanScreen } from "@/components/scan/ScanScreen";
import { formatFullName } from "@/formatting/passengers";
import { usePassengerDetails, useVoyageDetails } from "@/hooks/useRecords";
import { ColorSchemeContext } from "@/hooks/useTheme";

export default function ScanRoute(): ReactNode {
  const { voyageId, passengerId, returnTo, mode, previousPassengerId } = useLocalSearchParams<{
    voyageId: string;
    passengerId?: string;
    returnTo?: "chip";
    mode?: "mrz";
    previousPassengerId?: string;
  }>();
  const voyageDetails = useVoyageDetails(voyageId);
  const passengerDetails = usePassengerDetails(passengerId ?? "");
  const previousDetails = usePassengerDetails(previousPassengerId ?? "");

  if (voyageDetails === undefined || passengerDetails === undefined || previousDetails === undefined) {
    return (
      <ColorSchemeContext value="dark">
        <Screen />
      </ColorSchemeContext>
    );
  }
  if (voyageDetails === null) {
    return <VoyageNotFound />;
  }
  const voyageName = voyageDetails.voyage.name;
  return (
    <ScanScreen
      params={{ voyageId, passengerId, returnTo }}
      title={passengerDetails ? formatFullName(passengerDetails.passenger) : voyageName}
      voyageName={voyageName}
      initialMode={passengerId || mode === "mrz" ? "mrz" : undefined}
      previousPassenger={previousDetails?.passenger}
    />
  );
}
