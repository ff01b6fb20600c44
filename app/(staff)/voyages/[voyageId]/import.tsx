import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ImportFlow } from "@/components/import/ImportFlow";
import { VoyageNotFound } from "@/components/manifest/VoyageNotFound";
import { PermissionGuard } from "@/components/PermissionGuard";
import { Screen } from "@/components/Screen";
import { useVoyageDetails } from "@/hooks/useRecords";

export default function ImportScreen(): ReactNode {
  const { voyageId } = useLocalSearchParams<{ voyageId: string }>();
  const details = useVoyageDetails(voyageId);
  if (details === undefined) {
    return <Screen />;
  }
  return (
    <PermissionGuard permission="importPassengers">
      {details === null ? <VoyageNotFound /> : <ImportFlow voyage={details.voyage} />}
    </PermissionGuard>
  );
}
