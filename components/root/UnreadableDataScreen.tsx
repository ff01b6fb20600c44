import type { ReactNode } from "react";
import { eraseUnreadableData } from "@/commands/sessionCommands";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";

export function UnreadableDataScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { dialogs } = useAdapters();
  const eraseCommand = useCommand(eraseUnreadableData, { errorTitle: "Data not erased", onSuccess: onRetry });

  async function confirmErase(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: "Erase the data on this phone?",
      message:
        "Check-ins that have not synced will be lost. Everything that has synced is safe on the server.",
      confirmLabel: "Erase",
      isDestructive: true,
    });
    if (isConfirmed) {
      await eraseCommand.run();
    }
  }

  return (
    <Screen>
      <EmptyState
        icon="lock-closed"
        fill="slate"
        title="The data on this phone can’t be opened"
        message="Nothing has been deleted. Restart the phone and try again. If that doesn’t help, tell a supervisor before you erase it."
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
        <Button label="Erase and start again" variant="secondary" onPress={confirmErase} />
      </EmptyState>
    </Screen>
  );
}
