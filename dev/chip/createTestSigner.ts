import { p256 } from "@noble/curves/nist.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { ECParameters, ecdsaWithSHA256, id_ecPublicKey, id_secp256r1 } from "@peculiar/asn1-ecc";
import { id_sha256 } from "@peculiar/asn1-rsa";
import { AsnConvert } from "@peculiar/asn1-schema";
import { AlgorithmIdentifier, SubjectPublicKeyInfo } from "@peculiar/asn1-x509";
import { encodeLatin1 } from "@/chip/encoding/bytes";

export interface DocumentSigner {
  /** `null` omits the certificate from EF.SOD. */
  publicKey: SubjectPublicKeyInfo | null;
  hashOid: string;
  calculateHash(message: Uint8Array): Uint8Array;
  signatureAlgorithm: AlgorithmIdentifier;
  signMessage(message: Uint8Array): Uint8Array;
}

/** Returns an ECDSA signer for invented passports. Its private key is derived from a public string. */
export function createTestSigner(): DocumentSigner {
  const privateKey = sha256(encodeLatin1("Pierside test document signer"));
  const curve = AsnConvert.serialize(new ECParameters({ namedCurve: id_secp256r1 }));
  return {
    publicKey: new SubjectPublicKeyInfo({
      algorithm: new AlgorithmIdentifier({ algorithm: id_ecPublicKey, parameters: curve }),
      subjectPublicKey: p256.getPublicKey(privateKey, false).slice().buffer,
    }),
    hashOid: id_sha256,
    calculateHash: sha256,
    signatureAlgorithm: ecdsaWithSHA256,
    signMessage: (message) => p256.sign(message, privateKey, { format: "der", lowS: false }),
  };
}
