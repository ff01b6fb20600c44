import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { OUTCOME_LABELS } from "@/components/import/rowFilters";
import { StatusDot } from "@/components/StatusDot";
import { FIXED_COLORS, THEME_COLORS } from "@/constants/colors";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { ImportResult } from "@/domain/schemas/passengerImport";
import type { Status } from "@/domain/schemas/status";
import { formatCount } from "@/formatting/counts";
import { useScaledWindowWidth } from "@/hooks/useScaledWindowWidth";

/** A narrower window or a larger count puts the tiles in two rows. */
const SINGLE_ROW_LIMITS = { minWindowWidth: 360, maxCount: 9999 };

export function CountTiles({ counts }: Pick<ImportResult, "counts">): ReactNode {
  const windowWidth = useScaledWindowWidth();
  const tiles: { label: string; count: number; status?: Status }[] = [
    { label: OUTCOME_LABELS.created, count: counts.created },
    { label: OUTCOME_LABELS.updated, count: counts.updated },
    { label: "Incomplete", count: counts.incomplete, status: "amber" },
    { label: OUTCOME_LABELS.rejected, count: counts.rejected, status: "red" },
  ];
  const { minWindowWidth, maxCount } = SINGLE_ROW_LIMITS;
  const fitsSingleRow = windowWidth >= minWindowWidth && tiles.every(({ count }) => count <= maxCount);

  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, count, status }) => (
        <View
          key={label}
          accessible
          aria-label={`${formatCount(count)} ${label.toLowerCase()}`}
          style={[styles.tile, { flexBasis: fitsSingleRow ? "20%" : "40%" }]}
        >
          <View style={styles.countRow}>
            {status && count > 0 ? <StatusDot status={status} size={ICON_SIZE.sm} /> : null}
            <AppText
              variant="headline"
              font="extrabold"
              style={count > 0 ? styles.count : styles.secondaryText}
            >
              {formatCount(count)}
            </AppText>
          </View>
          <AppText variant="tabLabel" numberOfLines={1} adjustsFontSizeToFit style={styles.secondaryText}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm - SPACING.xxs, paddingTop: SPACING.lg },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: FIXED_COLORS.white,
  },
  countRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  count: { color: THEME_COLORS.light.text },
  secondaryText: { color: THEME_COLORS.light.secondaryText },
});
