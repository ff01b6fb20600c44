import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { VoyageNotFound } from "@/components/manifest/VoyageNotFound";
import { PermissionGuard } from "@/components/PermissionGuard";
import { Screen } from "@/components/Screen";
import { EditVoyageForm } from "@/components/voyageForm/EditVoyageForm";
import { useVoyageDetails } from "@/hooks/useRecords";

export default function EditVoyageScreen(): ReactNode {
  const { voyageId } = useLocalSearchParams<{ voyageId: string }>();
  const details = useVoyageDetails(voyageId);
  if (details === undefined) {
    return <Screen />;
  }
  return (
    <PermissionGuard permission="manageVoyages">
      {details === null ? <VoyageNotFound /> : <EditVoyageForm key={voyageId} details={details} />}
    </PermissionGuard>
  );
}
