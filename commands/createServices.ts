import type { CoreAdapters } from "@/adapters/interfaces/adapters";
import { createLocalDatabase, type LocalDatabase } from "@/database/createLocalDatabase";
import { createManifestFilterStore, type ManifestFilterStore } from "@/store/manifestFilterStore";
import { createPreferenceStore, type PreferenceStore } from "@/store/preferenceStore";
import { createScanStore, type ScanStore } from "@/store/scanStore";
import { createSessionStore, type SessionStore } from "@/store/sessionStore";
import { createSyncStore, type SyncStore } from "@/store/syncStore";
import { type ApiClient, createApiClient } from "@/sync/createApiClient";
import { createSessionManager, type SessionManager } from "@/sync/createSessionManager";
import { createSyncEngine, type SyncEngine } from "@/sync/createSyncEngine";
import { createSyncScheduler, type SyncScheduler } from "@/sync/createSyncScheduler";

/** All state of one running app. Every command takes it as its first parameter. */
export interface Services {
  adapters: CoreAdapters;
  api: ApiClient;
  database: LocalDatabase;
  sessionManager: SessionManager;
  syncEngine: SyncEngine;
  syncScheduler: SyncScheduler;
  manifestFilterStore: ManifestFilterStore;
  preferenceStore: PreferenceStore;
  scanStore: ScanStore;
  sessionStore: SessionStore;
  syncStore: SyncStore;
}

/** Starts no timer and no request; `startBackgroundTasks` does. */
export function createServices(adapters: CoreAdapters): Services {
  const sessionStore = createSessionStore();
  const syncStore = createSyncStore();
  const database = createLocalDatabase(adapters);
  const sessionManager = createSessionManager(adapters, sessionStore);
  const api = createApiClient(adapters.http, sessionManager);
  const syncEngine = createSyncEngine({ adapters, api, database, sessionManager, syncStore });

  return {
    adapters,
    api,
    database,
    sessionManager,
    syncEngine,
    syncScheduler: createSyncScheduler(syncEngine, syncStore),
    manifestFilterStore: createManifestFilterStore(),
    preferenceStore: createPreferenceStore(adapters.secureStore),
    scanStore: createScanStore(),
    sessionStore,
    syncStore,
  };
}
