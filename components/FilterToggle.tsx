import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { PressableArea } from "@/components/PressableArea";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  /** Defaults to `label`. */
  accessibleLabel?: string;
}

export function FilterToggle({
  label,
  isSelected,
  onPress,
  leading,
  accessibleLabel = label,
}: Props): ReactNode {
  const { colors } = useTheme();
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <PressableArea role="checkbox" label={accessibleLabel} aria-checked={isSelected} onPress={onPress}>
      <View style={[styles.surface, surfaceStyle]}>
        {leading}
        <AppText
          variant="secondary"
          font="bold"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color={isSelected ? "textOnPrimary" : "text"}
        >
          {label}
        </AppText>
      </View>
    </PressableArea>
  );
}

/** Scrolls its toggles horizontally, from one screen edge to the other. */
export function FilterToggleRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm - SPACING.xxs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
