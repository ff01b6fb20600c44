import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { describeFilter } from "@/components/manifest/filterLabels";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { ManifestCriteria } from "@/database/queries/manifest";
import { formatQuantity } from "@/formatting/counts";
import { useManifestEntryCount } from "@/hooks/useManifestEntries";

/** Names the active filter, part of which may have no toggle on screen. */
export function FilterCaption({ criteria }: { criteria: ManifestCriteria }): ReactNode {
  const entryCount = useManifestEntryCount(criteria);
  return (
    <AppText variant="caption" color="secondaryText" style={styles.caption}>
      <AppText variant="caption" font="bold">
        {entryCount === undefined ? "Passengers" : formatQuantity(entryCount, "passenger")}
      </AppText>
      {` · ${describeFilter(criteria.filter)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.xxs },
});
