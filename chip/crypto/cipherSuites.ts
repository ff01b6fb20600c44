// The symmetric algorithms of BAC, PACE and secure messaging (ICAO 9303-11 §9.7.1, §9.8.6, §9.8.7).
import { cbc, cmac } from "@noble/ciphers/aes.js";
import { sha1 } from "@noble/hashes/legacy.js";
import { sha256 } from "@noble/hashes/sha2.js";
import type { CHash } from "@noble/hashes/utils.js";
import { calculateRetailMac, DES_BLOCK_LENGTH, decryptTripleDes, encryptTripleDes } from "@/chip/crypto/des";
import { addPadding } from "@/chip/crypto/padding";

export const MAC_LENGTH = 8;
const AES_BLOCK_LENGTH = 16;
const ZERO_IV: Uint8Array = new Uint8Array(AES_BLOCK_LENGTH);

export interface CipherSuite {
  blockLength: number;
  keyLength: number;
  keyDerivationHash: CHash;
  /** CBC over whole blocks. The default `iv` is zero. */
  encrypt(key: Uint8Array, plaintext: Uint8Array, iv?: Uint8Array): Uint8Array;
  decrypt(key: Uint8Array, ciphertext: Uint8Array, iv?: Uint8Array): Uint8Array;
  /** Returns the IV of one secure messaging APDU. */
  deriveIv(key: Uint8Array, sendSequenceCounter: Uint8Array): Uint8Array;
  /** Pads `message` and returns its MAC. */
  calculateMac(key: Uint8Array, message: Uint8Array): Uint8Array;
  /** Returns a PACE authentication token: a MAC whose `message` is padded for 3DES only. */
  calculateToken(key: Uint8Array, message: Uint8Array): Uint8Array;
}

function calculateTripleDesMac(key: Uint8Array, message: Uint8Array): Uint8Array {
  return calculateRetailMac(key, addPadding(message, DES_BLOCK_LENGTH));
}

function encryptAes(key: Uint8Array, plaintext: Uint8Array, iv = ZERO_IV): Uint8Array {
  return cbc(key, iv, { disablePadding: true }).encrypt(plaintext);
}

function decryptAes(key: Uint8Array, ciphertext: Uint8Array, iv = ZERO_IV): Uint8Array {
  return cbc(key, iv, { disablePadding: true }).decrypt(ciphertext);
}

function calculateCmac(key: Uint8Array, message: Uint8Array): Uint8Array {
  return cmac(message, key).subarray(0, MAC_LENGTH);
}

function createAesSuite(keyLength: number, keyDerivationHash: CHash): CipherSuite {
  return {
    blockLength: AES_BLOCK_LENGTH,
    keyLength,
    keyDerivationHash,
    encrypt: encryptAes,
    decrypt: decryptAes,
    deriveIv: encryptAes,
    calculateMac: (key, message) => calculateCmac(key, addPadding(message, AES_BLOCK_LENGTH)),
    calculateToken: calculateCmac,
  };
}

export const TRIPLE_DES: CipherSuite = {
  blockLength: DES_BLOCK_LENGTH,
  keyLength: 16,
  keyDerivationHash: sha1,
  encrypt: encryptTripleDes,
  decrypt: decryptTripleDes,
  deriveIv: () => new Uint8Array(DES_BLOCK_LENGTH),
  calculateMac: calculateTripleDesMac,
  calculateToken: calculateTripleDesMac,
};
export const AES_128 = createAesSuite(16, sha1);
export const AES_192 = createAesSuite(24, sha256);
export const AES_256 = createAesSuite(32, sha256);
