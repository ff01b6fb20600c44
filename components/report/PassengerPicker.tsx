import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { SearchInput } from "@/components/form/SearchInput";
import { RowSeparator } from "@/components/manifest/RowSeparator";
import { PassengerRow } from "@/components/PassengerRow";
import { Section } from "@/components/Section";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { ManifestEntry } from "@/database/queries/manifest";
import type { VoyageDetails } from "@/database/queries/voyages";
import { EMPTY_MANIFEST_FILTER } from "@/domain/manifestFilter";
import { MAX_SEARCH_QUERY_LENGTH } from "@/domain/search/parseSearchQuery";
import { useManifestEntries } from "@/hooks/useManifestEntries";

interface Props {
  details: VoyageDetails;
  onSelect: (passengerId: string) => void;
}

export function PassengerPicker({ details, onSelect }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ManifestEntry>>(null);
  const [searchQuery, setSearchQuery] = useState("");
  const { result, loadNextPage } = useManifestEntries({
    voyageId: details.voyage.id,
    filter: EMPTY_MANIFEST_FILTER,
    searchQuery,
  });

  function changeSearchQuery(text: string): void {
    setSearchQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  if (details.manifestCounts.total === 0) {
    return (
      <EmptyState
        icon="people"
        fill="slate"
        title="No passengers yet"
        message="Add a passenger to the manifest, then come back for the guest PDF."
      />
    );
  }
  return (
    <>
      <View style={styles.search}>
        <Section title="Choose a passenger">
          <SearchInput
            label="Search passengers"
            placeholder="Name, cabin or passport"
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            value={searchQuery}
            onChangeText={changeSearchQuery}
          />
          {result?.hasNoMatch ? (
            <Banner
              icon="search"
              tone="neutral"
              title="No passengers match."
              message="Check the spelling, or try the cabin, booking code or passport number."
            />
          ) : null}
        </Section>
      </View>
      <FlashList
        ref={listRef}
        data={result?.entries}
        renderItem={({ item }) => (
          <PassengerRow
            entry={item}
            onPress={({ passengerId }) => onSelect(passengerId)}
            style={styles.row}
          />
        )}
        keyExtractor={(entry) => entry.passengerId}
        ItemSeparatorComponent={RowSeparator}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
  row: { paddingHorizontal: SCREEN_MARGIN },
});
