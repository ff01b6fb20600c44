import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableArea } from "@/components/PressableArea";
import { ProgressBar } from "@/components/ProgressBar";
import { formatCheckInCount } from "@/components/voyages/voyageLabels";
import { ICON_SIZE, MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { VoyageDetails } from "@/database/queries/voyages";
import { formatCount } from "@/formatting/counts";
import { useTheme } from "@/hooks/useTheme";

/** The summary does not scroll, so larger text would leave no height for the rows. */
const MAX_FONT_SCALE = 1.3;

interface Props {
  details: VoyageDetails;
  onMissingDataPress: () => void;
}

export function ManifestSummary({ details, onMissingDataPress }: Props): ReactNode {
  const { colors } = useTheme();
  const { counts, manifestCounts, downloadState } = details;
  const missingDataLabel = `${formatCount(manifestCounts.missingData)} missing data`;

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View accessible aria-label={formatCheckInCount(counts)} style={styles.counts}>
          <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE} isTabular>
            {`${formatCount(counts.checkedIn)} `}
          </AppText>
          <AppText
            variant="secondary"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.total}
          >
            of {formatCount(counts.total)} checked&nbsp;in
          </AppText>
        </View>
        {downloadState === "complete" && manifestCounts.missingData > 0 ? (
          <PressableArea label={missingDataLabel} onPress={onMissingDataPress} style={styles.link}>
            <AppText variant="caption" font="bold" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {missingDataLabel}
            </AppText>
            <Icon name="chevron-forward" size={ICON_SIZE.sm} color={colors.primary} />
          </PressableArea>
        ) : null}
      </View>
      <ProgressBar label="Check-in progress" value={counts.checkedIn} maxValue={counts.total} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.xs,
  },
  counts: { flex: 1, flexDirection: "row", alignItems: "baseline", paddingVertical: SPACING.sm },
  total: { flex: 1 },
  link: { flexDirection: "row" },
});
