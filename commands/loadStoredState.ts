import type { Services } from "@/commands/createServices";
import { getDeviceState } from "@/database/deviceState";
import { SESSION_ITEM } from "@/sync/createSessionManager";

/** Opens the database and restores the session, without any request. If it rejects, no stored record is lost. */
export async function loadStoredState({
  adapters,
  database,
  sessionManager,
  syncStore,
}: Services): Promise<void> {
  try {
    adapters.temporaryFiles.deleteAll();
  } catch (error) {
    // A file that cannot be deleted must not make the queue unreachable.
    adapters.crashReporter.reportError(error, "startup");
  }
  if (!adapters.databaseFile.exists()) {
    // The iOS keychain survives a reinstall, which must not restore the previous user's session.
    await adapters.secureStore.removeItem(SESSION_ITEM);
  }
  const { lastSyncAt } = await database.read(getDeviceState);
  syncStore.setState({ lastSyncAt });
  await sessionManager.restoreSession();
}
