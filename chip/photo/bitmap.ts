/** Bounds the memory and the decoding time. A typical chip photo has 413 × 531 pixels. */
const MAX_DIMENSION = 1600;

/** Rows from top to bottom, with 8 bits for each channel. */
export interface Bitmap {
  width: number;
  height: number;
  /** 1 for greyscale, 3 for RGB. */
  channelCount: number;
  samples: Uint8Array;
}

export function validateDimensions(width: number, height: number): void {
  if (Math.min(width, height) < 1 || Math.max(width, height) > MAX_DIMENSION) {
    throw new RangeError(`Image dimensions ${width} × ${height} are outside 1 to ${MAX_DIMENSION}`);
  }
}
