import type { Feed } from "@/database/listFeeds";
import { savePassengerPage, saveVoyageList } from "@/database/savePulledRecords";
import { passengerPageSchema, voyageListResponseSchema } from "@/domain/schemas/api";
import type { SyncContext } from "@/sync/types";

/** A full page with signatures is about 1 MB after compression. */
const PAGE_TIMEOUT_MS = 90_000;

export async function pullVoyageList({ api, database, signal }: SyncContext): Promise<void> {
  const { voyages } = await api.sendRequest({ url: "/voyages", signal }, voyageListResponseSchema);
  await database.write((connection) => saveVoyageList(connection, voyages));
}

/** Pulls the next page of `feed`. A page without news writes nothing, so it causes no render. */
export async function pullPage(
  { api, database, signal }: SyncContext,
  feed: Feed
): Promise<{ hasMore: boolean }> {
  const page = await api.sendRequest(
    {
      url: `/voyages/${feed.voyageId}/passengers`,
      params: { since: feed.cursor },
      timeout: PAGE_TIMEOUT_MS,
      signal,
    },
    passengerPageSchema
  );
  const isUpToDate =
    feed.isDownloaded && page.passengers.length === 0 && page.voyage.version <= feed.voyageVersion;
  if (!isUpToDate) {
    await database.write((connection) => savePassengerPage(connection, page));
  }
  return { hasMore: page.hasMore };
}
