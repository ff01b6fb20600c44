import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useAdapters } from "@/hooks/useServices";

/** Returns a function that asks whether typed text may be lost. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { dialogs } = useAdapters();
  return () =>
    dialogs.requestConfirmation({
      title: "Discard your changes?",
      message: "What you entered has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}

/** Asks before any navigation removes the screen. Call `allowExit` after saving and before navigating. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowExit: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isExitAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowExit: () => {
      isExitAllowedRef.current = true;
    },
  };
}
