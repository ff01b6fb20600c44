import type { ReactNode } from "react";
import {
  type AccessibilityProps,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { AppText } from "@/components/AppText";
import type { ColorName } from "@/constants/colors";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props extends AccessibilityProps {
  /** A string gets the standard title style. */
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  style,
  ...accessibilityProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {typeof title === "string" ? (
          <AppText font="semibold" color={titleColor}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, style, pressed && { backgroundColor: colors.inset }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  text: { flex: 1 },
});
