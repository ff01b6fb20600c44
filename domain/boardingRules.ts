import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { Signature } from "@/domain/schemas/signature";
import type { Voyage } from "@/domain/schemas/voyage";

export function hashRulesText(rulesText: string): string {
  return bytesToHex(sha256(utf8ToBytes(rulesText)));
}

/** Returns the text that `signature` was given for, or `null` if `voyage` has no such version and text. */
export function findSignedRulesText(signature: Signature, voyage: Voyage): string | null {
  const signedRules = voyage.rulesHistory.find(
    ({ version, textHash }) => version === signature.rulesVersion && textHash === signature.rulesTextHash
  );
  return signedRules?.text ?? null;
}

/** Returns the latest signature for the current rules of `voyage`. */
export function findCurrentSignature(signatures: readonly Signature[], voyage: Voyage): Signature | null {
  const currentSignatures = signatures.filter(
    (signature) =>
      signature.rulesVersion === voyage.rulesVersion && findSignedRulesText(signature, voyage) !== null
  );
  return currentSignatures.at(-1) ?? null;
}
