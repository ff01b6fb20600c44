import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { SearchInput } from "@/components/form/SearchInput";
import { FilterButton } from "@/components/manifest/FilterButton";
import { ManifestFilterSheet } from "@/components/manifest/ManifestFilterSheet";
import { ManifestList } from "@/components/manifest/ManifestList";
import { ManifestSummary } from "@/components/manifest/ManifestSummary";
import { ManifestToggles } from "@/components/manifest/ManifestToggles";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { VoyageDetails } from "@/database/queries/voyages";
import { MAX_SEARCH_QUERY_LENGTH } from "@/domain/search/parseSearchQuery";
import { useManifestFilter } from "@/hooks/useManifestFilter";

interface Props {
  details: VoyageDetails;
  /** Hides the summary and the toggles, which leaves room for rows on a small device. */
  isKeyboardVisible: boolean;
}

export function SearchableManifest({ details, isKeyboardVisible }: Props): ReactNode {
  const voyageId = details.voyage.id;
  const { filter, selectionCount } = useManifestFilter(voyageId);
  const [searchQuery, setSearchQuery] = useState("");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const criteria = { voyageId, filter, searchQuery };

  function showMissingData(): void {
    router.navigate(`/voyages/${voyageId}/missing-data`);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      {isKeyboardVisible ? null : <ManifestSummary details={details} onMissingDataPress={showMissingData} />}
      <View style={styles.search}>
        <SearchInput
          label="Search passengers"
          placeholder="Name, cabin or passport"
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          value={searchQuery}
          onChangeText={setSearchQuery}
          trailing={<FilterButton selectionCount={selectionCount} onPress={openSheet} />}
        />
      </View>
      {isKeyboardVisible ? null : <ManifestToggles details={details} />}
      <ManifestList
        details={details}
        criteria={criteria}
        isFiltered={selectionCount > 0}
        isKeyboardVisible={isKeyboardVisible}
      />
      {isSheetOpen ? (
        <ManifestFilterSheet
          criteria={criteria}
          isDownloaded={details.downloadState === "complete"}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
});
