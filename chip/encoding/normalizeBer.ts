// ASN.1 BER has two forms for streaming (ITU-T X.690 §8.1.3.6, §8.7.3): an indefinite length, whose value ends
// with two zero bytes, and an OCTET STRING in several segments. Some issuers use both in EF.SOD.
import { concatBytes } from "@noble/hashes/utils.js";
import { hasPrefix } from "@/chip/encoding/bytes";
import { ASN1_TAG, decodeTlv, encodeTlv, type Tlv } from "@/chip/encoding/tlv";
import { ProtocolError } from "@/chip/errors";

/** If this bit of a tag is set, the value consists of TLVs. */
const CONSTRUCTED_FLAG = 0x20;
const SEGMENTED_OCTET_STRING_TAG = ASN1_TAG.octetString | CONSTRUCTED_FLAG;
const INDEFINITE_LENGTH = 0x80;
const INDEFINITE_HEADER_LENGTH = 2;
const END_OF_CONTENTS = Uint8Array.of(0, 0);
const MAX_DEPTH = 32;

/** Normalizes consecutive TLVs up to `END_OF_CONTENTS` or the end of `bytes`. */
function normalizeTlvList(bytes: Uint8Array, depth: number): { tlvs: Tlv[]; endOffset: number } {
  const tlvs: Tlv[] = [];
  let offset = 0;
  while (offset < bytes.length && !hasPrefix(bytes.subarray(offset), END_OF_CONTENTS)) {
    const tlv = normalizeTlv(bytes.subarray(offset), depth);
    tlvs.push(tlv);
    offset += tlv.encoding.length;
  }
  return { tlvs, endOffset: offset };
}

function joinTlvs(parentTag: number, tlvs: Tlv[]): Omit<Tlv, "encoding"> {
  return parentTag === SEGMENTED_OCTET_STRING_TAG
    ? { tag: ASN1_TAG.octetString, value: concatBytes(...tlvs.map(({ value }) => value)) }
    : { tag: parentTag, value: concatBytes(...tlvs.map(({ tag, value }) => encodeTlv(tag, value))) };
}

/** Returns the first TLV of `bytes` with a normalized `tag` and `value`, and its `encoding` as received. */
function normalizeTlv(bytes: Uint8Array, depth: number): Tlv {
  if (depth > MAX_DEPTH) {
    throw new ProtocolError(`BER nesting exceeds depth ${MAX_DEPTH}`);
  }
  const [tag = 0, firstLengthByte] = bytes;
  if ((tag & CONSTRUCTED_FLAG) === 0) {
    return decodeTlv(bytes);
  }
  if (firstLengthByte !== INDEFINITE_LENGTH) {
    const { value, encoding } = decodeTlv(bytes);
    return { ...joinTlvs(tag, normalizeTlvList(value, depth + 1).tlvs), encoding };
  }
  const { tlvs, endOffset } = normalizeTlvList(bytes.subarray(INDEFINITE_HEADER_LENGTH), depth + 1);
  const totalLength = INDEFINITE_HEADER_LENGTH + endOffset + END_OF_CONTENTS.length;
  return { ...joinTlvs(tag, tlvs), encoding: bytes.subarray(0, totalLength) };
}

/** Encodes the first TLV of `bytes` again, with definite lengths and each OCTET STRING in one segment. */
export function normalizeBer(bytes: Uint8Array): Uint8Array {
  const { tag, value } = normalizeTlv(bytes, 0);
  return encodeTlv(tag, value);
}
