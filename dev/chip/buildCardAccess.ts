import { encodePaceOid, type PaceInfo } from "@/chip/access/paceVariants";
import { NO_BYTES } from "@/chip/apdu/apdu";
import { ASN1_TAG, encodeTlv } from "@/chip/encoding/tlv";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import { encodeSmallInteger } from "@/dev/chip/buildDataGroups";

const PACE_VERSION = 2;

function encodePaceInfo(paceInfo: PaceInfo): Uint8Array {
  return encodeTlv(
    ASN1_TAG.sequence,
    encodeTlv(ASN1_TAG.objectIdentifier, encodePaceOid(paceInfo)),
    encodeSmallInteger(PACE_VERSION),
    paceInfo.parameterId === null ? NO_BYTES : encodeSmallInteger(paceInfo.parameterId)
  );
}

export function buildCardAccess(paceInfos: readonly PaceInfo[]): Uint8Array {
  return encodeTlv(ELEMENTARY_FILES.cardAccess.tag, ...paceInfos.map(encodePaceInfo));
}
