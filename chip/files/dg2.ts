// DG2 holds biometric templates, each with a face record in one of two encodings (ICAO 9303-10 §4.7.2).
import { hexToBytes } from "@noble/hashes/utils.js";
import { attempt } from "es-toolkit";
import { createDataView, hasPrefix } from "@/chip/encoding/bytes";
import { ASN1_TAG, findTlvValue, getTlvValue } from "@/chip/encoding/tlv";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import type { FaceImage } from "@/chip/types";

export const BIOMETRIC_TAG = {
  templateGroup: 0x7f_61,
  template: 0x7f_60,
  iso19794Record: 0x5f_2e,
  iso39794Record: 0x7f_2e,
} as const;

/** The lengths of the blocks that precede the image in an ISO/IEC 19794-5 record, in order. */
export const ISO_19794_LENGTH = {
  recordHeader: 14,
  facialInformation: 20,
  featurePoint: 8,
  imageInformation: 12,
} as const;
const FEATURE_POINT_COUNT_OFFSET = 18;

/** The nested TLVs that enclose the image in an ISO/IEC 39794-5 record. */
export const ISO_39794_IMAGE_PATH = [
  0xa1, // standardized biometric data
  0x65, // FaceImageDataBlock
  0xa1, // representationBlocks
  ASN1_TAG.sequence, // RepresentationBlock
  0xa1, // imageRepresentation
  0xa0, // base
  0xa0, // imageRepresentation2DBlock
  0x80, // representationData2D
] as const;

const IMAGE_SIGNATURES = [
  { format: "jpeg", prefix: hexToBytes("FFD8FF") },
  { format: "jpeg2000", prefix: hexToBytes("0000000C6A502020") }, // JP2 file
  { format: "jpeg2000", prefix: hexToBytes("FF4FFF51") }, // bare codestream
] as const;

/** Ignores the record's lengths, image type and dimensions, which are wrong on some passports. */
function extractIso19794Image(record: Uint8Array): Uint8Array {
  const { recordHeader, facialInformation, featurePoint, imageInformation } = ISO_19794_LENGTH;
  const featurePointCount = createDataView(record).getUint16(FEATURE_POINT_COUNT_OFFSET);
  return record.subarray(
    recordHeader + facialInformation + featurePointCount * featurePoint + imageInformation
  );
}

function extractImageBytes(dg2: Uint8Array): Uint8Array {
  const template = getTlvValue(
    dg2,
    ELEMENTARY_FILES.dg2.tag,
    BIOMETRIC_TAG.templateGroup,
    BIOMETRIC_TAG.template
  );
  const iso19794Record = findTlvValue(template, BIOMETRIC_TAG.iso19794Record);
  return iso19794Record
    ? extractIso19794Image(iso19794Record)
    : getTlvValue(template, BIOMETRIC_TAG.iso39794Record, ...ISO_39794_IMAGE_PATH);
}

/** Returns the first face image, or `null` if `dg2` is malformed or holds neither JPEG nor JPEG 2000. */
export function extractFaceImage(dg2: Uint8Array): FaceImage | null {
  const [, bytes] = attempt(() => extractImageBytes(dg2));
  if (!bytes) {
    return null;
  }
  const signature = IMAGE_SIGNATURES.find(({ prefix }) => hasPrefix(bytes, prefix));
  return signature ? { format: signature.format, bytes } : null;
}
