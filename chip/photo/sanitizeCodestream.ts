// The `jpeg2000` decoder trusts its input: it allocates what the headers declare, and returns wrong pixels
// for features that it lacks. This file checks the headers first (ITU-T T.800 Annex A).
// Only the decoder parses packet headers, so their limits are in patches/jpeg2000+1.1.1.patch.
import { invariant } from "es-toolkit";
import { createDataView } from "@/chip/encoding/bytes";
import { validateDimensions } from "@/chip/photo/bitmap";

/** The header segments that the decoder implements, or can safely skip. */
const HEADER_MARKER = {
  imageSize: 0xff_51,
  codingStyle: 0xff_52,
  tilePartLengths: 0xff_55,
  mainPacketLengths: 0xff_57,
  tilePacketLengths: 0xff_58,
  quantization: 0xff_5c,
  componentQuantization: 0xff_5d,
  comment: 0xff_64,
} as const;
const SUPPORTED_MARKERS: readonly number[] = Object.values(HEADER_MARKER);
const START_OF_TILE_PART = 0xff_90;
const START_OF_DATA = 0xff_93;
const MARKER_LENGTH = 2;

// Field offsets from the start of a marker.
const SIZE_OFFSET = {
  width: 6,
  height: 10,
  left: 14,
  top: 18,
  tileWidth: 22,
  tileHeight: 26,
  tileLeft: 30,
  tileTop: 34,
  componentCount: 38,
  components: 40,
} as const;
const STYLE_OFFSET = {
  layerCount: 6,
  levelCount: 9,
  blockWidth: 10,
  blockHeight: 11,
  blockStyle: 12,
  precinctSizes: 14,
} as const;
const TILE_PART_OFFSET = { tileIndex: 4, length: 6, partIndex: 10 } as const;

const COMPONENT_LENGTH = 3;
const NO_SUBSAMPLING = 0x01_01;
/** Bypass, context reset, termination on each pass, vertically causal context, and high-throughput blocks. */
const UNSUPPORTED_BLOCK_STYLE_MASK = 0b1100_1111;
const BLOCK_EXPONENT_BIAS = 2;

// These limits bound the number of objects that the decoder allocates.
const MAX_TILE_COUNT = 256;
const MAX_LAYER_COUNT = 100;
const MAX_LEVEL_COUNT = 10;
/** Code-blocks and precincts span at least 2⁴ pixels. */
const MIN_SIZE_EXPONENT = 4;

function validateImageSize(segment: DataView): void {
  const width = segment.getUint32(SIZE_OFFSET.width);
  const height = segment.getUint32(SIZE_OFFSET.height);
  validateDimensions(width, height);
  const originOffsets = [SIZE_OFFSET.left, SIZE_OFFSET.top, SIZE_OFFSET.tileLeft, SIZE_OFFSET.tileTop];
  invariant(
    originOffsets.every((offset) => segment.getUint32(offset) === 0),
    "Image or tile origin is not zero"
  );

  const columnCount = Math.ceil(width / segment.getUint32(SIZE_OFFSET.tileWidth));
  const rowCount = Math.ceil(height / segment.getUint32(SIZE_OFFSET.tileHeight));
  invariant(
    columnCount * rowCount <= MAX_TILE_COUNT,
    `${columnCount} × ${rowCount} tiles exceed ${MAX_TILE_COUNT}`
  );

  const componentCount = segment.getUint16(SIZE_OFFSET.componentCount);
  invariant(
    componentCount === 1 || componentCount === 3,
    `componentCount is ${componentCount}, expected 1 or 3`
  );
  for (let index = 0; index < componentCount; index += 1) {
    const subsampling = segment.getUint16(SIZE_OFFSET.components + index * COMPONENT_LENGTH + 1);
    invariant(subsampling === NO_SUBSAMPLING, `Component ${index} is subsampled`);
  }
}

function validateCodingStyle(segment: DataView): void {
  const blockStyle = segment.getUint8(STYLE_OFFSET.blockStyle);
  invariant(
    (blockStyle & UNSUPPORTED_BLOCK_STYLE_MASK) === 0,
    `Code-block style ${blockStyle} is not supported`
  );
  const layerCount = segment.getUint16(STYLE_OFFSET.layerCount);
  invariant(layerCount <= MAX_LAYER_COUNT, `layerCount ${layerCount} exceeds ${MAX_LAYER_COUNT}`);
  const levelCount = segment.getUint8(STYLE_OFFSET.levelCount);
  invariant(levelCount <= MAX_LEVEL_COUNT, `levelCount ${levelCount} exceeds ${MAX_LEVEL_COUNT}`);

  for (const offset of [STYLE_OFFSET.blockWidth, STYLE_OFFSET.blockHeight]) {
    const exponent = (segment.getUint8(offset) & 0x0f) + BLOCK_EXPONENT_BIAS;
    invariant(exponent >= MIN_SIZE_EXPONENT, `Code-block size exponent ${exponent} is too small`);
  }
  // One optional byte for each resolution, lowest first, holds two exponents at the scale of that resolution.
  for (let resolution = 0; STYLE_OFFSET.precinctSizes + resolution < segment.byteLength; resolution += 1) {
    const exponents = segment.getUint8(STYLE_OFFSET.precinctSizes + resolution);
    const exponent = Math.min(exponents >> 4, exponents & 0x0f) + levelCount - resolution;
    invariant(exponent >= MIN_SIZE_EXPONENT, `Precinct size exponent ${exponent} is too small`);
  }
}

/** Validates the marker segments from `startOffset`, and returns the offset of `endMarker`. */
function validateHeader(codestream: Uint8Array, startOffset: number, endMarker: number): number {
  const view = createDataView(codestream);
  let offset = startOffset;
  while (view.getUint16(offset) !== endMarker) {
    const marker = view.getUint16(offset);
    invariant(SUPPORTED_MARKERS.includes(marker), `Marker 0x${marker.toString(16)} is not supported`);
    const endOffset = offset + MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
    const segment = createDataView(codestream.subarray(offset, endOffset));
    if (marker === HEADER_MARKER.imageSize) {
      invariant(offset === MARKER_LENGTH, `Image size marker is repeated at offset ${offset}`);
      validateImageSize(segment);
    } else if (marker === HEADER_MARKER.codingStyle) {
      validateCodingStyle(segment);
    }
    offset = endOffset;
  }
  return offset;
}

/** Returns a copy of `source` that is safe to decode, without trailing bytes. Throws if there is none. */
export function sanitizeCodestream(source: Uint8Array): Uint8Array {
  const codestream = new Uint8Array(source);
  const view = createDataView(codestream);
  const tilePartIds = new Set<string>();
  let offset = validateHeader(codestream, MARKER_LENGTH, START_OF_TILE_PART);
  while (offset + MARKER_LENGTH <= codestream.length && view.getUint16(offset) === START_OF_TILE_PART) {
    const tilePartId = `${view.getUint16(offset + TILE_PART_OFFSET.tileIndex)}/${view.getUint8(offset + TILE_PART_OFFSET.partIndex)}`;
    invariant(!tilePartIds.has(tilePartId), `Tile-part ${tilePartId} is repeated`);
    tilePartIds.add(tilePartId);

    // Length 0 means "up to the end marker". The decoder loops forever on it, so the copy gets the real length.
    const length =
      view.getUint32(offset + TILE_PART_OFFSET.length) || codestream.length - MARKER_LENGTH - offset;
    view.setUint32(offset + TILE_PART_OFFSET.length, length);
    invariant(offset + length <= codestream.length, `Tile-part ${tilePartId} is truncated`);

    const headerOffset = offset + MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
    validateHeader(codestream.subarray(0, offset + length), headerOffset, START_OF_DATA);
    offset += length;
  }
  return codestream.subarray(0, offset);
}
