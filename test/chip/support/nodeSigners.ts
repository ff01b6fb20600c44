// Document signers on node:crypto, which shares no code with the reader's verification.
import {
  constants,
  createHash,
  generateKeyPairSync,
  type KeyPairKeyObjectResult,
  type SigningOptions,
  sign,
} from "node:crypto";
import { id_mgf1, id_RSASSA_PSS, RsaSaPssParams } from "@peculiar/asn1-rsa";
import { AsnConvert } from "@peculiar/asn1-schema";
import { AlgorithmIdentifier, SubjectPublicKeyInfo } from "@peculiar/asn1-x509";
import { once } from "es-toolkit";
import type { DocumentSigner } from "@/dev/chip/createTestSigner";

const OIDS = {
  md5: { hash: "1.2.840.113549.2.5", rsa: "1.2.840.113549.1.1.4" },
  sha1: { hash: "1.3.14.3.2.26", rsa: "1.2.840.113549.1.1.5", ecdsa: "1.2.840.10045.4.1" },
  sha224: { hash: "2.16.840.1.101.3.4.2.4", rsa: "1.2.840.113549.1.1.14", ecdsa: "1.2.840.10045.4.3.1" },
  sha256: { hash: "2.16.840.1.101.3.4.2.1", rsa: "1.2.840.113549.1.1.11", ecdsa: "1.2.840.10045.4.3.2" },
  sha384: { hash: "2.16.840.1.101.3.4.2.2", rsa: "1.2.840.113549.1.1.12", ecdsa: "1.2.840.10045.4.3.3" },
  sha512: { hash: "2.16.840.1.101.3.4.2.3", rsa: "1.2.840.113549.1.1.13", ecdsa: "1.2.840.10045.4.3.4" },
};
type HashName = keyof typeof OIDS;

const getRsaKeyPair = once(() => generateKeyPairSync("rsa", { modulusLength: 2048 }));

function createSigner(
  { publicKey, privateKey }: KeyPairKeyObjectResult,
  hashName: HashName,
  signatureAlgorithm: Partial<AlgorithmIdentifier>,
  signingOptions: SigningOptions = {}
): DocumentSigner {
  return {
    publicKey: AsnConvert.parse(
      new Uint8Array(publicKey.export({ type: "spki", format: "der" })),
      SubjectPublicKeyInfo
    ),
    hashOid: OIDS[hashName].hash,
    calculateHash: (message) => new Uint8Array(createHash(hashName).update(message).digest()),
    signatureAlgorithm: new AlgorithmIdentifier(signatureAlgorithm),
    signMessage: (message) => new Uint8Array(sign(hashName, message, { key: privateKey, ...signingOptions })),
  };
}

export function createPkcs1Signer(hashName: HashName, algorithm = OIDS[hashName].rsa): DocumentSigner {
  return createSigner(getRsaKeyPair(), hashName, { algorithm, parameters: null });
}

export function createPssSigner(hashName: HashName, saltLength: number): DocumentSigner {
  const hashAlgorithm = new AlgorithmIdentifier({ algorithm: OIDS[hashName].hash, parameters: null });
  const maskGenAlgorithm = new AlgorithmIdentifier({
    algorithm: id_mgf1,
    parameters: AsnConvert.serialize(hashAlgorithm),
  });
  const parameters = AsnConvert.serialize(
    new RsaSaPssParams({ hashAlgorithm, maskGenAlgorithm, saltLength })
  );
  const signingOptions = { padding: constants.RSA_PKCS1_PSS_PADDING, saltLength };
  return createSigner(getRsaKeyPair(), hashName, { algorithm: id_RSASSA_PSS, parameters }, signingOptions);
}

export function createEcdsaSigner(
  hashName: Exclude<HashName, "md5">,
  namedCurve: string,
  paramEncoding: "explicit" | "named" = "explicit"
): DocumentSigner {
  const keyPair = generateKeyPairSync("ec", { namedCurve, paramEncoding });
  return createSigner(keyPair, hashName, { algorithm: OIDS[hashName].ecdsa });
}
