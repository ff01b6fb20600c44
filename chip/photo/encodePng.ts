import { numberToBytesBE } from "@noble/curves/utils.js";
import { concatBytes, hexToBytes } from "@noble/hashes/utils.js";
import { zlibSync } from "fflate";
import { encodeLatin1 } from "@/chip/encoding/bytes";
import type { Bitmap } from "@/chip/photo/bitmap";

const PNG_SIGNATURE = hexToBytes("89504E470D0A1A0A");
const BIT_DEPTH = 8;
const COLOR_TYPE = { greyscale: 0, rgb: 2 } as const;
/** Deflate compression, the standard filter set and no interlacing. */
const DEFAULT_METHODS = Uint8Array.of(0, 0, 0);
const CRC_POLYNOMIAL = 0xed_b8_83_20;

const CRC_TABLE = new Int32Array(256).map((_, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
    remainder = remainder & 1 ? CRC_POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
});

function calculateCrc32(bytes: Uint8Array): number {
  return ~bytes.reduce((crc, byte) => (CRC_TABLE[(crc ^ byte) & 0xff] ?? 0) ^ (crc >>> 8), ~0) >>> 0;
}

function encodeUint32(value: number): Uint8Array {
  return numberToBytesBE(value, 4);
}

function encodeChunk(type: string, ...dataParts: Uint8Array[]): Uint8Array {
  const body = concatBytes(encodeLatin1(type), ...dataParts);
  return concatBytes(encodeUint32(body.length - type.length), body, encodeUint32(calculateCrc32(body)));
}

/** Prefixes each row with the filter type 0, which means no filter. */
function buildScanlines({ width, height, channelCount, samples }: Bitmap): Uint8Array {
  const rowLength = width * channelCount;
  const scanlines = new Uint8Array(height * (rowLength + 1));
  for (let rowIndex = 0; rowIndex < height; rowIndex += 1) {
    scanlines.set(
      samples.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength),
      rowIndex * (rowLength + 1) + 1
    );
  }
  return scanlines;
}

/** Encodes without compression: the PNG stays in memory, and deflate is slow on Hermes. */
export function encodePng(bitmap: Bitmap): Uint8Array {
  const { width, height, channelCount } = bitmap;
  const pixelFormat = Uint8Array.of(BIT_DEPTH, channelCount === 1 ? COLOR_TYPE.greyscale : COLOR_TYPE.rgb);
  return concatBytes(
    PNG_SIGNATURE,
    encodeChunk("IHDR", encodeUint32(width), encodeUint32(height), pixelFormat, DEFAULT_METHODS),
    encodeChunk("IDAT", zlibSync(buildScanlines(bitmap), { level: 0 })),
    encodeChunk("IEND")
  );
}
