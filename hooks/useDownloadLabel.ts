import type { VoyageDownloadStatus } from "@/database/queries/voyages";
import { useSyncFailure } from "@/hooks/useSyncFailure";

const DOWNLOAD_LABELS = {
  notStarted: { text: "Not downloaded", icon: "cloud-download-outline" },
  inProgress: { text: "Downloading", icon: "sync" },
  partial: { text: "Partly downloaded", icon: "cloud-download-outline" },
  complete: { text: "Ready offline", icon: "phone-portrait-outline" },
} as const;

export type DownloadLabel = (typeof DOWNLOAD_LABELS)[keyof typeof DOWNLOAD_LABELS];

/** `isAutomatic` is true for a voyage that sync downloads without the user opening it. */
export function useDownloadLabel(
  downloadState: VoyageDownloadStatus,
  { isAutomatic = false } = {}
): DownloadLabel {
  const syncFailure = useSyncFailure();
  const isScheduled = downloadState === "partial" || (downloadState === "notStarted" && isAutomatic);
  return DOWNLOAD_LABELS[isScheduled && syncFailure === null ? "inProgress" : downloadState];
}
