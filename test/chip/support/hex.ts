import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";

export function formatHex(bytes: Uint8Array): string {
  return bytesToHex(bytes).toUpperCase();
}

/** Spaces in `hex` are ignored. */
export function parseHex(hex: string): Uint8Array {
  return hexToBytes(hex.replaceAll(" ", ""));
}

/** Returns a copy with the bits of `mask` inverted at `index`. A negative `index` counts from the end. */
export function flipBits(bytes: Uint8Array, index: number, mask = 0x01): Uint8Array {
  const targetIndex = (index + bytes.length) % bytes.length;
  return Uint8Array.from(bytes, (byte, byteIndex) => (byteIndex === targetIndex ? byte ^ mask : byte));
}
