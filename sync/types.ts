import type { LocalDatabase } from "@/database/createLocalDatabase";
import type { ApiClient } from "@/sync/createApiClient";

export interface SyncContext {
  api: ApiClient;
  database: LocalDatabase;
  signal: AbortSignal;
}
