// Unparsed changes to the records of `buildVoyage()` and `buildPassenger()`.
import { randomUUID } from "node:crypto";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import type { PassengerFields } from "@/domain/schemas/passenger";
import type { PassengerPayload, PendingChange } from "@/domain/schemas/pendingChange";
import type { Signature } from "@/domain/schemas/signature";
import type { Override, StatusReason } from "@/domain/schemas/status";
import type { VoyageFields } from "@/domain/schemas/voyage";
import {
  buildDocumentCheck,
  buildPassenger,
  buildSignature,
  buildStaffUser,
  buildVoyage,
} from "@/test/support/builders";

type ChangeHeader = Omit<PendingChange, "entity" | "op" | "payload">;

function buildHeader(entityId: string): ChangeHeader {
  return {
    id: randomUUID(),
    entityId,
    voyageId: buildVoyage().id,
    deviceId: "a",
    authorId: buildStaffUser().id,
    baseVersion: 1,
    createdAt: "2027-06-03T11:00:00.000Z",
  };
}

function buildPassengerChange(payload: PassengerPayload, passengerId = buildPassenger().id): PendingChange {
  return { ...buildHeader(passengerId), entity: "passenger", op: "upsert", payload };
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
  return { ...buildHeader(buildPassenger().id), entity: "passenger", op: "delete", payload: {} };
}

export function buildDocumentCheckChange(overrides: Partial<DocumentCheck> = {}): PendingChange {
  return {
    ...buildHeader(randomUUID()),
    entity: "documentCheck",
    op: "upsert",
    payload: buildDocumentCheck(overrides),
  };
}

export function buildSignatureChange(overrides: Partial<Signature> = {}): PendingChange {
  return {
    ...buildHeader(randomUUID()),
    entity: "signature",
    op: "upsert",
    payload: buildSignature(overrides),
  };
}

export function buildVoyageChange(fields: Partial<VoyageFields>): PendingChange {
  return { ...buildHeader(buildVoyage().id), entity: "voyage", op: "upsert", payload: { fields } };
}

export function buildVoyageDeleteChange(): PendingChange {
  return { ...buildHeader(buildVoyage().id), entity: "voyage", op: "delete", payload: {} };
}
