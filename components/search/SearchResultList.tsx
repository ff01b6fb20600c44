import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { SearchCoverageBanner } from "@/components/search/SearchCoverageBanner";
import { SearchResultCard } from "@/components/search/SearchResultCard";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { SearchResult } from "@/domain/schemas/search";
import { formatQuantity } from "@/formatting/counts";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { PassengerSearch } from "@/hooks/usePassengerSearch";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  search: PassengerSearch;
}

function ResultCount({ search: { results, hasMore, serverState } }: Props): ReactNode {
  const { colors } = useTheme();
  const isWaiting = serverState === "pending" || serverState === "slow";
  const countLabel = `${hasMore ? "First " : ""}${formatQuantity(results.length, "result")}`;
  useAnnouncement(serverState === "pending" ? null : countLabel);
  return (
    <View style={styles.count}>
      <AppText role="heading" variant="sectionLabel" color="secondaryText">
        {countLabel}
      </AppText>
      {isWaiting ? (
        <View style={styles.progress}>
          <AppText variant="caption" color="secondaryText">
            Looking for more…
          </AppText>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
      ) : null}
    </View>
  );
}

export function SearchResultList({ search }: Props): ReactNode {
  const { results, terms, hasMore } = search;
  const listRef = useRef<FlashListRef<SearchResult>>(null);

  // biome-ignore lint/correctness/useExhaustiveDependencies: each new search starts at the first row.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      renderItem={({ item }) => <SearchResultCard result={item} terms={terms} />}
      keyExtractor={({ passenger }) => passenger.id}
      ListHeaderComponent={
        <>
          <SearchCoverageBanner search={search} />
          <ResultCount search={search} />
        </>
      }
      ListFooterComponent={
        hasMore ? (
          <AppText variant="secondary" color="secondaryText" isCentered style={styles.footer}>
            More passengers match. Add a name, birth date or passport number to narrow the search.
          </AppText>
        ) : null
      }
      // Otherwise server results that sort before the device's would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  count: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    minHeight: SPACING.xxxl,
    marginBottom: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  progress: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  footer: { paddingHorizontal: SPACING.xxxl, paddingTop: SPACING.sm, paddingBottom: SPACING.xxl },
});
