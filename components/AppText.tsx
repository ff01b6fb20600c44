import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { FONT_FAMILIES, type FontName, TEXT_STYLES, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

/** Body text scales to 200%. Larger styles scale less, as the system's own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { counter: 1.3, largeTitle: 1.4, title: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the variant's font. */
  font?: FontName;
  isCentered?: boolean;
  /** Gives digits equal width, so that a changing count does not shift. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  font,
  isCentered,
  isTabular,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        font && { fontFamily: FONT_FAMILIES[font] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
