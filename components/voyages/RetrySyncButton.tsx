import type { ReactNode } from "react";
import { forceSync } from "@/commands/syncCommands";
import { Button } from "@/components/Button";
import { useCommand } from "@/hooks/useCommand";

export function RetrySyncButton(): ReactNode {
  const { run, isRunning } = useCommand(forceSync, { errorTitle: "Not synced" });
  return <Button label="Try again" icon="refresh" isBusy={isRunning} onPress={run} />;
}
