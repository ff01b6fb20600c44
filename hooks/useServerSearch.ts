import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { delay } from "es-toolkit";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { type ServerSearch, searchServer } from "@/commands/searchServer";
import type { SearchResponse } from "@/domain/schemas/search";
import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import { useServices } from "@/hooks/useServices";
import { useSyncFailure } from "@/hooks/useSyncFailure";
import type { SyncResult } from "@/store/syncStore";

const DEBOUNCE_DELAY_MS = 200;
const SLOW_RESPONSE_THRESHOLD_MS = 3000;
const RETRY_INTERVAL_MS = 5000;

export type ServerSearchState = SyncResult | "idle" | "pending" | "slow";

interface ServerSearchProgress extends SearchResponse {
  state: ServerSearchState;
}

/** Returns true once `pendingQuery` has been the same non-null value for `SLOW_RESPONSE_THRESHOLD_MS`. */
function useIsSlow(pendingQuery: string | null): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (pendingQuery === null) {
      return;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [pendingQuery]);
  return isSlow;
}

/** Until the server responds to `query`, `results` are the previous query's, so that rows do not flicker. */
export function useServerSearch(query: string): ServerSearchProgress {
  const services = useServices();
  const isFocused = useIsFocused();
  const isOffline = useSyncFailure() === "offline";
  const hasTerms = parseSearchQuery(query).length > 0;
  const { data, isPlaceholderData } = useQuery<ServerSearch>({
    queryKey: ["serverSearch", query],
    // A new query aborts `signal`, which cancels the delay or the request.
    queryFn: ({ signal }) =>
      delay(DEBOUNCE_DELAY_MS, { signal }).then(() => searchServer(services, query, signal)),
    enabled: isFocused && hasTerms,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => state.data?.outcome !== "succeeded" && RETRY_INTERVAL_MS,
  });
  const response = isPlaceholderData ? undefined : data;
  const isSlow = useIsSlow(hasTerms && !response ? query : null);

  function getStateWithoutResponse(): ServerSearchState {
    if (isOffline) {
      return "offline";
    }
    if (!hasTerms) {
      return "idle";
    }
    // The previous query's failure stays on screen while the user types.
    if (data && data.outcome !== "succeeded") {
      return data.outcome;
    }
    return isSlow ? "slow" : "pending";
  }

  return {
    state: response?.outcome ?? getStateWithoutResponse(),
    results: data?.results ?? [],
    hasMore: response?.hasMore ?? false,
  };
}
