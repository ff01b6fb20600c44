// ICAO 9303-11 §9.7.1. The optional DES parity bits are not adjusted, because DES ignores them.
import { numberToBytesBE } from "@noble/curves/utils.js";
import { concatBytes } from "@noble/hashes/utils.js";
import type { CipherSuite } from "@/chip/crypto/cipherSuites";

const KEY_COUNTER = { encryption: 1, mac: 2, password: 3 } as const;
const KEY_COUNTER_LENGTH = 4;

export interface SessionKeys {
  cipherSuite: CipherSuite;
  encryptionKey: Uint8Array;
  macKey: Uint8Array;
}

function deriveKey(cipherSuite: CipherSuite, secret: Uint8Array, counter: number): Uint8Array {
  const digest = cipherSuite.keyDerivationHash(
    concatBytes(secret, numberToBytesBE(counter, KEY_COUNTER_LENGTH))
  );
  return digest.subarray(0, cipherSuite.keyLength);
}

export function deriveSessionKeys(cipherSuite: CipherSuite, secret: Uint8Array): SessionKeys {
  return {
    cipherSuite,
    encryptionKey: deriveKey(cipherSuite, secret, KEY_COUNTER.encryption),
    macKey: deriveKey(cipherSuite, secret, KEY_COUNTER.mac),
  };
}

/** Returns the key that encrypts PACE's nonce. */
export function derivePasswordKey(cipherSuite: CipherSuite, password: Uint8Array): Uint8Array {
  return deriveKey(cipherSuite, password, KEY_COUNTER.password);
}
