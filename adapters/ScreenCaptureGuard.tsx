import { usePreventScreenCapture } from "expo-screen-capture";
import { useId } from "react";

export function ScreenCaptureGuard(): null {
  usePreventScreenCapture(useId());
  return null;
}
