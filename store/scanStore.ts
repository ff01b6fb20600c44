import { createStore, type StoreApi } from "zustand/vanilla";
import type { AccessKey, MrzFields } from "@/domain/mrz/types";

export interface ScannedPassport {
  fields: MrzFields;
  accessKey: AccessKey;
  /** The passenger that the passport was compared with, or `null` while it is unmatched. */
  passengerId: string | null;
}

/** Holds the last MRZ in memory, so that passport data passes between screens without entering a URL. */
export type ScanStore = StoreApi<{ scannedPassport: ScannedPassport | null }>;

export function createScanStore(): ScanStore {
  return createStore(() => ({ scannedPassport: null }));
}
