import type { SyncStore } from "@/store/syncStore";
import { calculateRetryDelayMs } from "@/sync/calculateRetryDelayMs";
import type { SyncEngine, SyncScope } from "@/sync/createSyncEngine";

export const OPEN_VOYAGE_INTERVAL_MS = 2000;
const FULL_SYNC_INTERVAL_MS = 30_000;

/** Decides when the sync engine runs. While it is stopped, requests have no effect. */
export interface SyncScheduler {
  /** Starts with a full sync. Has no effect if the scheduler is already started. */
  start(): void;
  stop(): void;
  /** Syncs now, or directly after the sync in progress. */
  requestSync(): void;
  /** Syncs everything now and resets the retry delay. It cancels a sync in progress, whose connection may be dead. */
  requestFullSync(): void;
  /** Resolves when the sync in progress, and any that was requested during it, has finished. */
  waitUntilIdle(): Promise<void>;
}

export function createSyncScheduler(
  syncEngine: Pick<SyncEngine, "synchronize" | "cancelSync">,
  syncStore: SyncStore
): SyncScheduler {
  let nextSyncTimer: ReturnType<typeof setTimeout> | undefined;
  let fullSyncTimer: ReturnType<typeof setInterval> | undefined;
  let isStarted = false;
  let activeSyncs: Promise<void> | null = null;
  let isSyncRequested = false;
  let isFullSyncDue = true;
  let failureCount = 0;

  function getNextScope(): SyncScope {
    return isFullSyncDue || failureCount > 0 || syncStore.getState().openVoyageId === null
      ? "all"
      : "openVoyage";
  }

  function getNextDelayMs(): number {
    if (failureCount > 0) {
      return calculateRetryDelayMs(failureCount);
    }
    return syncStore.getState().openVoyageId === null ? FULL_SYNC_INTERVAL_MS : OPEN_VOYAGE_INTERVAL_MS;
  }

  async function runSync(): Promise<void> {
    const scope = getNextScope();
    const isScheduled = !isSyncRequested;
    isFullSyncDue = false;
    isSyncRequested = false;

    const result = await syncEngine.synchronize(scope);
    if (result === "succeeded") {
      failureCount = 0;
    } else if (isScheduled || failureCount === 0) {
      // A requested sync does not increase the delay, so writes while offline do not raise it to the maximum.
      failureCount += 1;
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    clearTimeout(nextSyncTimer);
    do {
      await runSync();
    } while (isStarted && isSyncRequested);
    activeSyncs = null;
    if (isStarted) {
      nextSyncTimer = setTimeout(startSyncUnlessActive, getNextDelayMs());
    }
  }

  function startSyncUnlessActive(): void {
    activeSyncs ??= runRequestedSyncs();
  }

  function requestSync(): void {
    isSyncRequested = true;
    if (isStarted) {
      startSyncUnlessActive();
    }
  }

  function requestFullSync(): void {
    if (isStarted) {
      failureCount = 0;
      isFullSyncDue = true;
      syncEngine.cancelSync();
      requestSync();
    }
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

  return { start, stop, requestSync, requestFullSync, waitUntilIdle: () => activeSyncs ?? Promise.resolve() };
}
