import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Manifest } from "@/components/manifest/Manifest";
import { VoyageNotFound } from "@/components/manifest/VoyageNotFound";
import { Screen } from "@/components/Screen";
import { useVoyageDetails } from "@/hooks/useRecords";

export default function ManifestScreen(): ReactNode {
  const { voyageId } = useLocalSearchParams<{ voyageId: string }>();
  const details = useVoyageDetails(voyageId);
  if (details === undefined) {
    return <Screen />;
  }
  return details === null ? <VoyageNotFound /> : <Manifest details={details} />;
}
