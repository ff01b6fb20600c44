import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { StatusDot } from "@/components/StatusDot";
import { formatStatusCount } from "@/components/voyages/voyageLabels";
import { FIXED_COLORS, THEME_COLORS } from "@/constants/colors";
import { RADIUS, SPACING } from "@/constants/layout";
import { statusSchema } from "@/domain/schemas/status";
import type { VoyageCounts } from "@/domain/schemas/voyage";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  counts: VoyageCounts;
  /** Draws white pills in both themes, for a `HeroCard`. */
  isOnFill?: boolean;
}

export function StatusCounts({ counts, isOnFill = false }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isOnFill ? FIXED_COLORS.white : colors.inset;
  const color = isOnFill ? THEME_COLORS.light.text : colors.text;
  return (
    <View style={styles.row}>
      {statusSchema.options.map((status) => (
        <View key={status} style={[styles.pill, { backgroundColor }]}>
          <StatusDot status={status} size={18} />
          <AppText variant="caption" font="bold" isTabular style={{ color }}>
            {formatStatusCount(counts, status)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm - SPACING.xxs },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.xs + 1,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
