import { ecdsa, weierstrass } from "@noble/curves/abstract/weierstrass.js";
import { bytesToNumberBE } from "@noble/curves/utils.js";
import { ECParameters, type SpecifiedECDomain } from "@peculiar/asn1-ecc";
import { AsnConvert } from "@peculiar/asn1-schema";
import type { SubjectPublicKeyInfo } from "@peculiar/asn1-x509";
import { CURVES, type CurveParameters } from "@/chip/crypto/curves";
import { ProtocolError, UnsupportedAlgorithmError } from "@/chip/errors";
import { getHashAlgorithm } from "@/chip/integrity/hashAlgorithms";
import type { SignedMessage } from "@/chip/integrity/types";

/** The order alone would not distinguish a brainpool curve from its twisted form. */
function isSameCurve({ order, curve }: SpecifiedECDomain, { n, b }: CurveParameters): boolean {
  return bytesToNumberBE(new Uint8Array(order)) === n && bytesToNumberBE(new Uint8Array(curve.b)) === b;
}

/**
 * Passports spell out their curve (ICAO 9303-12 §4.1.6.3). The values only select a standardized
 * curve, so no arithmetic runs on parameters that the chip chose.
 */
function identifyCurve({ algorithm }: SubjectPublicKeyInfo): CurveParameters {
  if (!algorithm.parameters) {
    throw new ProtocolError("EC public key has no curve parameters");
  }
  const { namedCurve, specifiedCurve } = AsnConvert.parse(algorithm.parameters, ECParameters);
  const curve = CURVES.find(({ oid, parameters }) =>
    specifiedCurve ? isSameCurve(specifiedCurve, parameters) : oid === namedCurve
  );
  if (!curve) {
    throw new UnsupportedAlgorithmError(`Curve ${namedCurve ?? "with explicit parameters"} is not supported`);
  }
  return curve.parameters;
}

export function verifyEcdsaSignature(
  { algorithm, message, signature }: SignedMessage,
  publicKey: SubjectPublicKeyInfo
): boolean {
  const scheme = ecdsa(weierstrass(identifyCurve(publicKey)), getHashAlgorithm(algorithm.algorithm).hash);
  // Document signers do not normalize S, so about half of all signatures have a high S.
  return scheme.verify(signature, message, new Uint8Array(publicKey.subjectPublicKey), {
    format: "der",
    lowS: false,
  });
}
