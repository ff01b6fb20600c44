import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import { type DocumentValues, evaluateDocumentChecks } from "@/domain/status/evaluateDocumentChecks";

/** Returns the check with `method` that counts for the status. An open mismatch takes precedence over a match. */
export function findEffectiveCheck(
  documentChecks: readonly DocumentCheck[],
  currentValues: DocumentValues,
  method: DocumentCheck["method"]
): DocumentCheck | null {
  const { currentMatches, openMismatches } = evaluateDocumentChecks(documentChecks, currentValues);
  return [...currentMatches, ...openMismatches].filter((check) => check.method === method).at(-1) ?? null;
}
