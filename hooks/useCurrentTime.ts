import { useEffect, useState } from "react";
import { useAdapters } from "@/hooks/useServices";

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time, updated every minute and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const { appState, clock } = useAdapters();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

  useEffect(() => {
    const updateTime = (): void => setCurrentTime(clock.getCurrentTime());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, clock]);

  return currentTime;
}
