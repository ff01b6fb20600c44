import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { VoyageDownloadState } from "@/components/manifest/VoyageDownloadState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useVoyageDetails } from "@/hooks/useRecords";

/** The screen for a passenger who is not on this device. */
export function PassengerNotAvailable({ voyageId }: { voyageId: string }): ReactNode {
  const details = useVoyageDetails(voyageId);
  const header = <ScreenHeader title="Passenger" subtitle={details?.voyage.name} />;
  if (details === undefined) {
    return <Screen header={header} />;
  }
  return (
    <Screen header={header}>
      {details && details.downloadState !== "complete" ? (
        <VoyageDownloadState details={details} />
      ) : (
        <EmptyState
          icon="person-remove"
          fill="slate"
          title="Passenger not found"
          message="This passenger or their voyage has been removed."
        >
          <Button label="Go back" variant="secondary" onPress={router.back} />
        </EmptyState>
      )}
    </Screen>
  );
}
