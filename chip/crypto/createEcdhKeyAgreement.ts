import { type WeierstrassPoint, weierstrass } from "@noble/curves/abstract/weierstrass.js";
import type { CurveParameters } from "@/chip/crypto/curves";
import type { KeyAgreement } from "@/chip/crypto/keyAgreement";
import { encodeTlv } from "@/chip/encoding/tlv";
import { ProtocolError } from "@/chip/errors";

const PUBLIC_POINT_TAG = 0x86;
const IS_COMPRESSED = false;

export function createEcdhKeyAgreement(parameters: CurveParameters): KeyAgreement {
  const Point = weierstrass(parameters);
  // Point.BASE would precompute a table, which costs more than the single multiplication that follows.
  const generator = Point.fromAffine({ x: parameters.Gx, y: parameters.Gy });

  function calculateSharedPoint(privateKey: bigint, peerPublicKey: Uint8Array): WeierstrassPoint<bigint> {
    try {
      return Point.fromBytes(peerPublicKey).multiply(privateKey);
    } catch (cause) {
      throw new ProtocolError("peerPublicKey is not a point on the curve", { cause });
    }
  }

  return {
    order: parameters.n,
    calculatePublicKey: (privateKey) => generator.multiply(privateKey).toBytes(IS_COMPRESSED),
    calculateSharedSecret: (privateKey, peerPublicKey) =>
      Point.Fp.toBytes(calculateSharedPoint(privateKey, peerPublicKey).x),
    mapGenerator(nonce, privateKey, peerPublicKey) {
      const scalar = nonce % parameters.n;
      const noncePoint = scalar === 0n ? Point.ZERO : generator.multiply(scalar);
      const mappedGenerator = noncePoint.add(calculateSharedPoint(privateKey, peerPublicKey));
      if (mappedGenerator.is0()) {
        throw new ProtocolError("Mapped generator is the point at infinity");
      }
      const { x, y } = mappedGenerator.toAffine();
      return createEcdhKeyAgreement({ ...parameters, Gx: x, Gy: y });
    },
    encodePublicKey: (publicKey) => encodeTlv(PUBLIC_POINT_TAG, publicKey),
  };
}
