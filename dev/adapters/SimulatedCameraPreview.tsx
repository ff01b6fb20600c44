import { delay } from "es-toolkit";
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { CameraPreviewProps } from "@/adapters/interfaces/camera";
import { FILLS } from "@/constants/colors";
import { SimulatedPassportPage, SimulatedQrCode } from "@/dev/adapters/SimulatedDocuments";
import { corruptCheckDigit } from "@/dev/passports/corruptCheckDigit";
import type { Simulation } from "@/dev/simulation";
import { simulationStore } from "@/dev/simulationStore";

const CAPTURE_DURATION_MS = 350;
const QR_INTERVAL_MS = 500;

export function getVisibleMrzLines({ passport, cameraFault }: Simulation): readonly [string, string] | null {
  if (!passport) {
    return null;
  }
  return cameraFault === "corruptedCheckDigit" ? corruptCheckDigit(passport.mrzLines) : passport.mrzLines;
}

export function SimulatedCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
  onQrCode,
}: CameraPreviewProps): ReactNode {
  const simulation = useStore(simulationStore);
  const { qrCode } = simulation;
  const mrzLines = getVisibleMrzLines(simulation);
  const hasMountError = simulation.cameraFault === "mountError";
  const emitReady = useEffectEvent(onReady);
  const emitError = useEffectEvent(onError);
  const emitQrCode = useEffectEvent(onQrCode);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      await delay(CAPTURE_DURATION_MS);
      return "simulated:photo";
    },
  }));

  useEffect(() => {
    if (hasMountError) {
      emitError(new Error("Simulated cameraFault mountError"));
    } else {
      emitReady();
    }
  }, [hasMountError]);

  useEffect(() => {
    if (qrCode === null) {
      return;
    }
    const intervalId = setInterval(() => emitQrCode(qrCode), QR_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [qrCode]);

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: FILLS.slate[isTorchOn ? "surface" : "edge"] }]}
    >
      <View style={styles.document}>
        {qrCode === null ? (
          mrzLines && <SimulatedPassportPage mrzLines={mrzLines} />
        ) : (
          <SimulatedQrCode text={qrCode} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  document: { top: "25.7%", height: "32%", alignItems: "center", justifyContent: "center" },
});
