import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { TONES, type Tone } from "@/constants/colors";
import { RADIUS, SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  icon: IconName;
  /** Shown in bold, before `message` on the same line. */
  title: string;
  message?: string;
  /** Screen readers announce a red banner when it appears. */
  tone?: Tone;
  trailing?: ReactNode;
}

export function Banner({ icon, title, message, tone = "primary", trailing }: Props): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONES[tone];
  useAnnouncement(tone === "red" ? title : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={colors[content]} />
      <AppText variant="secondary" color={content} style={styles.text}>
        <AppText variant="secondary" font="bold" color={content}>
          {title}
        </AppText>
        {message ? ` ${message}` : null}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
});
