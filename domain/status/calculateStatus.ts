import { findCurrentSignature } from "@/domain/boardingRules";
import { isMinor, parseNotes } from "@/domain/minors";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Signature } from "@/domain/schemas/signature";
import { isRedReason, type Status, type StatusReason, statusReasonSchema } from "@/domain/schemas/status";
import type { Voyage } from "@/domain/schemas/voyage";
import { evaluateDocumentChecks } from "@/domain/status/evaluateDocumentChecks";
import { getMissingFields } from "@/domain/status/requiredFields";

export interface StatusInput {
  passenger: Passenger;
  voyage: Voyage;
  /** In the order of application. */
  documentChecks: readonly DocumentCheck[];
  signatures: readonly Signature[];
}

export type StatusResult = Pick<Passenger, "status" | "statusReasons" | "chipVerified">;

/** Returns true if a green override faces a red reason that the supervisor did not see. */
export function isOverrideInvalidated(passenger: Passenger, statusReasons: readonly StatusReason[]): boolean {
  return (
    passenger.override === "green" &&
    statusReasons.some((reason) => isRedReason(reason) && !passenger.overriddenReasonCodes.includes(reason))
  );
}

function resolveStatus(passenger: Passenger, statusReasons: readonly StatusReason[]): Status {
  if (passenger.override !== "none" && !isOverrideInvalidated(passenger, statusReasons)) {
    return passenger.override;
  }
  if (statusReasons.some(isRedReason)) {
    return "red";
  }
  return statusReasons.length > 0 ? "amber" : "green";
}

export function calculateStatus({
  passenger,
  voyage,
  documentChecks,
  signatures,
}: StatusInput): StatusResult {
  const { openMismatches, currentMatches } = evaluateDocumentChecks(documentChecks, passenger);
  const hasMismatch = openMismatches.length > 0;

  const isApplicable: Record<StatusReason, boolean> = {
    documentExpiresBeforeVoyageEnd: passenger.docExpiry !== null && passenger.docExpiry < voyage.endDate,
    documentMismatch: hasMismatch,
    unaccompaniedMinor:
      isMinor(passenger.birthDate, voyage) && parseNotes(passenger.notes).accompanyingAdult === null,
    documentNotChecked: documentChecks.length === 0,
    documentRecheckRequired: documentChecks.length > 0 && !hasMismatch && currentMatches.length === 0,
    requiredFieldsMissing: getMissingFields(passenger).length > 0,
    signatureMissing: signatures.length === 0,
    signatureStale: signatures.length > 0 && findCurrentSignature(signatures, voyage) === null,
  };
  const statusReasons = statusReasonSchema.options.filter((reason) => isApplicable[reason]);

  return {
    status: resolveStatus(passenger, statusReasons),
    statusReasons,
    chipVerified: !hasMismatch && currentMatches.some(({ method }) => method === "nfc"),
  };
}

/** A passenger is never checked out automatically; one whose status is no longer green needs review. */
export function needsReview(passenger: Pick<Passenger, "checkedIn" | "status">): boolean {
  return passenger.checkedIn && passenger.status !== "green";
}
