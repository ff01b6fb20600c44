import { Camera as ExpoCamera, PermissionStatus } from "expo-camera";
import { File } from "expo-file-system";
import { openSettings } from "expo-linking";
import { recognizeText } from "expo-mlkit-ocr";
import { CameraPreview } from "@/adapters/CameraPreview";
import type { Camera } from "@/adapters/interfaces/camera";

export const camera: Camera = {
  async getPermission() {
    const { status, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
    return status === PermissionStatus.DENIED && !canAskAgain ? "blocked" : status;
  },
  requestPermission: ExpoCamera.requestCameraPermissionsAsync,
  openSettings,
  async recognizeText(photoUri) {
    const { blocks } = await recognizeText(photoUri);
    return blocks.flatMap(({ lines }) => lines.map(({ text }) => text));
  },
  deletePhoto: (photoUri) => new File(photoUri).delete(),
  Preview: CameraPreview,
};
