// The cryptography of Basic Access Control (ICAO 9303-11 §4.3). Both sides send one message of the same format.
import { equalBytes } from "@noble/curves/utils.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { hashAccessKey } from "@/chip/access/hashAccessKey";
import type { Session } from "@/chip/apdu/secureMessaging";
import { MAC_LENGTH, TRIPLE_DES } from "@/chip/crypto/cipherSuites";
import { deriveSessionKeys, type SessionKeys } from "@/chip/crypto/keyDerivation";
import { ProtocolError } from "@/chip/errors";
import type { AccessKey } from "@/domain/mrz/types";

export const BAC_NONCE_LENGTH = 8;
export const BAC_KEY_LENGTH = 16;
const CIPHERTEXT_LENGTH = 2 * BAC_NONCE_LENGTH + BAC_KEY_LENGTH;
export const BAC_MESSAGE_LENGTH = CIPHERTEXT_LENGTH + MAC_LENGTH;

/** The random values that one side contributes to the session. */
interface BacShare {
  nonce: Uint8Array;
  keyMaterial: Uint8Array;
}

export function deriveBacKeys(accessKey: AccessKey): SessionKeys {
  return deriveSessionKeys(TRIPLE_DES, hashAccessKey(accessKey).subarray(0, BAC_KEY_LENGTH));
}

export function encryptBacMessage(
  keys: SessionKeys,
  sender: BacShare,
  recipientNonce: Uint8Array
): Uint8Array {
  const plaintext = concatBytes(sender.nonce, recipientNonce, sender.keyMaterial);
  const ciphertext = TRIPLE_DES.encrypt(keys.encryptionKey, plaintext);
  return concatBytes(ciphertext, TRIPLE_DES.calculateMac(keys.macKey, ciphertext));
}

/** Returns the sender's share. The MAC proves that the sender has `keys`, and `recipientNonce` prevents replay. */
export function decryptBacMessage(
  keys: SessionKeys,
  message: Uint8Array,
  recipientNonce: Uint8Array
): BacShare {
  const ciphertext = message.subarray(0, CIPHERTEXT_LENGTH);
  const mac = message.subarray(CIPHERTEXT_LENGTH, BAC_MESSAGE_LENGTH);
  if (!equalBytes(mac, TRIPLE_DES.calculateMac(keys.macKey, ciphertext))) {
    throw new ProtocolError("BAC message has an incorrect MAC");
  }
  const plaintext = TRIPLE_DES.decrypt(keys.encryptionKey, ciphertext);
  if (!equalBytes(plaintext.subarray(BAC_NONCE_LENGTH, 2 * BAC_NONCE_LENGTH), recipientNonce)) {
    throw new ProtocolError("BAC message does not contain recipientNonce");
  }
  return { nonce: plaintext.subarray(0, BAC_NONCE_LENGTH), keyMaterial: plaintext.subarray(-BAC_KEY_LENGTH) };
}

/** The keys derive from the XOR of both key materials, and the counter from the second half of each nonce. */
export function deriveBacSession(chip: BacShare, terminal: BacShare): Session {
  const keySeed = chip.keyMaterial.map((byte, index) => byte ^ (terminal.keyMaterial[index] ?? 0));
  const halfLength = BAC_NONCE_LENGTH / 2;
  return {
    ...deriveSessionKeys(TRIPLE_DES, keySeed),
    sendSequenceCounter: concatBytes(chip.nonce.subarray(halfLength), terminal.nonce.subarray(halfLength)),
  };
}
