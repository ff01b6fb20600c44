import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BUTTON_HEIGHT, SCREEN_MARGIN, SPACING } from "@/constants/layout";

const FOOTER_HEIGHT = BUTTON_HEIGHT + 2 * SPACING.md;
/** Leaves room for the screen's footer and for the focused field's error text. */
const KEYBOARD_CLEARANCE = FOOTER_HEIGHT + 2 * SPACING.xxl;

/** The scrolling body of a `Screen`. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
