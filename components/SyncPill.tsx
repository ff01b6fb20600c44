import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Pill, type PillProps } from "@/components/Pill";
import { PressableArea } from "@/components/PressableArea";
import { SPACING } from "@/constants/layout";
import type { QueueCounts } from "@/database/changeQueue";
import { isVoyageDownloaded } from "@/database/queries/voyages";
import { formatCount } from "@/formatting/counts";
import { formatTime } from "@/formatting/dates";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useQueueCounts } from "@/hooks/useRecords";
import { useServices } from "@/hooks/useServices";
import type { SyncState } from "@/store/syncStore";

function describeSync(
  { lastResult, lastSyncAt }: SyncState,
  { pendingCount, rejectedCount }: QueueCounts,
  isDownloadPending: boolean
): PillProps {
  const pendingLabel = `${formatCount(pendingCount)} pending`;
  if (lastResult === "offline") {
    return {
      label: pendingCount > 0 ? `Offline · ${pendingLabel}` : "Offline",
      tone: "neutral",
      icon: "cloud-offline",
    };
  }
  if (rejectedCount > 0) {
    return { label: `${formatCount(rejectedCount)} refused`, tone: "red", icon: "alert-circle" };
  }
  if (pendingCount > 0) {
    return { label: pendingLabel, icon: "cloud-upload" };
  }
  if (lastResult === "failed") {
    return { label: "Sync delayed", tone: "neutral", icon: "time" };
  }
  if (lastResult === null || lastSyncAt === null || isDownloadPending) {
    return { label: "Syncing", icon: "sync" };
  }
  return { label: `Synced ${formatTime(lastSyncAt)}`, icon: "cloud-done" };
}

function useIsDownloadPending(voyageId: string | null): boolean | undefined {
  return useLiveQuery(
    ["isDownloadPending", voyageId],
    async (connection) => voyageId !== null && !(await isVoyageDownloaded(connection, voyageId)),
    { keepsPreviousResult: true }
  );
}

/** The sync indicator in a header. It opens the sync details. */
export function SyncPill(): ReactNode {
  const syncState = useStore(useServices().syncStore);
  const queueCounts = useQueueCounts();
  const isDownloadPending = useIsDownloadPending(syncState.openVoyageId);
  if (!queueCounts || isDownloadPending === undefined) {
    return null;
  }
  const pillProps = describeSync(syncState, queueCounts, isDownloadPending);
  return (
    <PressableArea
      label={`Sync details: ${pillProps.label}`}
      onPress={() => router.navigate("/sync")}
      style={styles.target}
    >
      <Pill {...pillProps} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { paddingRight: SPACING.sm },
});
