import { noop } from "es-toolkit";
import type { Camera } from "@/adapters/interfaces/camera";
import { getVisibleMrzLines, SimulatedCameraPreview } from "@/dev/adapters/SimulatedCameraPreview";
import { buildPageText } from "@/dev/passports/buildPageText";
import { simulationStore } from "@/dev/simulationStore";

/** Simulates a user who allows the camera in the system prompt or the settings. */
function grantPermission(): Promise<void> {
  simulationStore.setState({ cameraPermission: "granted" });
  return Promise.resolve();
}

export const simulatedCamera: Camera = {
  getPermission: () => Promise.resolve(simulationStore.getState().cameraPermission),
  requestPermission: grantPermission,
  openSettings: grantPermission,
  recognizeText() {
    const mrzLines = getVisibleMrzLines(simulationStore.getState());
    return Promise.resolve(mrzLines ? buildPageText(mrzLines) : []);
  },
  deletePhoto: noop,
  Preview: SimulatedCameraPreview,
};
