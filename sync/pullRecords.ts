import { listQueuedChanges, requeueChange } from "@/database/changeQueue";
import type { Feed } from "@/database/listFeeds";
import { savePassengerPage, saveVoyageList } from "@/database/savePulledRecords";
import { type PassengerPage, passengerPageSchema, voyageListResponseSchema } from "@/domain/schemas/api";
import { ApiError } from "@/sync/errors";
import type { SyncContext } from "@/sync/types";

/** A full page with signatures is about 1 MB after compression. */
const PAGE_TIMEOUT_MS = 90_000;

export async function pullVoyageList({ api, database, signal }: SyncContext): Promise<void> {
  const { voyages } = await api.sendRequest({ url: "/voyages", signal }, voyageListResponseSchema);
  await database.write((connection) => saveVoyageList(connection, voyages));
}

/** Resolves to `null` if the server does not have the voyage. */
async function requestPage(
  { api, signal }: SyncContext,
  feed: Feed,
  timeoutMs: number
): Promise<PassengerPage | null> {
  try {
    return await api.sendRequest(
      {
        url: `/voyages/${feed.voyageId}/passengers`,
        params: { since: feed.cursor },
        timeout: timeoutMs,
        signal,
      },
      passengerPageSchema
    );
  } catch (error) {
    if (error instanceof ApiError && error.code === "voyageNotFound") {
      return null;
    }
    throw error;
  }
}

/** An accepted change that the complete feed lacks was lost on the server, as in a database failover. */
async function requeueUnacknowledgedChanges({ database }: SyncContext, voyageId: string): Promise<void> {
  const lostChanges = await database.read((connection) =>
    listQueuedChanges(connection, { voyageId, state: "accepted" })
  );
  for (const { change } of lostChanges) {
    await database.write((connection) => requeueChange(connection, change));
  }
}

function hasUpdates(page: PassengerPage, feed: Feed): boolean {
  return !feed.isDownloaded || page.passengers.length > 0 || page.voyage.version > feed.voyageVersion;
}

/** A page without updates writes nothing, so it causes no render. */
async function savePage({ database }: SyncContext, feed: Feed, page: PassengerPage | null): Promise<void> {
  if (page && hasUpdates(page, feed)) {
    await database.write((connection) => savePassengerPage(connection, page));
  }
}

/**
 * Pulls the next page of `feed`, and further pages while `canContinue` resolves to true.
 * Each further page is requested while the previous one is saved.
 */
export async function pullPages(
  context: SyncContext,
  feed: Feed,
  canContinue: () => Promise<boolean>,
  timeoutMs = PAGE_TIMEOUT_MS
): Promise<{ hasMore: boolean }> {
  let page = await requestPage(context, feed, timeoutMs);
  while (page?.hasMore && (await canContinue())) {
    const request = requestPage(context, { ...feed, cursor: page.nextCursor }, timeoutMs);
    const write = savePage(context, feed, page);
    // Neither may outlast the sync when the other fails.
    await Promise.allSettled([request, write]);
    await write;
    page = await request;
  }
  await savePage(context, feed, page);
  const hasMore = page?.hasMore ?? false;
  if (!hasMore) {
    await requeueUnacknowledgedChanges(context, feed.voyageId);
  }
  return { hasMore };
}
