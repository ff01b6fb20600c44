import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PressableArea } from "@/components/PressableArea";
import { formatShipAndDates, formatStatusCounts } from "@/components/voyages/voyageLabels";
import type { VoyageSummary } from "@/database/queries/voyages";

interface Props {
  voyage: VoyageSummary;
  /** The card's other texts, which complete its accessible name. */
  detailLabels: string[];
  children: ReactNode;
}

/** Makes a card one button that opens the manifest. */
export function VoyageButton({ voyage, detailLabels, children }: Props): ReactNode {
  const labels = [
    voyage.name,
    formatShipAndDates(voyage),
    ...detailLabels,
    formatStatusCounts(voyage.counts),
  ];
  return (
    <PressableArea
      label={labels.join(". ")}
      onPress={() => router.navigate(`/voyages/${voyage.id}`)}
      style={styles.button}
    >
      {children}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "stretch" },
});
