import type { ReactNode } from "react";
import { useStore } from "zustand";
import { retryAllChanges } from "@/commands/rejectedChangeCommands";
import { forceSync } from "@/commands/syncCommands";
import { Banner } from "@/components/Banner";
import { Group } from "@/components/Group";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PillButton } from "@/components/PillButton";
import { RejectedChangeRow } from "@/components/settings/RejectedChangeRow";
import { listRejectedChanges } from "@/database/queries/rejectedChanges";
import { formatQuantity } from "@/formatting/counts";
import { formatShortTimestamp } from "@/formatting/dates";
import { useCommand } from "@/hooks/useCommand";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useServices } from "@/hooks/useServices";

/** The oldest rejected changes are listed; the others move up as these are resolved. */
const MAX_LISTED_CHANGE_COUNT = 20;

interface Props {
  pendingCount: number;
}

function SyncStatusRow({ pendingCount }: Props): ReactNode {
  const lastSyncAt = useStore(useServices().syncStore, (state) => state.lastSyncAt);
  const currentTime = useCurrentTime();
  const syncCommand = useCommand(forceSync, { errorTitle: "Not synced" });
  return (
    <ListRow
      leading={<IconTile icon={pendingCount > 0 ? "sync" : "cloud-done"} fill="blue" />}
      title={pendingCount > 0 ? `${formatQuantity(pendingCount, "change")} pending` : "No changes pending"}
      subtitle={
        lastSyncAt ? `Last synced ${formatShortTimestamp(lastSyncAt, currentTime)}` : "Not synced yet"
      }
      accessory={
        <PillButton label={syncCommand.isRunning ? "Syncing…" : "Sync now"} onPress={syncCommand.run} />
      }
    />
  );
}

/** The sync status and the rejected changes. */
export function SyncSection({ pendingCount }: Props): ReactNode {
  const lastResult = useStore(useServices().syncStore, (state) => state.lastResult);
  const rejectedChanges = useLiveQuery(["rejectedChanges"], listRejectedChanges) ?? [];
  const retryAllCommand = useCommand(retryAllChanges, { errorTitle: "Not retried" });

  return (
    <>
      <Group>
        <SyncStatusRow pendingCount={pendingCount} />
        {rejectedChanges.length > 1 ? (
          <ListRow
            title={`${formatQuantity(rejectedChanges.length, "change")} refused`}
            titleColor="red"
            accessory={<PillButton label="Retry all" icon="refresh" onPress={retryAllCommand.run} />}
          />
        ) : null}
        {rejectedChanges.slice(0, MAX_LISTED_CHANGE_COUNT).map((rejectedChange) => (
          <RejectedChangeRow key={rejectedChange.change.id} rejectedChange={rejectedChange} />
        ))}
      </Group>
      {lastResult === "offline" ? (
        <OfflineBanner message="Keep boarding. Everything is saved on this phone and syncs by itself." />
      ) : null}
      {lastResult === "failed" ? (
        <Banner
          icon="time"
          title="The last sync did not finish."
          message="Everything is saved on this phone, and it keeps trying."
        />
      ) : null}
    </>
  );
}
