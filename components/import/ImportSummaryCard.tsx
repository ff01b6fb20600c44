import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { OUTCOME_LABELS } from "@/components/import/rowFilters";
import { StatusDot } from "@/components/StatusDot";
import { FIXED_COLORS, THEME_COLORS } from "@/constants/colors";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { ImportResult } from "@/domain/schemas/passengerImport";
import type { Status } from "@/domain/schemas/status";
import { formatCount, formatQuantity } from "@/formatting/counts";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface Props {
  fileName: string;
  counts: ImportResult["counts"];
  isDone: boolean;
}

function CountTile({ label, count, status }: { label: string; count: number; status?: Status }): ReactNode {
  return (
    <View accessible aria-label={`${formatCount(count)} ${label.toLowerCase()}`} style={styles.tile}>
      <View style={styles.tileCount}>
        {status && count > 0 ? <StatusDot status={status} size={ICON_SIZE.sm} /> : null}
        <AppText variant="headline" font="extrabold" style={count > 0 ? styles.count : styles.tileLabel}>
          {formatCount(count)}
        </AppText>
      </View>
      <AppText variant="tabLabel" style={styles.tileLabel}>
        {label}
      </AppText>
    </View>
  );
}

function getTitle({ counts, isDone }: Props): string {
  const writeCount = counts.created + counts.updated;
  if (writeCount > 0) {
    return `${formatQuantity(writeCount, "passenger")} ${isDone ? "imported" : "to import"}`;
  }
  return counts.unchanged > 0 && counts.rejected === 0 ? "The manifest is up to date" : "Nothing to import";
}

export function ImportSummaryCard(props: Props): ReactNode {
  const { fileName, counts, isDone } = props;
  const title = getTitle(props);
  useAnnouncement(title);
  return (
    <HeroCard fill={isDone ? "green" : "blue"}>
      <View style={styles.topRow}>
        <Icon name={isDone ? "checkmark-circle" : "eye"} color={FIXED_COLORS.white} />
        <AppText variant="sectionLabel" style={styles.text}>
          {isDone ? "Import complete" : "Preview · not saved yet"}
        </AppText>
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
        {fileName}
      </AppText>
      <View style={styles.tiles}>
        <View style={styles.tilePair}>
          <CountTile label={OUTCOME_LABELS.created} count={counts.created} />
          <CountTile label={OUTCOME_LABELS.updated} count={counts.updated} />
        </View>
        <View style={styles.tilePair}>
          <CountTile label="Incomplete" count={counts.incomplete} status="amber" />
          <CountTile label={OUTCOME_LABELS.rejected} count={counts.rejected} status="red" />
        </View>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, color: FIXED_COLORS.white },
  topRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingBottom: SPACING.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm - SPACING.xxs, paddingTop: SPACING.lg },
  tilePair: { flexGrow: 1, flexDirection: "row", gap: SPACING.sm - SPACING.xxs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    minWidth: 64,
    borderRadius: RADIUS.input,
    backgroundColor: FIXED_COLORS.white,
  },
  tileCount: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  count: { color: THEME_COLORS.light.text },
  tileLabel: { color: THEME_COLORS.light.secondaryText },
});
