import { getErrorMessage } from "@/server/getErrorMessage";

/** Runs a command-line entry point. A failure prints its message without a stack, and sets exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
