import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { forceSync } from "@/commands/syncCommands";
import { type MergedSearch, searchPassengers } from "@/database/queries/search";
import { toIsoDate } from "@/domain/dates";
import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { type ServerSearchState, useServerSearch } from "@/hooks/useServerSearch";
import { useServices } from "@/hooks/useServices";

export interface PassengerSearch extends MergedSearch {
  terms: string[][];
  serverState: ServerSearchState;
}

/**
 * Returns the device's results at once, and the merged results when the server has responded. `terms` and
 * `serverState` pass through the live query, so that they always describe the results beside them.
 */
export function usePassengerSearch(query: string): PassengerSearch | undefined {
  const services = useServices();
  const today = toIsoDate(useCurrentTime());
  const server = useServerSearch(query);
  const search = useLiveQuery(
    ["passengerSearch", query, today, server],
    async (connection) => {
      const merged = await searchPassengers(connection, { query, today, serverResults: server.results });
      const hasMore = merged.hasMore || server.hasMore;
      return { ...merged, hasMore, terms: parseSearchQuery(query), serverState: server.state };
    },
    { isEnabled: useIsFocused(), keepsPreviousResult: true }
  );

  // A result opens only if its voyage is in the device's list, which a full sync updates.
  const hasUnknownVoyage = search?.hasUnknownVoyage ?? false;
  useEffect(() => {
    if (hasUnknownVoyage) {
      forceSync(services);
    }
  }, [services, hasUnknownVoyage]);

  return search;
}
