import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { DownloadProgress } from "@/components/manifest/DownloadProgress";
import { RetrySyncButton } from "@/components/voyages/RetrySyncButton";
import type { VoyageDetails } from "@/database/queries/voyages";
import { type SyncFailure, useSyncFailure } from "@/hooks/useSyncFailure";
import { useTheme } from "@/hooks/useTheme";

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  offline:
    "You’re offline. Connect once to download the passenger list, and it will work without a connection.",
  failed: "The passenger list could not be downloaded. Try again in a moment.",
};

/** Fills the body of a `Screen` while `details.downloadState` is not `complete`. */
export function VoyageDownloadState({ details }: { details: VoyageDetails }): ReactNode {
  const { colors } = useTheme();
  const syncFailure = useSyncFailure();
  if (syncFailure === null) {
    return (
      <EmptyState
        icon="cloud-download"
        title="Downloading passengers"
        message="Stay connected for a moment. After that, this voyage works offline."
      >
        <DownloadProgress details={details} />
        <ActivityIndicator color={colors.primary} />
      </EmptyState>
    );
  }

  const isPartial = details.downloadState === "partial";
  return (
    <EmptyState
      icon="cloud-offline"
      fill="slate"
      title={isPartial ? "Only partly downloaded" : "Not downloaded yet"}
      message={FAILURE_MESSAGES[syncFailure]}
    >
      {isPartial ? <DownloadProgress details={details} /> : null}
      <RetrySyncButton />
    </EmptyState>
  );
}
