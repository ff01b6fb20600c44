import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { TONES, type Tone } from "@/constants/colors";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

/** A pill shares a row with the main text, which needs the width at large text sizes. */
const MAX_FONT_SCALE = 1.3;

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = "primary", icon }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[container] }]}>
      {icon ? <Icon name={icon} size={ICON_SIZE.sm} color={colors[content]} /> : null}
      <AppText
        variant="caption"
        font="bold"
        color={content}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
