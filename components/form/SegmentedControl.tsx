import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { PressableArea } from "@/components/PressableArea";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props<Value extends string> {
  /** The accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Draws the border of a focused field. */
  isHighlighted?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isHighlighted = false,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const borderColor = isHighlighted ? colors.primary : colors.border;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors.card, borderColor },
        isHighlighted && styles.highlighted,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText font="semibold" color={isSelected ? "textOnPrimary" : "text"} isCentered>
                {option.label}
              </AppText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderWidth: 1, borderRadius: RADIUS.input },
  highlighted: { margin: -1, borderWidth: 2 },
  target: { flex: 1, alignItems: "stretch", padding: SPACING.xs },
  segment: { flexGrow: 1, justifyContent: "center", borderRadius: RADIUS.input - SPACING.xs },
});
