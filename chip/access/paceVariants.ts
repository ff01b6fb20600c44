// EF.CardAccess lists the PACE variants of a chip as PACEInfo structures (ICAO 9303-11 §9.2.1).
import { hexToBytes } from "@noble/hashes/utils.js";
import { partition } from "es-toolkit";
import { AES_128, AES_192, AES_256, type CipherSuite, TRIPLE_DES } from "@/chip/crypto/cipherSuites";
import { createDhKeyAgreement } from "@/chip/crypto/createDhKeyAgreement";
import { createEcdhKeyAgreement } from "@/chip/crypto/createEcdhKeyAgreement";
import { CURVES } from "@/chip/crypto/curves";
import { DH_GROUPS } from "@/chip/crypto/dhGroups";
import type { KeyAgreement } from "@/chip/crypto/keyAgreement";
import { decodeUnsigned, hasPrefix } from "@/chip/encoding/bytes";
import { ASN1_TAG, decodeTlvList, getTlvValue } from "@/chip/encoding/tlv";

/** 0.4.0.127.0.7.2.2.4. The OID of a variant appends a `PACE_MAPPING` arc and a `PACE_CIPHER` arc. */
const PACE_OID_PREFIX = hexToBytes("04007F0007020204");
export const PACE_MAPPING = { dhGeneric: 1, ecdhGeneric: 2, ecdhIntegrated: 4 } as const;
export const PACE_CIPHER = { tripleDes: 1, aes128: 2, aes192: 3, aes256: 4 } as const;

const CIPHER_SUITES: Record<number, CipherSuite> = {
  [PACE_CIPHER.tripleDes]: TRIPLE_DES,
  [PACE_CIPHER.aes128]: AES_128,
  [PACE_CIPHER.aes192]: AES_192,
  [PACE_CIPHER.aes256]: AES_256,
};

export interface PaceInfo {
  mapping: number;
  cipher: number;
  /** Identifies a standardized curve or group. `null` if the chip defines its own. */
  parameterId: number | null;
}

/** A `PaceInfo` that the reader supports, with its algorithms. */
export interface PaceVariant {
  oid: Uint8Array;
  parameterId: number;
  cipherSuite: CipherSuite;
  keyAgreement: KeyAgreement;
}

export interface PaceSelection extends PaceVariant {
  /** `true` if the chip lists several variants, so that `oid` alone may not identify this one. */
  isAmbiguous: boolean;
}

export function encodePaceOid({ mapping, cipher }: PaceInfo): Uint8Array {
  return Uint8Array.of(...PACE_OID_PREFIX, mapping, cipher);
}

/** Returns `null` if `securityInfo` describes another protocol. */
function parsePaceInfo(securityInfo: Uint8Array): PaceInfo | null {
  const [protocol, , parameterId] = decodeTlvList(securityInfo);
  if (!(protocol && hasPrefix(protocol.value, PACE_OID_PREFIX))) {
    return null;
  }
  const [mapping, cipher] = protocol.value.subarray(PACE_OID_PREFIX.length);
  if (mapping === undefined || cipher === undefined) {
    return null;
  }
  return { mapping, cipher, parameterId: parameterId ? decodeUnsigned(parameterId.value) : null };
}

export function parsePaceInfos(cardAccess: Uint8Array): PaceInfo[] {
  return decodeTlvList(getTlvValue(cardAccess, ASN1_TAG.set)).flatMap(
    ({ value }) => parsePaceInfo(value) ?? []
  );
}

/** Returns `null` if the reader does not support `paceInfo`. */
export function createPaceVariant(paceInfo: PaceInfo): PaceVariant | null {
  const { mapping, cipher, parameterId } = paceInfo;
  const cipherSuite = CIPHER_SUITES[cipher];
  if (!cipherSuite || parameterId === null) {
    return null;
  }
  const variant = { oid: encodePaceOid(paceInfo), parameterId, cipherSuite };
  const curve = CURVES.find((candidate) => candidate.parameterId === parameterId);
  if (mapping === PACE_MAPPING.ecdhGeneric && curve) {
    return { ...variant, keyAgreement: createEcdhKeyAgreement(curve.parameters) };
  }
  const group = DH_GROUPS.find((candidate) => candidate.parameterId === parameterId);
  if (mapping === PACE_MAPPING.dhGeneric && group) {
    return { ...variant, keyAgreement: createDhKeyAgreement(group.parameters) };
  }
  return null;
}

/** Prefers ECDH, because a 2048-bit DH public key needs a transport with extended length. */
export function selectPaceVariant(paceInfos: readonly PaceInfo[]): PaceSelection | null {
  const [ecdhInfos, otherInfos] = partition(paceInfos, ({ mapping }) => mapping === PACE_MAPPING.ecdhGeneric);
  const variant = [...ecdhInfos, ...otherInfos]
    .map(createPaceVariant)
    .find((candidate) => candidate !== null);
  return variant ? { ...variant, isAmbiguous: paceInfos.length > 1 } : null;
}
