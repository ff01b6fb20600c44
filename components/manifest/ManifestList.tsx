import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { FilterCaption } from "@/components/manifest/FilterCaption";
import { NoMatchState } from "@/components/manifest/NoMatchState";
import { PartialDownloadBanner } from "@/components/manifest/PartialDownloadBanner";
import { RowSeparator } from "@/components/manifest/RowSeparator";
import { PassengerRow } from "@/components/PassengerRow";
import { SCREEN_MARGIN } from "@/constants/layout";
import { getPassengerPath } from "@/constants/routes";
import type { ManifestCriteria, ManifestEntry } from "@/database/queries/manifest";
import type { VoyageDetails } from "@/database/queries/voyages";
import { useManifestEntries } from "@/hooks/useManifestEntries";

interface Props {
  details: VoyageDetails;
  criteria: ManifestCriteria;
  isFiltered: boolean;
  isKeyboardVisible: boolean;
}

function openPassenger({ passengerId, voyageId }: ManifestEntry): void {
  Keyboard.dismiss();
  router.navigate(getPassengerPath({ id: passengerId, voyageId }));
}

/** FlashList renders a row again only if its entry or this function changes identity. */
function renderEntry({ item }: { item: ManifestEntry }): ReactElement {
  return <PassengerRow entry={item} onPress={openPassenger} style={styles.row} />;
}

export function ManifestList({ details, criteria, isFiltered, isKeyboardVisible }: Props): ReactNode {
  const { result, loadNextPage } = useManifestEntries(criteria);
  const listRef = useRef<FlashListRef<ManifestEntry>>(null);

  // biome-ignore lint/correctness/useExhaustiveDependencies: each new search or filter starts at the first row.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria.filter, criteria.searchQuery]);

  if (!result) {
    return null;
  }
  if (result.hasNoMatch) {
    return <NoMatchState voyageId={criteria.voyageId} isKeyboardVisible={isKeyboardVisible} />;
  }

  const hasEntries = result.entries.length > 0;
  const hasRoomForBanner = !(isKeyboardVisible && hasEntries);
  return (
    <FlashList
      ref={listRef}
      testID="manifest-list"
      data={result.entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.passengerId}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <>
          {details.downloadState !== "complete" && hasRoomForBanner ? (
            <PartialDownloadBanner details={details} />
          ) : null}
          {isFiltered && hasEntries ? <FilterCaption criteria={criteria} /> : null}
        </>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // Otherwise clearing a search scrolls to the passenger who was its first match.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN },
});
