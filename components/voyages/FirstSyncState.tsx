import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { LoadingState } from "@/components/LoadingState";
import { RetrySyncButton } from "@/components/voyages/RetrySyncButton";
import { type SyncFailure, useSyncFailure } from "@/hooks/useSyncFailure";

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  offline: "You’re offline. They will load as soon as this phone has a connection.",
  failed: "The list could not be downloaded. Try again in a moment.",
};

/** Replaces the voyage list until the device has received it once. */
export function FirstSyncState(): ReactNode {
  const syncFailure = useSyncFailure();
  if (syncFailure === null) {
    return <LoadingState message="Loading voyages…" />;
  }
  return (
    <EmptyState
      icon="cloud-offline"
      fill="slate"
      title="Voyages not loaded yet"
      message={FAILURE_MESSAGES[syncFailure]}
    >
      <RetrySyncButton />
    </EmptyState>
  );
}
