import type { ChangeContext } from "@/domain/changes/types";
import { type AuditEntry, auditedFieldSchema } from "@/domain/schemas/auditEntry";
import type { Passenger } from "@/domain/schemas/passenger";
import type { PendingChange } from "@/domain/schemas/pendingChange";

export function listChangedValues(previous: Passenger, next: Passenger): AuditEntry["changedValues"] {
  return auditedFieldSchema.options
    .filter((field) => previous[field] !== next[field])
    .map((field) => ({ field, previousValue: previous[field], value: next[field] }));
}

/** Returns the audit entry of `change`. `passenger` is the record as the change leaves it. */
export function buildAuditEntry(
  passenger: Passenger,
  change: PendingChange,
  { author, sender }: ChangeContext,
  details: Pick<AuditEntry, "action"> & Partial<AuditEntry>
): AuditEntry {
  const isPushedByAuthor = sender.id === author.id;
  return {
    id: change.id,
    passengerId: passenger.id,
    passengerVersion: passenger.version,
    byUser: author.id,
    byUserName: author.displayName,
    pushedBy: isPushedByAuthor ? null : sender.id,
    pushedByName: isPushedByAuthor ? null : sender.displayName,
    deviceId: change.deviceId,
    at: change.createdAt,
    detail: "",
    status: passenger.status,
    merged: false,
    changedValues: [],
    keptValues: [],
    ...details,
  };
}
