import { invariant } from "es-toolkit";
import { JpxImage } from "jpeg2000";
import { createDataView } from "@/chip/encoding/bytes";
import type { Bitmap } from "@/chip/photo/bitmap";
import { extractCodestream } from "@/chip/photo/extractCodestream";
import { sanitizeCodestream } from "@/chip/photo/sanitizeCodestream";

/**
 * Adds the `Buffer` methods that the decoder calls. An access past the end throws, because the decoder
 * would read zero bits there forever.
 */
function createDecoderInput(codestream: Uint8Array): Uint8Array {
  const view = createDataView(codestream);
  const methods = {
    readUInt16BE: (offset: number) => view.getUint16(offset),
    readUInt32BE: (offset: number) => view.getUint32(offset),
    subarray(start: number, end: number) {
      invariant(end <= codestream.length, `Offset ${end} exceeds codestream length ${codestream.length}`);
      return codestream.subarray(start, end);
    },
  };
  return new Proxy(codestream, {
    get(target, property): unknown {
      const value: unknown = Reflect.get(methods, property) ?? Reflect.get(target, property);
      if (value === undefined) {
        throw new RangeError(`Index ${String(property)} exceeds codestream length ${codestream.length}`);
      }
      return value;
    },
  });
}

function mergeTiles({ width, height, componentsCount: channelCount, tiles }: JpxImage): Bitmap {
  const samples = new Uint8Array(width * height * channelCount);
  for (const tile of tiles) {
    const rowLength = tile.width * channelCount;
    for (let rowIndex = 0; rowIndex < tile.height; rowIndex += 1) {
      const row = tile.items.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
      samples.set(row, ((tile.top + rowIndex) * width + tile.left) * channelCount);
    }
  }
  return { width, height, channelCount, samples };
}

/** Throws if `bytes` is malformed, too large, or uses a feature that the decoder lacks. */
export function decodeJpeg2000(bytes: Uint8Array): Bitmap {
  const image = new JpxImage();
  image.parse(createDecoderInput(sanitizeCodestream(extractCodestream(bytes))));
  return mergeTiles(image);
}
