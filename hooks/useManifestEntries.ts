import { isEqual } from "es-toolkit";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import {
  countManifestEntries,
  listManifestEntries,
  type ManifestCriteria,
  type ManifestEntry,
} from "@/database/queries/manifest";
import { isVoyageDownloaded } from "@/database/queries/voyages";
import type { Connection } from "@/database/schema";
import { useLiveQuery } from "@/hooks/useLiveQuery";

const PAGE_SIZE = 60;

interface ManifestResult {
  entries: ManifestEntry[];
  /** True if `entries` is empty although the voyage is completely downloaded. */
  hasNoMatch: boolean;
}

/** Reads the download state together with the entries, because a separate query could be newer than they are. */
async function readManifestResult(
  connection: Connection,
  criteria: ManifestCriteria,
  limit: number
): Promise<ManifestResult> {
  const entries = await listManifestEntries(connection, criteria, limit);
  const hasNoMatch = entries.length === 0 && (await isVoyageDownloaded(connection, criteria.voyageId));
  return { entries, hasNoMatch };
}

/** Reads the first page of entries. `loadNextPage` raises the limit until `criteria` changes. */
export function useManifestEntries(criteria: ManifestCriteria): {
  result: ManifestResult | undefined;
  loadNextPage: () => void;
} {
  const [query, setQuery] = useState({ criteria, limit: PAGE_SIZE });
  if (!isEqual(query.criteria, criteria)) {
    setQuery({ criteria, limit: PAGE_SIZE });
  }
  const result = useLiveQuery(
    ["manifestEntries", query],
    (connection) => readManifestResult(connection, query.criteria, query.limit),
    { isEnabled: useIsFocused(), keepsPreviousResult: true }
  );

  function loadNextPage(): void {
    if (result?.entries.length === query.limit) {
      setQuery({ criteria, limit: query.limit + PAGE_SIZE });
    }
  }

  return { result, loadNextPage };
}

export function useManifestEntryCount(criteria: ManifestCriteria): number | undefined {
  return useLiveQuery(
    ["manifestEntryCount", criteria],
    (connection) => countManifestEntries(connection, criteria),
    {
      isEnabled: useIsFocused(),
      keepsPreviousResult: true,
    }
  );
}
