import type { AlgorithmIdentifier } from "@peculiar/asn1-x509";

export interface SignedMessage {
  /** RSASSA-PSS, or an algorithm whose OID determines the hash. */
  algorithm: AlgorithmIdentifier;
  message: Uint8Array;
  signature: Uint8Array;
}
