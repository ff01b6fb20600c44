import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FIXED_COLORS } from "@/constants/colors";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  /** The accessible name. */
  label: string;
  value: number;
  maxValue?: number;
  /** Draws the bar in white, for a `HeroCard`. */
  isOnFill?: boolean;
}

export function ProgressBar({ label, value, maxValue = 1, isOnFill = false }: Props): ReactNode {
  const { colors } = useTheme();
  const percentage = maxValue > 0 ? clamp((value / maxValue) * 100, 0, 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { backgroundColor: isOnFill ? FIXED_COLORS.translucentWhite : colors.inset }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: isOnFill ? FIXED_COLORS.white : colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", overflow: "hidden", height: SPACING.sm, borderRadius: RADIUS.pill },
  bar: { height: "100%", borderRadius: RADIUS.pill },
});
