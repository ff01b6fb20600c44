import type { Services } from "@/commands/createServices";

const OFFLINE_ACCESS_CHECK_INTERVAL_MS = 60_000;

/** Runs sync while a user is signed in and the app is in the foreground. Returns a function that stops it. */
export function startBackgroundTasks({
  adapters,
  sessionManager,
  sessionStore,
  scanStore,
  syncScheduler,
}: Services): () => void {
  const { appState, crashReporter, network } = adapters;

  function updateScheduler(): void {
    if (sessionStore.getState().session && appState.isInForeground()) {
      syncScheduler.start();
    } else {
      syncScheduler.stop();
    }
  }

  function checkOfflineAccess(): void {
    sessionManager
      .checkOfflineAccess()
      .catch((error: unknown) => crashReporter.reportError(error, "command"));
  }

  function clearScanAfterSession(): void {
    if (!sessionStore.getState().session) {
      scanStore.setState({ scannedPassport: null });
    }
  }

  const offlineAccessTimer = setInterval(checkOfflineAccess, OFFLINE_ACCESS_CHECK_INTERVAL_MS);
  const subscriptions = [
    sessionStore.subscribe(updateScheduler),
    sessionStore.subscribe(clearScanAfterSession),
    appState.subscribe(updateScheduler),
    appState.subscribe(checkOfflineAccess),
    network.subscribe(syncScheduler.requestFullSync),
  ];
  updateScheduler();

  return () => {
    clearInterval(offlineAccessTimer);
    for (const unsubscribe of subscriptions) {
      unsubscribe();
    }
    syncScheduler.stop();
  };
}
