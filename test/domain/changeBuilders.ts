// Unparsed changes to the records of `buildVoyage()` and `buildPassenger()`.
import { randomUUID } from "node:crypto";
import {
  type ChangeDraft,
  draftDelete,
  draftDocumentCheck,
  draftPassengerUpsert,
  draftSignature,
  draftVoyageUpsert,
} from "@/dev/seed/changeDrafts";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import type { PassengerFields } from "@/domain/schemas/passenger";
import type { PassengerPayload, PendingChange } from "@/domain/schemas/pendingChange";
import type { Signature } from "@/domain/schemas/signature";
import type { Override, StatusReason } from "@/domain/schemas/status";
import type { VoyageFields } from "@/domain/schemas/voyage";
import { completeChange } from "@/test/support/api/pendingChanges";
import {
  buildDocumentCheck,
  buildPassenger,
  buildSignature,
  buildStaffUser,
  buildVoyage,
} from "@/test/support/builders";

function buildChange(draft: ChangeDraft): PendingChange {
  return completeChange(draft, {
    deviceId: "a",
    authorId: buildStaffUser().id,
    createdAt: "2027-06-03T11:00:00.000Z",
  });
}

function buildPassengerChange(payload: PassengerPayload, passengerId = buildPassenger().id): PendingChange {
  return buildChange(draftPassengerUpsert(buildPassenger({ id: passengerId }), payload));
}

export function buildCreateChange(
  fields: Extract<PassengerPayload, { action: "create" }>["fields"]
): PendingChange {
  return buildPassengerChange({ action: "create", fields }, randomUUID());
}

export function buildEditChange(fields: Partial<PassengerFields>): PendingChange {
  return buildPassengerChange({ action: "edit", fields });
}

export function buildCheckInChange(): PendingChange {
  return buildPassengerChange({ action: "checkIn" });
}

export function buildUndoChange(reason = "Wrong passenger"): PendingChange {
  return buildPassengerChange({ action: "undoCheckIn", reason });
}

export function buildOverrideChange(
  override: Override,
  overriddenReasonCodes: StatusReason[] = [],
  reason = "Approved by the purser"
): PendingChange {
  return buildPassengerChange({ action: "override", override, reason, overriddenReasonCodes });
}

export function buildDeleteChange(): PendingChange {
  return buildChange(draftDelete(buildPassenger()));
}

export function buildDocumentCheckChange(overrides: Partial<DocumentCheck> = {}): PendingChange {
  return buildChange(draftDocumentCheck(buildPassenger(), randomUUID(), buildDocumentCheck(overrides)));
}

export function buildSignatureChange(overrides: Partial<Signature> = {}): PendingChange {
  return buildChange(draftSignature(buildPassenger(), randomUUID(), buildSignature(overrides)));
}

export function buildVoyageChange(fields: Partial<VoyageFields>): PendingChange {
  return buildChange(draftVoyageUpsert(buildVoyage(), fields));
}

export function buildVoyageDeleteChange(): PendingChange {
  return buildChange(draftDelete(buildVoyage()));
}
