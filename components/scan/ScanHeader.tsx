import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableArea } from "@/components/PressableArea";
import { FIXED_COLORS } from "@/constants/colors";
import { ICON_SIZE, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  title: string;
  hasTorch: boolean;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
}

export function ScanHeader({ title, hasTorch, isTorchOn, onTorchChange }: Props): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
      <PressableArea
        label="Close"
        onPress={router.back}
        style={[styles.button, { backgroundColor: colors.border }]}
      >
        <Icon name="close" size={ICON_SIZE.xl} color={colors.text} />
      </PressableArea>
      <AppText
        role="heading"
        variant="headline"
        isCentered
        numberOfLines={2}
        style={styles.title}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </AppText>
      {hasTorch ? (
        <PressableArea
          role="switch"
          label="Torch"
          aria-checked={isTorchOn}
          onPress={() => onTorchChange(!isTorchOn)}
          style={[styles.button, { backgroundColor: isTorchOn ? colors.text : colors.border }]}
        >
          <Icon name="flashlight" size={ICON_SIZE.lg} color={isTorchOn ? colors.background : colors.text} />
        </PressableArea>
      ) : (
        <View style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
    backgroundColor: FIXED_COLORS.scrim,
  },
  title: { flex: 1 },
  button: { width: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
});
