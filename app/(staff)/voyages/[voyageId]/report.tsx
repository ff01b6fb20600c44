import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { VoyageNotFound } from "@/components/manifest/VoyageNotFound";
import { ReportFlow } from "@/components/report/ReportFlow";
import { Screen } from "@/components/Screen";
import { useVoyageDetails } from "@/hooks/useRecords";

export default function ReportScreen(): ReactNode {
  const { voyageId, passengerId = null } = useLocalSearchParams<{ voyageId: string; passengerId?: string }>();
  const details = useVoyageDetails(voyageId);
  if (details === undefined) {
    return <Screen />;
  }
  if (details === null) {
    return <VoyageNotFound />;
  }
  return <ReportFlow key={passengerId} details={details} initialPassengerId={passengerId} />;
}
