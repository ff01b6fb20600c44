import { type RefObject, useContext, useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard, type View } from "react-native";
import { ScrollToViewContext } from "@/components/form/FormScrollView";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface AutoFocus {
  viewRef: RefObject<View | null>;
  isFocused: boolean;
}

/** Implements `autoFocus` for a control without a text input. Focus ends when a text input opens the keyboard. */
export function useAutoFocus(autoFocus: boolean, label: string): AutoFocus {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(autoFocus);
  useAnnouncement(isFocused ? label : null);

  const revealView = useEffectEvent((view: View) => scrollToView?.(view));

  useEffect(() => {
    if (!(isFocused && viewRef.current)) {
      return;
    }
    revealView(viewRef.current);
    const subscription = Keyboard.addListener("keyboardDidShow", () => setIsFocused(false));
    return () => subscription.remove();
  }, [isFocused]);

  return { viewRef, isFocused };
}
