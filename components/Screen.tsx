import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  header?: ReactNode;
  /** The buttons at the bottom. They stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ header, footer, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const backgroundColor = colors.background;

  return (
    <View
      style={[styles.screen, { backgroundColor, paddingTop: top, paddingRight: right, paddingLeft: left }]}
    >
      <View style={styles.column}>
        {header}
        {children}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={[styles.footer, { backgroundColor, borderColor: colors.border, paddingBottom: bottom }]}
          >
            <View style={styles.footerColumn}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { ...CONTENT_COLUMN, flex: 1 },
  footer: { borderTopWidth: 1 },
  footerColumn: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
});
