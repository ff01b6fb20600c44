import { type NativeStackNavigationProp, useNavigation } from "expo-router";
import type { ParamListBase } from "expo-router/react-navigation";
import { createContext, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SPACING } from "@/constants/layout";

/** Keeps the label and the preceding field visible above a control. */
const SCROLL_MARGIN = 160;

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** A `ScreenScrollView` that opens at the field with `autoFocus`, whether or not that field takes text. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  // A text input that is focused while the screen slides in is measured at an intermediate position.
  useEffect(
    () => navigation.addListener("transitionEnd", () => scrollViewRef.current?.assureFocusedInputVisible()),
    [navigation]
  );

  function scrollToView(view: View): void {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN), animated: false })
      );
    }
  }

  return (
    <ScreenScrollView ref={scrollViewRef} disableScrollOnKeyboardHide>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
