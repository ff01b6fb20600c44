import { clamp } from "es-toolkit";
import { useWindowDimensions } from "react-native";

const MIN_SIZE = 128;
const MAX_SIZE = 264;
/** The window height that the header, the footer and the content below the illustration need. */
const OTHER_CONTENT_HEIGHT = 560;

export function useIllustrationSize(): number {
  return clamp(useWindowDimensions().height - OTHER_CONTENT_HEIGHT, MIN_SIZE, MAX_SIZE);
}
