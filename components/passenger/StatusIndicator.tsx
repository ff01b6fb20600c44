import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StatusDot } from "@/components/StatusDot";
import { THEME_COLORS } from "@/constants/colors";
import { STATUS_COLOR_LABELS } from "@/constants/labels";
import { RADIUS, SPACING } from "@/constants/layout";
import type { Status } from "@/domain/schemas/status";

const STATUS_ORDER = ["red", "amber", "green"] as const;
const DOT_SIZE = 24;

/** Draws `status` as a traffic light. */
export function StatusIndicator({ status }: { status: Status }): ReactNode {
  return (
    <View accessible role="img" aria-label={`Status ${STATUS_COLOR_LABELS[status]}`} style={styles.frame}>
      {STATUS_ORDER.map((dotStatus) =>
        dotStatus === status ? (
          <StatusDot key={dotStatus} status={status} size={DOT_SIZE} />
        ) : (
          <View key={dotStatus} style={styles.inactiveDot} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: SPACING.xs,
    padding: SPACING.xs + SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: THEME_COLORS.dark.card,
  },
  inactiveDot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: THEME_COLORS.dark.border,
  },
});
