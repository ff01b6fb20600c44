import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import type { CameraPreviewHandle } from "@/adapters/interfaces/camera";
import { MrzCaptureLoop } from "@/commands/MrzCaptureLoop";
import type { ScanFilter } from "@/hooks/useScanFilter";
import { useAdapters } from "@/hooks/useServices";

interface Props {
  filter: ScanFilter;
  isCapturingMrz: boolean;
  isTorchOn: boolean;
  onError: (error: unknown) => void;
}

/** Runs the camera while it is mounted, and passes everything that it reads to `filter`. */
export function CameraFeed({ filter, isCapturingMrz, isTorchOn, onError }: Props): ReactNode {
  const adapters = useAdapters();
  const { Preview } = adapters.camera;
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [captureLoop] = useState(() => new MrzCaptureLoop(adapters));
  const [isReady, setIsReady] = useState(false);
  const handleMrz = useEffectEvent(filter.handleMrz);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (!(isReady && isCapturingMrz && previewRef.current)) {
      return;
    }
    const controller = new AbortController();
    captureLoop.runUntilAborted(previewRef.current, controller.signal, handleMrz).catch(handleError);
    return () => controller.abort();
  }, [captureLoop, isCapturingMrz, isReady]);

  function handleReady(): void {
    filter.handleCameraReady();
    setIsReady(true);
  }

  function handleQrCode(text: string): void {
    // Before `onReady`, `filter` has not locked the previous passenger's code.
    if (isReady) {
      filter.handleQrCode(text);
    }
  }

  return (
    <Preview
      ref={previewRef}
      isTorchOn={isTorchOn}
      onReady={handleReady}
      onError={onError}
      onQrCode={handleQrCode}
    />
  );
}
