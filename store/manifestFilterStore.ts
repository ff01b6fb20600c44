import { createStore, type StoreApi } from "zustand/vanilla";
import type { ManifestFilter } from "@/domain/manifestFilter";

/** Maps a voyage id to the filter of its manifest. */
export type ManifestFilterStore = StoreApi<Record<string, ManifestFilter>>;

export function createManifestFilterStore(): ManifestFilterStore {
  return createStore(() => ({}));
}
