import { pickBy } from "es-toolkit";
import type { PassengerTransition, UserReference } from "@/domain/changes/types";
import { assignFields, getNextVersion } from "@/domain/changes/versions";
import { isMinor, parseNotes } from "@/domain/minors";
import { hasSameComparedValues } from "@/domain/schemas/documentCheck";
import type { Passenger } from "@/domain/schemas/passenger";
import type { PendingChange } from "@/domain/schemas/pendingChange";
import type { Voyage } from "@/domain/schemas/voyage";

type DocumentCheckChange = Extract<PendingChange, { entity: "documentCheck" }>;
type SignatureChange = Extract<PendingChange, { entity: "signature" }>;

/**
 * Fills the blank fields from the passport, and always takes its `docExpiry`, so that a booking cannot
 * hide an expired passport. Copies nothing if the record was edited to another identity since the check.
 */
function copyPassportFields(passenger: Passenger, change: DocumentCheckChange): Passenger {
  const { passportFields, comparedValues } = change.payload;
  const copiedFields = pickBy(
    passportFields,
    (value, field) => Boolean(value) && (passenger[field] === null || field === "docExpiry")
  );
  const filledPassenger = assignFields(passenger, copiedFields, change);
  return hasSameComparedValues(filledPassenger, comparedValues) ? filledPassenger : passenger;
}

export function applyDocumentCheck(
  passenger: Passenger,
  change: DocumentCheckChange,
  author: UserReference
): PassengerTransition {
  const documentCheck = {
    ...change.payload,
    id: change.entityId,
    passengerVersion: getNextVersion(passenger),
    baseVersion: change.baseVersion,
    deviceId: change.deviceId,
    checkedAt: change.createdAt,
    checkedBy: author.id,
    checkedByName: author.displayName,
  };
  return {
    action: "documentCheck",
    passenger: documentCheck.result === "match" ? copyPassportFields(passenger, change) : passenger,
    addedDocumentChecks: [documentCheck],
  };
}

export function applySignature(
  passenger: Passenger,
  voyage: Voyage,
  change: SignatureChange,
  author: UserReference
): PassengerTransition {
  const signature = {
    ...change.payload,
    id: change.entityId,
    passengerVersion: getNextVersion(passenger),
    signerName: isMinor(passenger.birthDate, voyage) ? parseNotes(passenger.notes).accompanyingAdult : null,
    signedAt: change.createdAt,
    capturedBy: author.id,
    capturedByName: author.displayName,
  };
  return { action: "signature", passenger, addedSignatures: [signature] };
}
