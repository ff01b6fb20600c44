import type { ReactNode } from "react";
import { forceSync } from "@/commands/syncCommands";
import { Button } from "@/components/Button";
import { useCommand } from "@/hooks/useCommand";

export function RetrySyncButton({ label = "Try again" }: { label?: string }): ReactNode {
  const { run, isRunning } = useCommand(forceSync, { errorTitle: "Not synced" });
  return <Button label={label} icon="refresh" variant="secondary" isBusy={isRunning} onPress={run} />;
}
