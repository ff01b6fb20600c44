import { sumBy } from "es-toolkit";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { VoyageNotFound } from "@/components/manifest/VoyageNotFound";
import { MissingDataBody } from "@/components/missingData/MissingDataBody";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { formatQuantity } from "@/formatting/counts";
import { type MissingDataResult, useMissingData } from "@/hooks/useMissingData";

function formatSubtitle({ details, passengerCount, fieldCounts }: MissingDataResult): string {
  if (details.downloadState !== "complete" || passengerCount === 0) {
    return details.voyage.name;
  }
  const fieldCount = sumBy(fieldCounts, ({ count }) => count);
  return `${formatQuantity(passengerCount, "passenger")} · ${formatQuantity(fieldCount, "field")}`;
}

export default function MissingDataScreen(): ReactNode {
  const { voyageId } = useLocalSearchParams<{ voyageId: string }>();
  const { result, ...controls } = useMissingData(voyageId);
  if (result === undefined) {
    return <Screen />;
  }
  if (result === null) {
    return <VoyageNotFound />;
  }
  return (
    <Screen header={<ScreenHeader title="Missing data" subtitle={formatSubtitle(result)} />}>
      <MissingDataBody result={result} {...controls} />
    </Screen>
  );
}
