import { bitLen, bytesToNumberBE } from "@noble/curves/utils.js";
import type { GetRandomBytes } from "@/chip/types";

/** Each candidate is accepted with a probability above 1/2. */
const MAX_CANDIDATE_COUNT = 128;

/** Diffie-Hellman in one group with one generator. An invalid `peerPublicKey` throws `ProtocolError`. */
export interface KeyAgreement {
  order: bigint;
  calculatePublicKey(privateKey: bigint): Uint8Array;
  /** Returns the secret padded to the field length, so leading zeros are kept. */
  calculateSharedSecret(privateKey: bigint, peerPublicKey: Uint8Array): Uint8Array;
  /** Generic mapping (ICAO 9303-11 §4.4.3.3.1): returns the same group with a generator derived from `nonce`. */
  mapGenerator(nonce: bigint, privateKey: bigint, peerPublicKey: Uint8Array): KeyAgreement;
  /** Returns the TLV that represents `publicKey` in an authentication token (ICAO 9303-11 §9.4). */
  encodePublicKey(publicKey: Uint8Array): Uint8Array;
}

export interface KeyPair {
  privateKey: bigint;
  publicKey: Uint8Array;
}

/** Draws a uniform private key from 1 to `order` - 1 by rejection sampling. */
export function generateKeyPair(keyAgreement: KeyAgreement, getRandomBytes: GetRandomBytes): KeyPair {
  const bitCount = bitLen(keyAgreement.order);
  for (let candidateIndex = 0; candidateIndex < MAX_CANDIDATE_COUNT; candidateIndex += 1) {
    const privateKey = BigInt.asUintN(bitCount, bytesToNumberBE(getRandomBytes(Math.ceil(bitCount / 8))));
    if (privateKey > 0n && privateKey < keyAgreement.order) {
      return { privateKey, publicKey: keyAgreement.calculatePublicKey(privateKey) };
    }
  }
  throw new Error(`getRandomBytes returned no valid private key in ${MAX_CANDIDATE_COUNT} calls`);
}
