import { numberToBytesBE } from "@noble/curves/utils.js";
import { concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { encodeLatin1, encodeUnsigned } from "@/chip/encoding/bytes";
import { ASN1_TAG, encodeTlv } from "@/chip/encoding/tlv";
import { MRZ_TAG } from "@/chip/files/dg1";
import { BIOMETRIC_TAG, ISO_19794_LENGTH, ISO_39794_IMAGE_PATH } from "@/chip/files/dg2";
import { PLACE_OF_BIRTH_TAG } from "@/chip/files/dg11";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";

const TAG_LIST_TAG = 0x5c;
/** The format owner and the format type of the record that follows. */
const ISO_19794_BIOMETRIC_HEADER = hexToBytes("A1088702010188020008");
const ISO_39794_BIOMETRIC_HEADER = hexToBytes("A108870201018802002A");
/** "FAC" and the version "010", each followed by NUL. */
const ISO_19794_FORMAT_IDENTIFIER = hexToBytes("4641430030313000");

export interface Dg2Options {
  encoding?: "iso19794" | "iso39794";
  /** The other options apply to ISO/IEC 19794-5. */
  featurePointCount?: number;
  /** Added to the lengths that the record declares. */
  recordLengthError?: number;
}

/** Encodes an INTEGER from 0 to 127. */
export function encodeSmallInteger(value: number): Uint8Array {
  return encodeTlv(ASN1_TAG.integer, Uint8Array.of(value));
}

export function buildDg1(mrzLines: readonly string[]): Uint8Array {
  return encodeTlv(ELEMENTARY_FILES.dg1.tag, encodeTlv(MRZ_TAG, encodeLatin1(mrzLines.join(""))));
}

/** The image information is all zeros, so the declared dimensions never match the image. */
function buildIso19794Template(
  image: Uint8Array,
  { featurePointCount = 0, recordLengthError = 0 }: Dg2Options
): Uint8Array {
  const { recordHeader, facialInformation, featurePoint, imageInformation } = ISO_19794_LENGTH;
  const header = new Uint8Array(
    recordHeader + facialInformation + featurePointCount * featurePoint + imageInformation
  );
  const recordLength = header.length + image.length + recordLengthError;
  const imageCount = 1;
  header.set(
    concatBytes(
      ISO_19794_FORMAT_IDENTIFIER,
      numberToBytesBE(recordLength, 4),
      numberToBytesBE(imageCount, 2),
      numberToBytesBE(recordLength - recordHeader, 4),
      numberToBytesBE(featurePointCount, 2)
    )
  );
  return concatBytes(ISO_19794_BIOMETRIC_HEADER, encodeTlv(BIOMETRIC_TAG.iso19794Record, header, image));
}

function buildIso39794Template(image: Uint8Array): Uint8Array {
  const record = ISO_39794_IMAGE_PATH.reduceRight((value, tag) => encodeTlv(tag, value), image);
  return concatBytes(ISO_39794_BIOMETRIC_HEADER, encodeTlv(BIOMETRIC_TAG.iso39794Record, record));
}

export function buildDg2(image: Uint8Array, options: Dg2Options = {}): Uint8Array {
  const template =
    options.encoding === "iso39794" ? buildIso39794Template(image) : buildIso19794Template(image, options);
  const templateCount = encodeSmallInteger(1);
  return encodeTlv(
    ELEMENTARY_FILES.dg2.tag,
    encodeTlv(BIOMETRIC_TAG.templateGroup, templateCount, encodeTlv(BIOMETRIC_TAG.template, template))
  );
}

export function buildDg11(placeOfBirth: string): Uint8Array {
  return encodeTlv(
    ELEMENTARY_FILES.dg11.tag,
    encodeTlv(TAG_LIST_TAG, encodeUnsigned(PLACE_OF_BIRTH_TAG)),
    encodeTlv(PLACE_OF_BIRTH_TAG, utf8ToBytes(placeOfBirth))
  );
}
