import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

type Appearance = "system" | "light" | "dark";
export type ScanMode = "qr" | "mrz";

interface Preferences {
  appearance: Appearance;
  scanMode: ScanMode;
}

export type PreferenceStore = StoreApi<Preferences>;

export function createPreferenceStore(storage: StateStorage): PreferenceStore {
  return createStore(
    persist((): Preferences => ({ appearance: "system", scanMode: "qr" }), {
      name: "preferences",
      storage: createJSONStorage(() => storage),
    })
  );
}
