// Two-key 3DES in CBC mode with a zero IV (ICAO 9303-11 §9.8.6). Inputs are whole blocks.
import { concatBytes } from "@noble/hashes/utils.js";
// node-forge's index would add its TLS and PKI code to the bundle. lib/des registers only DES.
import "node-forge/lib/des";
import forge from "node-forge/lib/forge";
import { decodeLatin1, encodeLatin1 } from "@/chip/encoding/bytes";

export const DES_BLOCK_LENGTH = 8;
const DES_KEY_LENGTH = 8;
const ZERO_IV = new Uint8Array(DES_BLOCK_LENGTH);

function runCipher(cipher: ReturnType<typeof forge.cipher.createCipher>, input: Uint8Array): Uint8Array {
  cipher.start({ iv: decodeLatin1(ZERO_IV) });
  // `update` processes every whole block. `finish` is not called, because it applies PKCS#7 padding.
  cipher.update(forge.util.createBuffer(decodeLatin1(input)));
  return encodeLatin1(cipher.output.getBytes());
}

/** Expands the 16-byte key K1 K2 to K1 K2 K1. */
function expandKey(key: Uint8Array): string {
  return decodeLatin1(concatBytes(key, key.subarray(0, DES_KEY_LENGTH)));
}

export function encryptTripleDes(key: Uint8Array, plaintext: Uint8Array): Uint8Array {
  return runCipher(forge.cipher.createCipher("3DES-CBC", expandKey(key)), plaintext);
}

export function decryptTripleDes(key: Uint8Array, ciphertext: Uint8Array): Uint8Array {
  return runCipher(forge.cipher.createDecipher("3DES-CBC", expandKey(key)), ciphertext);
}

/** ISO/IEC 9797-1 MAC algorithm 3: the DES CBC-MAC with K1, decrypted with K2, then encrypted with K1. */
export function calculateRetailMac(key: Uint8Array, paddedMessage: Uint8Array): Uint8Array {
  const key1 = decodeLatin1(key.subarray(0, DES_KEY_LENGTH));
  const key2 = decodeLatin1(key.subarray(DES_KEY_LENGTH));
  const cbcMac = runCipher(forge.cipher.createCipher("DES-CBC", key1), paddedMessage).subarray(
    -DES_BLOCK_LENGTH
  );
  const decryptedMac = runCipher(forge.cipher.createDecipher("DES-CBC", key2), cbcMac);
  return runCipher(forge.cipher.createCipher("DES-CBC", key1), decryptedMac);
}
