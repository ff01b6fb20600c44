import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import type { FaceImage } from "@/chip/types";

/** Returns the SHA-256 of the image as stored on the chip, in lowercase hexadecimal. */
export function hashFaceImage({ bytes }: FaceImage): string {
  return bytesToHex(sha256(bytes));
}
