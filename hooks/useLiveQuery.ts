import { keepPreviousData, type QueryClient, type QueryKey, useQuery } from "@tanstack/react-query";
import type { DatabaseOperation } from "@/database/createLocalDatabase";
import { useServices } from "@/hooks/useServices";

const LIVE_QUERY_KEY = "localDatabase";

interface LiveQueryOptions {
  /** While false, the query keeps its last result. Pass `useIsFocused()` for a query that scans a voyage. */
  isEnabled?: boolean;
  /** Keeps the previous result on screen while the result for a new key loads. */
  keepsPreviousResult?: boolean;
}

/**
 * Runs `read` now and after each database write. Returns `undefined` until the first result.
 * Unchanged parts of the result keep their identity. `queryKey` must contain every input of `read`.
 */
export function useLiveQuery<Result>(
  queryKey: QueryKey,
  read: DatabaseOperation<Result>,
  { isEnabled = true, keepsPreviousResult = false }: LiveQueryOptions = {}
): Result | undefined {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: [LIVE_QUERY_KEY, ...queryKey],
    queryFn: () => database.read(read),
    enabled: isEnabled,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    staleTime: Number.POSITIVE_INFINITY,
    throwOnError: true,
  });
  return data;
}

export async function refetchLiveQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would reuse a first fetch that is in progress, whose result can predate the write.
  await queryClient.cancelQueries({ queryKey: [LIVE_QUERY_KEY] });
  await queryClient.invalidateQueries({ queryKey: [LIVE_QUERY_KEY] });
}
