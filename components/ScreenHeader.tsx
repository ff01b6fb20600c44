import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";

const EXIT_BUTTONS = {
  back: { label: "Back", icon: "chevron-back" },
  close: { label: "Close", icon: "close" },
} as const;

interface Props {
  title: string;
  subtitle?: string;
  /** `close` is for a task that slides up from the bottom. */
  exitKind?: keyof typeof EXIT_BUTTONS;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, exitKind = "back", trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton {...EXIT_BUTTONS[exitKind]} onPress={router.back} />
      <View style={styles.text}>
        <AppText role="heading" variant="headline" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, trailing }: Pick<Props, "title" | "trailing">): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      <View style={styles.tabActions}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1, paddingRight: SPACING.xs },
  tabHeader: {
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "space-between",
    paddingLeft: SCREEN_MARGIN,
  },
  tabActions: { flexDirection: "row", alignItems: "center" },
});
