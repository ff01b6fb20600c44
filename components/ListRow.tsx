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
import { useScaledWindowWidth } from "@/hooks/useScaledWindowWidth";
import { useTheme } from "@/hooks/useTheme";

/** In a narrower window, an `accessory` beside the text would break its words. */
const MIN_INLINE_ACCESSORY_WIDTH = 300;

interface Props extends AccessibilityProps {
  /** A string gets the standard title style. */
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** A pill or a value after the text. It moves below the text at large text sizes. */
  accessory?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  accessory,
  trailing,
  onPress,
  style,
  ...accessibilityProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const isAccessoryInline = useScaledWindowWidth() >= MIN_INLINE_ACCESSORY_WIDTH;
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
        {accessory && !isAccessoryInline ? <View style={styles.stackedAccessory}>{accessory}</View> : null}
      </View>
      {isAccessoryInline ? accessory : null}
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
  stackedAccessory: { alignItems: "flex-start", paddingTop: SPACING.xs },
});
