import type { Services } from "@/commands/createServices";

/** Resolves when the sync has finished. Its result is in the sync store. */
export function forceSync({ syncScheduler }: Services): Promise<void> {
  syncScheduler.requestFullSync();
  return syncScheduler.waitUntilIdle();
}

export function setOpenVoyage({ syncScheduler, syncStore }: Services, openVoyageId: string | null): void {
  syncStore.setState({ openVoyageId });
  if (openVoyageId !== null) {
    syncScheduler.requestSync();
  }
}
