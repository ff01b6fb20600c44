import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/constants/layout";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Gives smaller content a 48 dp touch area, and dims it while it is pressed. */
export function PressableArea({ label, onPress, style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: PRESSED_OPACITY },
});
