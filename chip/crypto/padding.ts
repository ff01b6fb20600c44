// ISO/IEC 9797-1 padding method 2: the byte 0x80, then zeros up to the next block boundary.
import { ProtocolError } from "@/chip/errors";

const PADDING_MARKER = 0x80;

export function addPadding(data: Uint8Array, blockLength: number): Uint8Array {
  const padded = new Uint8Array((Math.floor(data.length / blockLength) + 1) * blockLength);
  padded.set(data);
  padded[data.length] = PADDING_MARKER;
  return padded;
}

export function removePadding(padded: Uint8Array): Uint8Array {
  let markerIndex = padded.length - 1;
  while (padded[markerIndex] === 0) {
    markerIndex -= 1;
  }
  if (padded[markerIndex] !== PADDING_MARKER) {
    throw new ProtocolError(`Plaintext of length ${padded.length} has no padding marker`);
  }
  return padded.subarray(0, markerIndex);
}
