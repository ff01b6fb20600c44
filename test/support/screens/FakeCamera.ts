import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import type { Camera, CameraPermission, CameraPreviewProps } from "@/adapters/interfaces/camera";

const QR_INTERVAL_MS = 100;

/** Assign to `qrCode` or `textLines` to hold a document in view. */
export class FakeCamera implements Camera {
  permission: CameraPermission = "granted";
  qrCode: string | null = null;
  textLines: string[] = [];
  /** `null` while no preview is mounted. */
  previewProps: CameraPreviewProps | null = null;
  /** The photos that were taken and not deleted. */
  readonly photoUris = new Set<string>();

  readonly getPermission = jest.fn(() => Promise.resolve(this.permission));
  readonly requestPermission = jest.fn().mockResolvedValue(undefined);
  readonly openSettings = jest.fn().mockResolvedValue(undefined);
  readonly recognizeText = jest.fn(() => Promise.resolve(this.textLines));
  readonly deletePhoto = jest.fn((photoUri: string) => this.photoUris.delete(photoUri));
  readonly takePhoto: jest.Mock<Promise<string>, []> = jest.fn(() => {
    const photoUri = `file:///photo-${this.takePhoto.mock.calls.length}.jpg`;
    this.photoUris.add(photoUri);
    return Promise.resolve(photoUri);
  });

  readonly Preview = (props: CameraPreviewProps): null => useFakePreview(this, props);
}

function useFakePreview(camera: FakeCamera, props: CameraPreviewProps): null {
  const emitReady = useEffectEvent(props.onReady);
  const emitQrCode = useEffectEvent(() => camera.qrCode !== null && props.onQrCode(camera.qrCode));

  useImperativeHandle(props.ref, () => camera);
  useEffect(() => {
    camera.previewProps = props;
    return () => {
      camera.previewProps = null;
    };
  });
  useEffect(() => {
    emitReady();
    const intervalId = setInterval(emitQrCode, QR_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return null;
}
