import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { forceSync } from "@/commands/syncCommands";
import { Section } from "@/components/Section";
import { buildVoyageListItems, type VoyageListItem } from "@/components/voyages/buildVoyageListItems";
import { OfflineAccessBanner } from "@/components/voyages/OfflineAccessBanner";
import { VoyageCard } from "@/components/voyages/VoyageCard";
import { VoyageHeroCard } from "@/components/voyages/VoyageHeroCard";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { VoyageSummary } from "@/database/queries/voyages";
import { toIsoDate } from "@/domain/dates";
import { useCommand } from "@/hooks/useCommand";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useTheme } from "@/hooks/useTheme";

function ItemContent({ item }: { item: VoyageListItem }): ReactElement {
  switch (item.type) {
    case "heading":
      return <Section title={item.title} />;
    case "boarding":
    case "underWay":
      return <VoyageHeroCard voyage={item.voyage} phase={item.type} />;
    case "upcoming":
    case "past":
      return <VoyageCard voyage={item.voyage} phase={item.type} />;
  }
}

function renderItem({ item }: { item: VoyageListItem }): ReactElement {
  return (
    <View style={styles.item}>
      <ItemContent item={item} />
    </View>
  );
}

export function VoyageList({ voyages }: { voyages: VoyageSummary[] }): ReactNode {
  const { colors } = useTheme();
  const today = toIsoDate(useCurrentTime());
  const sync = useCommand(forceSync, { errorTitle: "Not synced" });

  return (
    <FlashList
      testID="voyage-list"
      data={buildVoyageListItems(voyages, today)}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === "heading" ? item.title : item.voyage.id)}
      getItemType={(item) => item.type}
      // Otherwise a voyage that is inserted at the top appears above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={OfflineAccessBanner}
      refreshControl={
        <RefreshControl
          refreshing={sync.isRunning}
          onRefresh={sync.run}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.sheet}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.xs },
  item: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
