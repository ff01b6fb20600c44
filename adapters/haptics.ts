import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import type { HapticFeedback, Haptics } from "@/adapters/interfaces/controls";

const HAPTIC_EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    HAPTIC_EFFECTS[feedback]();
  },
};
