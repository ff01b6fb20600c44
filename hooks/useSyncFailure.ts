import { useStore } from "zustand";
import { useServices } from "@/hooks/useServices";
import type { SyncResult } from "@/store/syncStore";

export type SyncFailure = Exclude<SyncResult, "succeeded">;

/** Returns how the last sync failed, or `null` if it succeeded or none has finished. */
export function useSyncFailure(): SyncFailure | null {
  return useStore(useServices().syncStore, ({ lastResult }) =>
    lastResult === "succeeded" ? null : lastResult
  );
}
