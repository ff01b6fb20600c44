import { useRef, useState } from "react";
import type { Services } from "@/commands/createServices";
import { formatErrorMessage, isExpectedError } from "@/hooks/formatErrorMessage";
import { useAdapters, useServices } from "@/hooks/useServices";

/** A failure is always shown: in an alert titled `errorTitle`, or by `onError`. */
type ErrorOptions = { errorTitle: string } | { onError: (error: unknown) => void };

type CommandOptions<Result> = ErrorOptions & {
  onSuccess?: (result: Result) => void;
  /** Ignores every call after a success. Set it when the screen or sheet closes, so that a double tap saves once. */
  isSingleUse?: boolean;
};

interface CommandRunner<Parameters extends unknown[]> {
  /** Ignored while the command is running. */
  run: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
}

export function useErrorAlert(): (title: string, error: unknown) => void {
  const { dialogs, haptics } = useAdapters();
  return (title, error) => {
    haptics.playFeedback("error");
    dialogs.showMessage(title, formatErrorMessage(error));
  };
}

/** Binds a function from `commands/` to the app's services. */
export function useCommand<Parameters extends unknown[], Result>(
  command: (services: Services, ...parameters: Parameters) => Promise<Result>,
  options: CommandOptions<Result>
): CommandRunner<Parameters> {
  const services = useServices();
  const showErrorAlert = useErrorAlert();
  const isLockedRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function handleSuccess(result: Result): void {
    isLockedRef.current = options.isSingleUse ?? false;
    setIsRunning(false);
    options.onSuccess?.(result);
  }

  function handleError(error: unknown): void {
    isLockedRef.current = false;
    setIsRunning(false);
    if (!isExpectedError(error)) {
      services.adapters.crashReporter.reportError(error, "command");
    }
    if ("onError" in options) {
      options.onError(error);
    } else {
      showErrorAlert(options.errorTitle, error);
    }
  }

  async function run(...parameters: Parameters): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setIsRunning(true);
    await command(services, ...parameters).then(handleSuccess, handleError);
  }

  return { run, isRunning };
}
