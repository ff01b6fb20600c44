import { Mutex } from "async-mutex";
import type { CoreAdapters } from "@/adapters/interfaces/adapters";
import type { LocalDatabase } from "@/database/createLocalDatabase";
import { saveLastSyncTime } from "@/database/deviceState";
import { listSubscribedVoyageIds } from "@/database/listFeeds";
import { addCalendarDays, toIsoDate } from "@/domain/dates";
import { userResponseSchema } from "@/domain/schemas/api";
import type { SyncResult, SyncStore } from "@/store/syncStore";
import type { ApiClient } from "@/sync/createApiClient";
import type { SessionManager } from "@/sync/createSessionManager";
import { NetworkError, SessionEndedError } from "@/sync/errors";
import { pullVoyageList } from "@/sync/pullRecords";
import { SyncRun } from "@/sync/SyncRun";
import type { SyncContext } from "@/sync/types";

const AUTOMATIC_DOWNLOAD_DAY_COUNT = 3;
/** Short, because a push waits for the poll in progress. The full sync after a timeout allows more time. */
const POLL_TIMEOUT_MS = 10_000;

/** Both scopes push the whole queue. `all` also pulls the user, the voyage list and every subscribed voyage. */
export type SyncScope = "openVoyage" | "all";

export interface SyncEngine {
  /** Runs one sync after any that is in progress. Never rejects. */
  synchronize(scope: SyncScope): Promise<SyncResult | "cancelled">;
  /** Cancels the sync in progress and any that waits for it. */
  cancelSync(): void;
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

  async function pullAll(context: SyncContext, run: SyncRun): Promise<void> {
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
    await run.pullFeeds(await database.read((connection) => listSubscribedVoyageIds(connection, period)));
  }

  async function runSteps(scope: SyncScope, context: SyncContext, run: SyncRun): Promise<void> {
    // Throws after a sign-out, before a read could create a new database.
    sessionManager.getSession();
    await run.pushQueue();
    await (scope === "all" ? pullAll(context, run) : run.pullFeeds([], POLL_TIMEOUT_MS));
    if (run.errors.length > 0) {
      return;
    }
    const lastSyncAt = clock.getCurrentTime().toISOString();
    if (scope === "all") {
      await database.write((connection) => saveLastSyncTime(connection, lastSyncAt));
    }
    // A poll of a voyage that exists only on this device sends no request, so it proves no connection.
    if (scope === "all" || run.hasPulledPage) {
      syncStore.setState({ lastResult: "succeeded", lastSyncAt });
    }
  }

  function recordFailure(
    lastResult: SyncResult,
    errors: unknown[],
    signal: AbortSignal
  ): SyncResult | "cancelled" {
    if (signal.aborted || errors.some((error) => error instanceof SessionEndedError)) {
      return "cancelled";
    }
    for (const error of errors.filter((each) => !(each instanceof NetworkError))) {
      crashReporter.reportError(error, "sync");
    }
    syncStore.setState({ lastResult });
    return lastResult;
  }

  async function runSync(scope: SyncScope, signal: AbortSignal): Promise<SyncResult | "cancelled"> {
    const context = { api, database, signal };
    const run = new SyncRun(context, () => syncStore.getState().openVoyageId);
    try {
      await runSteps(scope, context, run);
    } catch (error) {
      return recordFailure(
        error instanceof NetworkError ? "offline" : "failed",
        [...run.errors, error],
        signal
      );
    }
    return run.errors.length > 0 ? recordFailure("failed", run.errors, signal) : "succeeded";
  }

  function synchronize(scope: SyncScope): Promise<SyncResult | "cancelled"> {
    const { signal } = abortController;
    return mutex.runExclusive(() => (signal.aborted ? "cancelled" : runSync(scope, signal)));
  }

  function cancelSync(): void {
    abortController.abort();
    abortController = new AbortController();
  }

  function runWithoutSync(operation: () => Promise<void>): Promise<void> {
    cancelSync();
    return mutex.runExclusive(operation);
  }

  return { synchronize, cancelSync, runWithoutSync, waitUntilIdle: () => mutex.waitForUnlock() };
}
