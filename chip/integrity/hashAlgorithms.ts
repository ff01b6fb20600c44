import { sha1 } from "@noble/hashes/legacy.js";
import { sha224, sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import type { CHash } from "@noble/hashes/utils.js";
import {
  id_ecdsaWithSHA1,
  id_ecdsaWithSHA224,
  id_ecdsaWithSHA256,
  id_ecdsaWithSHA384,
  id_ecdsaWithSHA512,
} from "@peculiar/asn1-ecc";
import {
  id_sha1,
  id_sha1WithRSAEncryption,
  id_sha224,
  id_sha224WithRSAEncryption,
  id_sha256,
  id_sha256WithRSAEncryption,
  id_sha384,
  id_sha384WithRSAEncryption,
  id_sha512,
  id_sha512WithRSAEncryption,
} from "@peculiar/asn1-rsa";
import {
  PKCS1_SHA1,
  PKCS1_SHA224,
  PKCS1_SHA256,
  PKCS1_SHA384,
  PKCS1_SHA512,
  type Signer,
} from "micro-rsa-dsa-dh/rsa.js";
import { UnsupportedAlgorithmError } from "@/chip/errors";

interface HashAlgorithm {
  /** The OID of the hash, then those of the signature algorithms that imply it. */
  oids: readonly string[];
  hash: CHash;
  pkcs1Scheme: Signer;
}

const HASH_ALGORITHMS: readonly HashAlgorithm[] = [
  { oids: [id_sha1, id_sha1WithRSAEncryption, id_ecdsaWithSHA1], hash: sha1, pkcs1Scheme: PKCS1_SHA1 },
  {
    oids: [id_sha224, id_sha224WithRSAEncryption, id_ecdsaWithSHA224],
    hash: sha224,
    pkcs1Scheme: PKCS1_SHA224,
  },
  {
    oids: [id_sha256, id_sha256WithRSAEncryption, id_ecdsaWithSHA256],
    hash: sha256,
    pkcs1Scheme: PKCS1_SHA256,
  },
  {
    oids: [id_sha384, id_sha384WithRSAEncryption, id_ecdsaWithSHA384],
    hash: sha384,
    pkcs1Scheme: PKCS1_SHA384,
  },
  {
    oids: [id_sha512, id_sha512WithRSAEncryption, id_ecdsaWithSHA512],
    hash: sha512,
    pkcs1Scheme: PKCS1_SHA512,
  },
];

export function getHashAlgorithm(oid: string): HashAlgorithm {
  const algorithm = HASH_ALGORITHMS.find(({ oids }) => oids.includes(oid));
  if (!algorithm) {
    throw new UnsupportedAlgorithmError(`Algorithm ${oid} is not supported`);
  }
  return algorithm;
}
