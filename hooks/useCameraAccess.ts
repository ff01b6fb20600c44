import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import type { CameraPermission } from "@/adapters/interfaces/camera";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";

export type CameraUnavailableReason = Exclude<CameraPermission, "granted"> | "failed";

export interface CameraAccess {
  /** True while the camera may run: it is permitted, and the screen is focused in the foreground. */
  isActive: boolean;
  unavailableReason: CameraUnavailableReason | null;
  requestPermission(): void;
  openSettings(): void;
  reportFailure(error: unknown): void;
  restartCamera(): void;
}

export function useCameraAccess(): CameraAccess {
  const { appState, camera, crashReporter } = useAdapters();
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(appState.isInForeground());
  const [hasFailed, setHasFailed] = useState(false);
  const {
    data: permission,
    isError,
    refetch,
  } = useQuery({ queryKey: ["cameraPermission"], queryFn: () => camera.getPermission() });

  function restartCamera(): void {
    setHasFailed(false);
    refetch();
  }

  const requestCommand = useCommand(() => camera.requestPermission(), {
    errorTitle: "Camera not allowed",
    onSuccess: restartCamera,
  });
  const settingsCommand = useCommand(() => camera.openSettings(), {
    errorTitle: "Settings not opened",
    onSuccess: restartCamera,
  });

  useEffect(
    () =>
      appState.subscribe((isNowInForeground) => {
        setIsInForeground(isNowInForeground);
        // The user may have changed the permission in the system settings.
        if (isNowInForeground) {
          refetch();
        }
      }),
    [appState, refetch]
  );

  const status = hasFailed || isError ? "failed" : permission;
  return {
    isActive: status === "granted" && isFocused && isInForeground,
    unavailableReason: status === "granted" || status === undefined ? null : status,
    requestPermission: requestCommand.run,
    openSettings: settingsCommand.run,
    reportFailure(error) {
      crashReporter.reportError(error, "command");
      setHasFailed(true);
    },
    restartCamera,
  };
}
