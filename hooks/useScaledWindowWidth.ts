import { useWindowDimensions } from "react-native";

/** Returns the window width divided by the font scale, so that large text counts as a narrow window. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
