import type { SyncStore } from "@/store/syncStore";
import { calculateRetryDelayMs } from "@/sync/calculateRetryDelayMs";
import type { SyncEngine, SyncScope } from "@/sync/createSyncEngine";

export const OPEN_VOYAGE_INTERVAL_MS = 2000;
export const FULL_SYNC_INTERVAL_MS = 30_000;

/** Decides when the sync engine runs. While it is stopped, requests have no effect. */
export interface SyncScheduler {
  /** Starts with a full sync. Has no effect if the scheduler is already started. */
  start(): void;
  stop(): void;
  /** Syncs now, or directly after the sync in progress. */
  requestSync(): void;
  /** Like `requestSync`, but syncs everything and resets the retry delay. */
  requestFullSync(): void;
}

export function createSyncScheduler(
  syncEngine: Pick<SyncEngine, "synchronize">,
  syncStore: SyncStore
): SyncScheduler {
  let nextSyncTimer: ReturnType<typeof setTimeout> | undefined;
  let fullSyncTimer: ReturnType<typeof setInterval> | undefined;
  let isStarted = false;
  let isSyncing = false;
  let isSyncRequested = false;
  let isFullSyncDue = true;
  let failureCount = 0;

  function getNextScope(): SyncScope {
    return isFullSyncDue || failureCount > 0 || syncStore.getState().openVoyageId === null
      ? "all"
      : "openVoyage";
  }

  function getNextDelayMs(): number {
    if (isSyncRequested) {
      return 0;
    }
    if (failureCount > 0) {
      return calculateRetryDelayMs(failureCount);
    }
    return syncStore.getState().openVoyageId === null ? FULL_SYNC_INTERVAL_MS : OPEN_VOYAGE_INTERVAL_MS;
  }

  async function runSync(): Promise<void> {
    clearTimeout(nextSyncTimer);
    const scope = getNextScope();
    isFullSyncDue = false;
    isSyncRequested = false;

    isSyncing = true;
    const result = await syncEngine.synchronize(scope);
    isSyncing = false;

    failureCount = result === "succeeded" ? 0 : failureCount + 1;
    if (isStarted) {
      nextSyncTimer = setTimeout(runSync, getNextDelayMs());
    }
  }

  function requestSync(): void {
    isSyncRequested = true;
    if (isStarted && !isSyncing) {
      runSync();
    }
  }

  function requestFullSync(): void {
    failureCount = 0;
    isFullSyncDue = true;
    requestSync();
  }

  function start(): void {
    if (isStarted) {
      return;
    }
    isStarted = true;
    fullSyncTimer = setInterval(() => {
      isFullSyncDue = true;
    }, FULL_SYNC_INTERVAL_MS);
    requestFullSync();
  }

  function stop(): void {
    isStarted = false;
    clearTimeout(nextSyncTimer);
    clearInterval(fullSyncTimer);
  }

  return { start, stop, requestSync, requestFullSync };
}
