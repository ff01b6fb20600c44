// The data objects of PACE (ICAO 9303-11 §4.4.4, §4.4.5) and the values that both sides calculate.
import type { PaceVariant } from "@/chip/access/paceVariants";
import type { Session } from "@/chip/apdu/secureMessaging";
import { deriveSessionKeys } from "@/chip/crypto/keyDerivation";
import { ASN1_TAG, encodeTlv } from "@/chip/encoding/tlv";

/** Tags in MSE:Set AT. */
export const PACE_SETUP_TAG = { protocol: 0x80, passwordType: 0x83, parameterId: 0x84 } as const;

/** Tags in GENERAL AUTHENTICATE. `authenticationData` encloses each of the others. */
export const PACE_TAG = {
  authenticationData: 0x7c,
  encryptedNonce: 0x80,
  terminalMappingKey: 0x81,
  chipMappingKey: 0x82,
  terminalEphemeralKey: 0x83,
  chipEphemeralKey: 0x84,
  terminalToken: 0x85,
  chipToken: 0x86,
} as const;

const PUBLIC_KEY_TAG = 0x7f_49;

export function derivePaceSession({ cipherSuite }: PaceVariant, sharedSecret: Uint8Array): Session {
  return {
    ...deriveSessionKeys(cipherSuite, sharedSecret),
    sendSequenceCounter: new Uint8Array(cipherSuite.blockLength),
  };
}

/** Returns the MAC of the recipient's ephemeral public key, which proves that the sender has the session keys. */
export function calculatePaceToken(
  variant: PaceVariant,
  session: Session,
  recipientPublicKey: Uint8Array
): Uint8Array {
  const publicKeyObject = encodeTlv(
    PUBLIC_KEY_TAG,
    encodeTlv(ASN1_TAG.objectIdentifier, variant.oid),
    variant.keyAgreement.encodePublicKey(recipientPublicKey)
  );
  return variant.cipherSuite.calculateToken(session.macKey, publicKeyObject);
}
