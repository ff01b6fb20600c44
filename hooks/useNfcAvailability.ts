import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import type { NfcAvailability } from "@/adapters/interfaces/nfcReader";
import { useAdapters } from "@/hooks/useServices";

/**
 * Returns `undefined` until the first check ends, and `absent` if it fails. Checks again when NFC is switched,
 * and when the app returns to the foreground.
 */
export function useNfcAvailability(): NfcAvailability | undefined {
  const { appState, nfcReader } = useAdapters();
  const { data, isLoadingError, refetch } = useQuery({
    queryKey: ["nfcAvailability"],
    queryFn: () => nfcReader.getAvailability(),
  });

  useEffect(() => {
    // A change in the system settings waits for the return, so that no read starts in the background.
    function checkAvailability(): void {
      if (appState.isInForeground()) {
        refetch();
      }
    }
    const unsubscribeFromReader = nfcReader.subscribe(checkAvailability);
    const unsubscribeFromAppState = appState.subscribe(checkAvailability);
    return () => {
      unsubscribeFromReader();
      unsubscribeFromAppState();
    };
  }, [appState, nfcReader, refetch]);

  return isLoadingError ? "absent" : data;
}
