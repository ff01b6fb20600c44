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

  useEffect(() => nfcReader.subscribe(() => refetch()), [nfcReader, refetch]);
  useEffect(() => appState.subscribe((isInForeground) => isInForeground && refetch()), [appState, refetch]);

  return isLoadingError ? "absent" : data;
}
