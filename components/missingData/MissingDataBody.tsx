import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { VoyageDownloadState } from "@/components/manifest/VoyageDownloadState";
import { MissingDataCard } from "@/components/missingData/MissingDataCard";
import { MissingFieldToggles } from "@/components/missingData/MissingFieldToggles";
import { FIELD_LABELS } from "@/constants/labels";
import { SPACING } from "@/constants/layout";
import type { ManifestEntry } from "@/database/queries/manifest";
import { formatQuantity } from "@/formatting/counts";
import type { MissingDataControls, MissingDataResult } from "@/hooks/useMissingData";

interface Props extends MissingDataControls {
  result: MissingDataResult;
}

function renderEntry({ item }: { item: ManifestEntry }): ReactElement {
  return <MissingDataCard entry={item} />;
}

export function MissingDataBody({ result, selectField, loadNextPage }: Props): ReactNode {
  const { details, entries, passengerCount, selectedField } = result;
  const { bottom } = useSafeAreaInsets();

  if (details.downloadState !== "complete") {
    return <VoyageDownloadState details={details} />;
  }
  if (passengerCount === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        fill="green"
        title="Nothing is missing"
        message="Every passenger on this voyage has all the details needed to board."
      >
        <Button label="Back to manifest" onPress={() => router.dismissTo(`/voyages/${details.voyage.id}`)} />
      </EmptyState>
    );
  }
  return (
    <>
      <MissingFieldToggles result={result} selectField={selectField} />
      {selectedField !== null && entries.length === 0 ? (
        <EmptyState
          icon="checkmark"
          fill="green"
          title={`${FIELD_LABELS[selectedField]}: all filled in`}
          message={`Other details are still missing for ${formatQuantity(passengerCount, "passenger")}.`}
        >
          <Button label="Show all missing data" onPress={() => selectField(null)} />
        </EmptyState>
      ) : (
        <FlashList
          // Each filter starts at its first card.
          key={selectedField}
          testID="missing-data-list"
          data={entries}
          renderItem={renderEntry}
          keyExtractor={(entry) => entry.passengerId}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{ disabled: true }}
          style={styles.list}
          contentContainerStyle={{ paddingBottom: bottom }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACING.sm },
});
