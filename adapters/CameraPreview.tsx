import { type BarcodeSettings, type CameraPictureOptions, CameraView } from "expo-camera";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { CameraPreviewProps } from "@/adapters/interfaces/camera";
import { ScreenCaptureGuard } from "@/adapters/ScreenCaptureGuard";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };
/** Limits the processing time, while an MRZ character stays well above the 16 pixels that OCR needs. */
const PICTURE_SIZE = "3840x2160";
/** `exif` and `skipProcessing` stay unset, because either makes Android skip the rotation. */
const PICTURE_OPTIONS: CameraPictureOptions = { quality: 0.8, shutterSound: false };

export function CameraPreview({ ref, isTorchOn, onReady, onError, onQrCode }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync(PICTURE_OPTIONS);
      if (!picture) {
        throw new Error("takePhoto was called after CameraView was unmounted");
      }
      return picture.uri;
    },
  }));

  return (
    <>
      <ScreenCaptureGuard />
      <CameraView
        ref={viewRef}
        animateShutter={false}
        enableTorch={isTorchOn}
        pictureSize={PICTURE_SIZE}
        barcodeScannerSettings={BARCODE_SETTINGS}
        // The callback is always set, because removing it restarts the camera on Android.
        onBarcodeScanned={({ data }) => onQrCode(data)}
        onCameraReady={onReady}
        onMountError={({ message }) => onError(new Error(message))}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
