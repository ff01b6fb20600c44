import type { ReactNode } from "react";
import type { Confirmation } from "@/adapters/interfaces/controls";
import { clearLocalData, signOut, switchUser } from "@/commands/sessionCommands";
import { ActionRow } from "@/components/ActionRow";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { AppearanceRow } from "@/components/settings/AppearanceRow";
import { formatQuantity } from "@/formatting/counts";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";

const CLEAR_CONFIRMATION: Confirmation = {
  title: "Clear local data?",
  message: "Everything stays on the server. This phone needs a connection to download the voyages again.",
  confirmLabel: "Clear",
  isDestructive: true,
};
const SWITCH_CONFIRMATION: Confirmation = {
  title: "Switch user?",
  message:
    "The voyages and pending changes stay on this phone. The next person needs a connection to sign in.",
  confirmLabel: "Switch user",
};
const SIGN_OUT_CONFIRMATION: Confirmation = {
  title: "Sign out?",
  message: "All passenger data is removed from this phone. You need a connection to sign in again.",
  confirmLabel: "Sign out",
  isDestructive: true,
};

export function DeviceSection({ pendingCount }: { pendingCount: number }): ReactNode {
  const { dialogs } = useAdapters();
  const isQueueEmpty = pendingCount === 0;
  const clearCommand = useCommand(clearLocalData, { errorTitle: "Data not cleared" });
  const switchCommand = useCommand(switchUser, { errorTitle: "User not switched" });
  const signOutCommand = useCommand(signOut, { errorTitle: "Not signed out" });

  async function runAfterConfirmation(
    confirmation: Confirmation,
    runCommand: () => Promise<void>
  ): Promise<void> {
    if (await dialogs.requestConfirmation(confirmation)) {
      await runCommand();
    }
  }

  function explainBlockedSignOut(): void {
    dialogs.showMessage(
      "Sync before you sign out",
      `${formatQuantity(pendingCount, "change is", "changes are")} only on this phone. Connect and sync first, or choose Switch user to hand the phone over.`
    );
  }

  return (
    <Group>
      <AppearanceRow />
      <ActionRow
        title="Switch user"
        description="Keeps the data on this phone"
        icon="swap-horizontal"
        fill="teal"
        onPress={() => runAfterConfirmation(SWITCH_CONFIRMATION, switchCommand.run)}
      />
      <ActionRow
        title="Clear local data"
        description="Downloads the voyages again"
        icon="trash"
        fill="slate"
        disabledReason={isQueueEmpty ? null : "Available once everything is synced"}
        onPress={() => runAfterConfirmation(CLEAR_CONFIRMATION, clearCommand.run)}
      />
      <ListRow
        leading={<IconTile icon="log-out" fill="slate" />}
        title="Sign out"
        trailing={<Icon name="chevron-forward" />}
        onPress={
          isQueueEmpty
            ? () => runAfterConfirmation(SIGN_OUT_CONFIRMATION, signOutCommand.run)
            : explainBlockedSignOut
        }
      />
    </Group>
  );
}
