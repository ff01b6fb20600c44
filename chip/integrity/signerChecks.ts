// A CMS signature covers the signed attributes, and their messageDigest covers the content (RFC 5652 §5.4).
import { equalBytes } from "@noble/curves/utils.js";
import { id_messageDigest, type SignerInfo } from "@peculiar/asn1-cms";
import { id_ecPublicKey } from "@peculiar/asn1-ecc";
import { id_RSASSA_PSS, id_rsaEncryption } from "@peculiar/asn1-rsa";
import { AsnConvert } from "@peculiar/asn1-schema";
import type { SubjectPublicKeyInfo } from "@peculiar/asn1-x509";
import { ASN1_TAG, encodeTlv, getTlvValue } from "@/chip/encoding/tlv";
import { UnsupportedAlgorithmError } from "@/chip/errors";
import { getHashAlgorithm } from "@/chip/integrity/hashAlgorithms";
import type { Sod } from "@/chip/integrity/parseSod";
import type { SignedMessage } from "@/chip/integrity/types";
import { verifyEcdsaSignature } from "@/chip/integrity/verifyEcdsaSignature";
import { verifyRsaSignature } from "@/chip/integrity/verifyRsaSignature";

/** As a signature algorithm these name only the key type, and `digestAlgorithm` gives the hash. */
const KEY_TYPE_OIDS: readonly string[] = [id_rsaEncryption, id_ecPublicKey];

export function verifyMessageDigest({ signerInfo, signedContent }: Sod): boolean {
  const attributeValue = signerInfo.signedAttrs?.find(({ attrType }) => attrType === id_messageDigest)
    ?.attrValues[0];
  if (!attributeValue) {
    return false;
  }
  const signedDigest = getTlvValue(new Uint8Array(attributeValue), ASN1_TAG.octetString);
  return equalBytes(signedDigest, getHashAlgorithm(signerInfo.digestAlgorithm.algorithm).hash(signedContent));
}

/** Uses SignerInfo's algorithm. The certificate's describes the issuer's signature, and can differ. */
function extractSignedMessage({
  signedAttrs = [],
  signatureAlgorithm,
  digestAlgorithm,
  signature,
}: SignerInfo): SignedMessage {
  const encodedAttributes = signedAttrs.map((attribute) => new Uint8Array(AsnConvert.serialize(attribute)));
  return {
    algorithm: KEY_TYPE_OIDS.includes(signatureAlgorithm.algorithm) ? digestAlgorithm : signatureAlgorithm,
    // The attributes are stored with the tag [0], but signed with the tag of a SET.
    message: encodeTlv(ASN1_TAG.set, ...encodedAttributes),
    signature: new Uint8Array(signature.buffer),
  };
}

export function verifySignerSignature(signerInfo: SignerInfo, publicKey: SubjectPublicKeyInfo): boolean {
  const keyOid = publicKey.algorithm.algorithm;
  if (keyOid === id_ecPublicKey) {
    return verifyEcdsaSignature(extractSignedMessage(signerInfo), publicKey);
  }
  if (keyOid === id_rsaEncryption || keyOid === id_RSASSA_PSS) {
    return verifyRsaSignature(extractSignedMessage(signerInfo), publicKey);
  }
  throw new UnsupportedAlgorithmError(`Public key algorithm ${keyOid} is not supported`);
}
