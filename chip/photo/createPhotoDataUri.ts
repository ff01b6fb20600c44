import { base64 } from "@scure/base";
import { attempt } from "es-toolkit";
import { decodeJpeg2000 } from "@/chip/photo/decodeJpeg2000";
import { encodePng } from "@/chip/photo/encodePng";
import { validateJpeg } from "@/chip/photo/validateJpeg";
import type { FaceImage } from "@/chip/types";

function encodeDataUri({ format, bytes }: FaceImage): string {
  if (format === "jpeg") {
    validateJpeg(bytes);
    return `data:image/jpeg;base64,${base64.encode(bytes)}`;
  }
  return `data:image/png;base64,${base64.encode(encodePng(decodeJpeg2000(bytes)))}`;
}

/**
 * Returns a JPEG or PNG data URI, or `null` if the photo cannot be displayed. Android has no JPEG 2000
 * decoder, so that format is decoded here. This blocks the thread, so call it once, after the NFC read.
 */
export function createPhotoDataUri(faceImage: FaceImage): string | null {
  const [, dataUri] = attempt(() => encodeDataUri(faceImage));
  return dataUri;
}
