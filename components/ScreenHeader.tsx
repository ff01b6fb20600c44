import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";

const EXIT_BUTTONS = {
  back: { label: "Back", icon: "chevron-back" },
  close: { label: "Close", icon: "close" },
} as const;

interface Props {
  title: string;
  /** A string gets the standard subtitle style. */
  subtitle?: ReactNode;
  /** `close` is for a task that slides up from the bottom. */
  exitKind?: keyof typeof EXIT_BUTTONS;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, exitKind = "back", trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton {...EXIT_BUTTONS[exitKind]} onPress={router.back} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {typeof subtitle === "string" ? (
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </View>
  );
}

interface TabHeaderProps extends Pick<Props, "title" | "trailing"> {
  /** A button that stays beside the title when `trailing` wraps below it. */
  action?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, trailing, action }: TabHeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.tabContent}>
        <View style={styles.tabTitle}>
          <AppText role="heading" variant="largeTitle">
            {title}
          </AppText>
        </View>
        {trailing}
      </View>
      {action}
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
    alignItems: "flex-start",
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: SPACING.xs + SPACING.xxs,
  },
  tabContent: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  tabTitle: { justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
});
