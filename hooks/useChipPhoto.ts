import { useEffect, useState } from "react";
import { createPhotoDataUri } from "@/chip/photo/createPhotoDataUri";
import type { FaceImage } from "@/chip/types";

/** Decoding blocks the JavaScript thread, so the result is drawn first. */
const DECODE_DELAY_MS = 100;

export type ChipPhotoState =
  | { status: "missing" | "decoding" | "undisplayable" }
  | { status: "decoded"; uri: string; onLoadError: () => void };

/** Decodes `faceImage` into a data URI that exists only in the caller's state. */
export function useChipPhoto(faceImage: FaceImage | null): ChipPhotoState {
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    if (faceImage) {
      const timer = setTimeout(() => setUri(createPhotoDataUri(faceImage)), DECODE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [faceImage]);

  if (!faceImage) {
    return { status: "missing" };
  }
  if (!uri) {
    return { status: uri === undefined ? "decoding" : "undisplayable" };
  }
  return { status: "decoded", uri, onLoadError: () => setUri(null) };
}
