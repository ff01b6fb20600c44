// Passive authentication (ICAO 9303-11 §5.1), except that the signer's certificate is not traced to a country.
import { equalBytes } from "@noble/curves/utils.js";
import { maxBy, minBy } from "es-toolkit";
import { UnsupportedAlgorithmError } from "@/chip/errors";
import { getHashAlgorithm } from "@/chip/integrity/hashAlgorithms";
import type { Sod } from "@/chip/integrity/parseSod";
import { verifyMessageDigest, verifySignerSignature } from "@/chip/integrity/signerChecks";
import type { IntegrityStatus } from "@/chip/types";

const STATUSES_BY_SEVERITY: readonly IntegrityStatus[] = ["valid", "unsupported", "invalid"];
/** Bounds the CPU time. A passport holds the signer's certificate, and rarely also its issuer's. */
const MAX_CERTIFICATE_COUNT = 4;

function getSeverity(status: IntegrityStatus): number {
  return STATUSES_BY_SEVERITY.indexOf(status);
}

/** Any error other than an unknown algorithm means that a key, a signature or a parameter is malformed. */
function runCheck(verify: () => boolean): IntegrityStatus {
  try {
    return verify() ? "valid" : "invalid";
  } catch (error) {
    return error instanceof UnsupportedAlgorithmError ? "unsupported" : "invalid";
  }
}

/** A data group must be absent from both the chip and EF.SOD, or match its hash. */
function verifyDataGroup(sod: Sod, dataGroupNumber: number, file: Uint8Array): boolean {
  const entries = sod.dataGroupHashes.filter((entry) => entry.dataGroupNumber === dataGroupNumber);
  if (entries.length === 0 || file.length === 0) {
    return entries.length === 0 && file.length === 0;
  }
  const fileHash = getHashAlgorithm(sod.hashOid).hash(file);
  return entries.every(({ hash }) => equalBytes(hash, fileHash));
}

/** No certificate is trusted more than another, so any one that verifies the signature is the signer's. */
function checkSignature({ signerInfo, publicKeys }: Sod): IntegrityStatus {
  const statuses = publicKeys
    .slice(0, MAX_CERTIFICATE_COUNT)
    .map((publicKey) => runCheck(() => verifySignerSignature(signerInfo, publicKey)));
  return minBy(statuses, getSeverity) ?? "unsupported";
}

/**
 * Runs every check and returns the most severe status, so an unknown algorithm cannot hide a failed check.
 * `dataGroups` maps the number of each requested data group to its bytes, which are empty if it is absent.
 */
export function checkIntegrity(
  sod: Sod | null,
  dataGroups: ReadonlyMap<number, Uint8Array>
): IntegrityStatus {
  if (!sod) {
    return "invalid";
  }
  const dataGroupStatuses = Array.from(dataGroups, ([dataGroupNumber, file]) =>
    runCheck(() => verifyDataGroup(sod, dataGroupNumber, file))
  );
  return maxBy(
    [runCheck(() => verifyMessageDigest(sod)), checkSignature(sod), ...dataGroupStatuses],
    getSeverity
  );
}
