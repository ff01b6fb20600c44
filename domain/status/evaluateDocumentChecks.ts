import {
  type ComparedValues,
  type DocumentCheck,
  hasSameComparedValues,
} from "@/domain/schemas/documentCheck";
import type { PassengerFields } from "@/domain/schemas/passenger";

export type DocumentValues = ComparedValues & Pick<PassengerFields, "docExpiry">;

export interface DocumentEvaluation {
  /** The mismatches that no later match supersedes. */
  openMismatches: DocumentCheck[];
  /** The matches that compared the record's current values, if the latest such check confirms the record. */
  currentMatches: DocumentCheck[];
}

function isSuperseded(
  mismatch: DocumentCheck,
  laterMatch: DocumentCheck,
  currentValues: ComparedValues
): boolean {
  const isConcurrent =
    mismatch.deviceId !== laterMatch.deviceId && mismatch.passengerVersion > laterMatch.baseVersion;
  if (isConcurrent) {
    return false;
  }
  if (mismatch.method === "nfc" && laterMatch.method === "mrz") {
    // The comparison with currentValues reopens the mismatch when the record is edited away and back.
    return [laterMatch.comparedValues, currentValues].every(
      (values) => !hasSameComparedValues(mismatch.comparedValues, values)
    );
  }
  return true;
}

/** A `docExpiry` that was edited to a later date than the passport's could hide an expired passport. */
function confirmsRecord({ result, passportFields }: DocumentCheck, { docExpiry }: DocumentValues): boolean {
  const isExpiryExtended = docExpiry && passportFields.docExpiry && docExpiry > passportFields.docExpiry;
  return result === "match" && !isExpiryExtended;
}

/** Selects the checks that count for `currentValues`. `documentChecks` must be in the order of application. */
export function evaluateDocumentChecks(
  documentChecks: readonly DocumentCheck[],
  currentValues: DocumentValues
): DocumentEvaluation {
  let openMismatches: DocumentCheck[] = [];
  for (const check of documentChecks) {
    if (check.result === "mismatch") {
      openMismatches.push(check);
    } else {
      openMismatches = openMismatches.filter((mismatch) => !isSuperseded(mismatch, check, currentValues));
    }
  }
  const currentChecks = documentChecks.filter((check) =>
    hasSameComparedValues(check.comparedValues, currentValues)
  );
  const latestCheck = currentChecks.at(-1);
  const isConfirmed = latestCheck !== undefined && confirmsRecord(latestCheck, currentValues);
  const currentMatches = isConfirmed ? currentChecks.filter(({ result }) => result === "match") : [];
  return { openMismatches, currentMatches };
}
