import { AppState } from "react-native";
import type { AppStateMonitor } from "@/adapters/interfaces/system";

// "inactive" counts as the foreground: iOS reports it while the NFC sheet or a permission prompt is open.
export const appState: AppStateMonitor = {
  isInForeground: () => AppState.currentState !== "background",
  subscribe(onChange) {
    const subscription = AppState.addEventListener("change", (state) => onChange(state !== "background"));
    return () => subscription.remove();
  },
};
