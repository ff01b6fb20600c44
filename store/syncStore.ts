import { createStore, type StoreApi } from "zustand/vanilla";

/** `offline` means that the API did not respond; `failed` is any other error. */
export type SyncResult = "succeeded" | "offline" | "failed";

export interface SyncState {
  /** `null` until the first sync since the app started has finished. */
  lastResult: SyncResult | null;
  lastSyncAt: string | null;
  /** The voyage on screen. It is downloaded if necessary, and polled more often than the others. */
  openVoyageId: string | null;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({ lastResult: null, lastSyncAt: null, openVoyageId: null }));
}
