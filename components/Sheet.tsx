import { type ReactNode, useEffect, useRef } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FIXED_COLORS } from "@/constants/colors";
import { CONTENT_COLUMN, RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

/** Reanimated skips the animation when Reduce Motion is on. */
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const CLOSE_DRAG_DISTANCE = 80;

interface Props {
  /** Called for a tap outside the sheet, a downward drag and Android's back action. */
  onClose: () => void;
  /** A text field must come last, because the end of the content stays in view above the keyboard. */
  children: ReactNode;
  /** The buttons below the scrolling content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. iOS cannot present a modal while another is being
 * dismissed, so a sheet that leads to another keeps one `Sheet` mounted and replaces its children.
 */
export function Sheet({ onClose, children, footer }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // The sheet returns in any case, because onClose can ask for a confirmation and leave it open.
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE) {
        onClose();
      }
    });

  // iOS does not scroll to a focused multiline field when the keyboard shrinks its scroll view.
  function scrollToTextField(): void {
    if (KeyboardController.isVisible()) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.layout}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={() => onClose()}
            style={[styles.backdrop, { minHeight: insets.top + SPACING.xxl }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { backgroundColor: colors.sheet, paddingBottom: insets.bottom + SPACING.md },
              slideStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.handleArea}>
                <View style={[styles.handle, { backgroundColor: colors.border }]} />
              </View>
            </GestureDetector>
            <ScrollView
              ref={scrollViewRef}
              onLayout={scrollToTextField}
              onContentSizeChange={scrollToTextField}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: FIXED_COLORS.scrim },
  layout: { flex: 1, overflow: "hidden" },
  backdrop: { flexGrow: 1 },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handleArea: { alignItems: "center", paddingVertical: SPACING.md },
  handle: { width: 40, height: 5, borderRadius: RADIUS.pill },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: { paddingTop: SPACING.md },
});
