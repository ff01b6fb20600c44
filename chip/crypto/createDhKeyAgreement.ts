import { pow } from "@noble/curves/abstract/modular.js";
import { bytesToNumberBE, numberToBytesBE } from "@noble/curves/utils.js";
import type { DhParameters } from "@/chip/crypto/dhGroups";
import type { KeyAgreement } from "@/chip/crypto/keyAgreement";
import { encodeUnsigned } from "@/chip/encoding/bytes";
import { encodeTlv } from "@/chip/encoding/tlv";
import { ProtocolError } from "@/chip/errors";

const PUBLIC_VALUE_TAG = 0x84;

export function createDhKeyAgreement({ prime, generator, order }: DhParameters): KeyAgreement {
  const fieldLength = encodeUnsigned(prime).length;

  function calculateSharedValue(privateKey: bigint, peerPublicKey: Uint8Array): bigint {
    const peerValue = bytesToNumberBE(peerPublicKey);
    // Public key validation, RFC 2631 §2.1.5.
    if (peerValue <= 1n || peerValue >= prime || pow(peerValue, order, prime) !== 1n) {
      throw new ProtocolError("peerPublicKey is not in the prime-order subgroup");
    }
    return pow(peerValue, privateKey, prime);
  }

  return {
    order,
    calculatePublicKey: (privateKey) => encodeUnsigned(pow(generator, privateKey, prime)),
    calculateSharedSecret: (privateKey, peerPublicKey) =>
      numberToBytesBE(calculateSharedValue(privateKey, peerPublicKey), fieldLength),
    mapGenerator(nonce, privateKey, peerPublicKey) {
      const sharedValue = calculateSharedValue(privateKey, peerPublicKey);
      const mappedGenerator = (pow(generator, nonce % order, prime) * sharedValue) % prime;
      if (mappedGenerator === 1n) {
        throw new ProtocolError("Mapped generator is 1");
      }
      return createDhKeyAgreement({ prime, generator: mappedGenerator, order });
    },
    // Unlike the shared secret, an integer in a data object has no leading zeros (ICAO 9303-11 §9.4.1).
    encodePublicKey: (publicKey) => encodeTlv(PUBLIC_VALUE_TAG, encodeUnsigned(bytesToNumberBE(publicKey))),
  };
}
