import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableArea } from "@/components/PressableArea";
import { FIXED_COLORS } from "@/constants/colors";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import type { ScanMode } from "@/store/preferenceStore";

const MODE_OPTIONS = [
  { value: "qr", label: "Booking QR", icon: "qr-code" },
  { value: "mrz", label: "Passport", icon: "id-card" },
] as const;

interface ModeToggleProps {
  mode: ScanMode;
  onModeChange: (mode: ScanMode) => void;
}

interface Props extends ModeToggleProps {
  isModeFixed: boolean;
  onTypePress: () => void;
}

function ModeToggle({ mode, onModeChange }: ModeToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label="What to scan"
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {MODE_OPTIONS.map(({ value, label, icon }) => {
        const isSelected = value === mode;
        const contentColor = isSelected ? "background" : "text";
        return (
          <PressableArea
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onModeChange(value)}
            style={[styles.button, isSelected && { backgroundColor: colors.text }]}
          >
            <Icon name={icon} color={colors[contentColor]} />
            <AppText font="bold" color={contentColor} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {label}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

export function ScanControls({ isModeFixed, onTypePress, ...toggleProps }: Props): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { paddingBottom: bottom + SPACING.md }]}>
      {isModeFixed ? null : <ModeToggle {...toggleProps} />}
      <PressableArea label="Type it instead" onPress={onTypePress} style={styles.button}>
        <Icon name="keypad-outline" color={colors.text} />
        <AppText font="bold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Type it instead
        </AppText>
      </PressableArea>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: FIXED_COLORS.scrim,
  },
  track: { flexDirection: "row", flexWrap: "wrap", padding: SPACING.xs, borderRadius: RADIUS.sheet },
  button: {
    flexDirection: "row",
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.hero,
  },
});
