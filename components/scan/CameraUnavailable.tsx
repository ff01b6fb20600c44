import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, ButtonRow } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FIXED_COLORS } from "@/constants/colors";
import type { CameraAccess, CameraUnavailableReason } from "@/hooks/useCameraAccess";

type Explanation = ComponentProps<typeof EmptyState>;

const DENIED_EXPLANATION: Explanation = {
  icon: "videocam-off",
  fill: "slate",
  title: "Camera access is off",
  message: "Turn it on to scan QR codes and passports. Manifest search still works.",
};

const EXPLANATIONS: Record<CameraUnavailableReason, Explanation> = {
  undetermined: {
    icon: "camera",
    title: "Scan with the camera",
    message: "QR codes and passports are read on this phone. No photo is kept.",
  },
  denied: DENIED_EXPLANATION,
  blocked: DENIED_EXPLANATION,
  failed: {
    icon: "videocam-off",
    fill: "amber",
    title: "The camera is not responding",
    message: "Close any other app that uses the camera, then try again.",
  },
};

interface Props {
  reason: CameraUnavailableReason;
  access: CameraAccess;
}

export function CameraUnavailable({ reason, access }: Props): ReactNode {
  const canRequest = reason === "undetermined" || reason === "denied";
  return (
    <View style={styles.container}>
      <EmptyState {...EXPLANATIONS[reason]}>
        <ButtonRow>
          {reason === "denied" || reason === "blocked" ? (
            <Button
              label="Open settings"
              variant={canRequest ? "secondary" : "primary"}
              flexGrow={1}
              onPress={access.openSettings}
            />
          ) : null}
          {canRequest ? (
            <Button label="Allow camera" flexGrow={1} onPress={access.requestPermission} />
          ) : null}
          {reason === "failed" ? (
            <Button label="Try again" icon="refresh" flexGrow={1} onPress={access.restartCamera} />
          ) : null}
        </ButtonRow>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: FIXED_COLORS.scrim },
});
