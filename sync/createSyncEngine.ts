import { Mutex } from "async-mutex";
import type { CoreAdapters } from "@/adapters/interfaces/adapters";
import type { LocalDatabase } from "@/database/createLocalDatabase";
import { saveLastSyncTime } from "@/database/deviceState";
import { listFeeds, listSubscribedVoyageIds } from "@/database/listFeeds";
import { addCalendarDays, toIsoDate } from "@/domain/dates";
import { userResponseSchema } from "@/domain/schemas/api";
import type { SyncResult, SyncStore } from "@/store/syncStore";
import type { ApiClient } from "@/sync/createApiClient";
import type { SessionManager } from "@/sync/createSessionManager";
import { NetworkError, SessionEndedError } from "@/sync/errors";
import { pullPage, pullVoyageList } from "@/sync/pullRecords";
import { pushChanges } from "@/sync/pushChanges";
import type { SyncContext } from "@/sync/types";

const AUTOMATIC_DOWNLOAD_DAY_COUNT = 3;

/** Both scopes push the whole queue. `all` also pulls the user, the voyage list and every subscribed voyage. */
export type SyncScope = "openVoyage" | "all";

export interface SyncEngine {
  /** Runs one sync after any that is in progress. Never rejects. */
  synchronize(scope: SyncScope): Promise<SyncResult | "cancelled">;
  /** Cancels the sync in progress, and starts none until `operation` has finished. */
  runWithoutSync(operation: () => Promise<void>): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

interface SyncEngineDependencies {
  adapters: Pick<CoreAdapters, "clock" | "crashReporter">;
  api: ApiClient;
  database: LocalDatabase;
  sessionManager: SessionManager;
  syncStore: SyncStore;
}

export function createSyncEngine({
  adapters,
  api,
  database,
  sessionManager,
  syncStore,
}: SyncEngineDependencies): SyncEngine {
  const { clock, crashReporter } = adapters;
  const mutex = new Mutex();
  let abortController = new AbortController();

  /** Pulls one page of each feed in rounds, pushing before each round, so that a long download delays no check-in. */
  async function synchronizeVoyages(context: SyncContext, voyageIds: string[]): Promise<void> {
    let remainingIds = voyageIds;
    do {
      await pushChanges(context);
      const { openVoyageId } = syncStore.getState();
      const roundIds = openVoyageId === null ? remainingIds : [openVoyageId, ...remainingIds];
      remainingIds = [];
      for (const feed of await database.read((connection) => listFeeds(connection, roundIds))) {
        const { hasMore } = await pullPage(context, feed);
        if (hasMore) {
          remainingIds.push(feed.voyageId);
        }
      }
    } while (remainingIds.length > 0);
  }

  async function synchronizeAll(context: SyncContext): Promise<void> {
    await pushChanges(context);
    await pullVoyageList(context);
    await sessionManager.updateSession(
      await api.sendRequest({ url: "/auth/user", signal: context.signal }, userResponseSchema)
    );
    // The API has responded, so the app must not appear offline during the download that follows.
    if (syncStore.getState().lastResult === "offline") {
      syncStore.setState({ lastResult: null });
    }

    const today = toIsoDate(clock.getCurrentTime());
    const period = { startDate: today, endDate: addCalendarDays(today, AUTOMATIC_DOWNLOAD_DAY_COUNT) };
    await synchronizeVoyages(
      context,
      await database.read((connection) => listSubscribedVoyageIds(connection, period))
    );
    await database.write((connection) => saveLastSyncTime(connection, clock.getCurrentTime().toISOString()));
  }

  async function runSync(scope: SyncScope, signal: AbortSignal): Promise<SyncResult | "cancelled"> {
    const context = { api, database, signal };
    try {
      await (scope === "all" ? synchronizeAll(context) : synchronizeVoyages(context, []));
      syncStore.setState({ lastResult: "succeeded", lastSyncAt: clock.getCurrentTime().toISOString() });
      return "succeeded";
    } catch (error) {
      if (signal.aborted || error instanceof SessionEndedError) {
        return "cancelled";
      }
      const lastResult = error instanceof NetworkError ? "offline" : "failed";
      if (lastResult === "failed") {
        crashReporter.reportError(error, "sync");
      }
      syncStore.setState({ lastResult });
      return lastResult;
    }
  }

  function synchronize(scope: SyncScope): Promise<SyncResult | "cancelled"> {
    const { signal } = abortController;
    return mutex.runExclusive(() => (signal.aborted ? "cancelled" : runSync(scope, signal)));
  }

  async function runWithoutSync(operation: () => Promise<void>): Promise<void> {
    abortController.abort();
    try {
      await mutex.runExclusive(operation);
    } finally {
      abortController = new AbortController();
    }
  }

  return { synchronize, runWithoutSync, waitUntilIdle: () => mutex.waitForUnlock() };
}
