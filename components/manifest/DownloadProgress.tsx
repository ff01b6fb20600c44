import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { SPACING } from "@/constants/layout";
import type { VoyageDetails } from "@/database/queries/voyages";
import { formatCount, formatQuantity } from "@/formatting/counts";

export function DownloadProgress({ details }: { details: VoyageDetails }): ReactNode {
  const storedCount = details.manifestCounts.total;
  // The server's count can be older than the pages that have arrived since.
  const totalCount = Math.max(details.counts.total, storedCount);
  if (totalCount === 0) {
    return null;
  }
  return (
    <View style={styles.progress}>
      <ProgressBar label="Download progress" value={storedCount} maxValue={totalCount} />
      <AppText variant="caption" font="semibold" color="secondaryText" isCentered isTabular>
        {formatCount(storedCount)} of {formatQuantity(totalCount, "passenger")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
});
