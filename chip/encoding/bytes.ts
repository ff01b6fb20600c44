import { bytesToNumberBE, numberToVarBytesBE } from "@noble/curves/utils.js";

/** Decodes a big-endian unsigned integer of at most 6 bytes. */
export function decodeUnsigned(bytes: Uint8Array): number {
  return Number(bytesToNumberBE(bytes));
}

/** Encodes `value` big-endian in the fewest bytes, at least one. */
export function encodeUnsigned(value: number | bigint): Uint8Array {
  return numberToVarBytesBE(value);
}

/** Returns one character for each byte. */
export function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
}

export function encodeLatin1(text: string): Uint8Array {
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}

export function hasPrefix(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** Returns a view whose getters throw `RangeError` outside `bytes`. */
export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
