import type { ComponentType, Ref } from "react";

/** The system prompts again after `denied`. Only the system settings can change `blocked`. */
export type CameraPermission = "undetermined" | "granted" | "denied" | "blocked";

export interface CameraPreviewHandle {
  /** Writes a photo to the cache directory and returns its URI. Calls must follow `onReady` and not overlap. */
  takePhoto(): Promise<string>;
}

/** The preview fills its parent. The camera runs while it is mounted. */
export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(error: Error): void;
  /** Called repeatedly while a QR code is in view. */
  onQrCode(text: string): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  /** Resolves when the user has answered the system prompt. */
  requestPermission(): Promise<unknown>;
  openSettings(): Promise<void>;
  /** Returns the text lines of the photo. Recognition runs on the device. */
  recognizeText(photoUri: string): Promise<string[]>;
  deletePhoto(photoUri: string): void;
  Preview: ComponentType<CameraPreviewProps>;
}
