import { bytesToNumberBE } from "@noble/curves/utils.js";
import { id_mgf1, id_RSASSA_PSS, RSAPublicKey, RsaSaPssParams } from "@peculiar/asn1-rsa";
import { AsnConvert } from "@peculiar/asn1-schema";
import { AlgorithmIdentifier, type SubjectPublicKeyInfo } from "@peculiar/asn1-x509";
import { mgf1, PSS, type Signer } from "micro-rsa-dsa-dh/rsa.js";
import { UnsupportedAlgorithmError } from "@/chip/errors";
import { getHashAlgorithm } from "@/chip/integrity/hashAlgorithms";
import type { SignedMessage } from "@/chip/integrity/types";

/** Builds the scheme that RSASSA-PSS-params describe (RFC 4055 §3.1). */
function createPssScheme({ parameters }: AlgorithmIdentifier): Signer {
  const { hashAlgorithm, maskGenAlgorithm, saltLength } = parameters
    ? AsnConvert.parse(parameters, RsaSaPssParams)
    : new RsaSaPssParams();
  if (maskGenAlgorithm.algorithm !== id_mgf1 || !maskGenAlgorithm.parameters) {
    throw new UnsupportedAlgorithmError(
      `Mask generation function ${maskGenAlgorithm.algorithm} is not supported`
    );
  }
  const { hash } = getHashAlgorithm(hashAlgorithm.algorithm);
  // The library enforces this limit of FIPS 186-5 by returning false, even for a correct signature.
  if (saltLength > hash.outputLen) {
    throw new UnsupportedAlgorithmError(`saltLength ${saltLength} exceeds the hash length ${hash.outputLen}`);
  }
  const maskHashOid = AsnConvert.parse(maskGenAlgorithm.parameters, AlgorithmIdentifier).algorithm;
  return PSS(hash, mgf1(getHashAlgorithm(maskHashOid).hash), saltLength);
}

export function verifyRsaSignature(
  { algorithm, message, signature }: SignedMessage,
  publicKey: SubjectPublicKeyInfo
): boolean {
  const scheme =
    algorithm.algorithm === id_RSASSA_PSS
      ? createPssScheme(algorithm)
      : getHashAlgorithm(algorithm.algorithm).pkcs1Scheme;
  const { modulus, publicExponent } = AsnConvert.parse(publicKey.subjectPublicKey, RSAPublicKey);
  const key = {
    n: bytesToNumberBE(new Uint8Array(modulus)),
    e: bytesToNumberBE(new Uint8Array(publicExponent)),
  };
  return scheme.verify(key, message, signature);
}
