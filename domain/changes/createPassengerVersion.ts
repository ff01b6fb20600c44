import { buildAuditEntry, listChangedValues } from "@/domain/changes/buildAuditEntry";
import { NO_OVERRIDE } from "@/domain/changes/fieldTransitions";
import type { ChangeContext } from "@/domain/changes/types";
import { incrementVersion } from "@/domain/changes/versions";
import type { AuditEntry } from "@/domain/schemas/auditEntry";
import type { Passenger } from "@/domain/schemas/passenger";
import type { PendingChange } from "@/domain/schemas/pendingChange";
import { isOverrideInvalidated, type StatusResult } from "@/domain/status/calculateStatus";

export interface PassengerVersion {
  passenger: Passenger;
  /** One `overrideRemoved` entry, or none. */
  auditEntries: AuditEntry[];
}

/** Returns the next version of `previous` with `statusResult`, without an override that the result invalidates. */
export function createPassengerVersion(
  previous: Passenger,
  statusResult: StatusResult,
  change: PendingChange,
  context: ChangeContext
): PassengerVersion {
  const recalculated = incrementVersion({ ...previous, ...statusResult }, change, context);
  if (!isOverrideInvalidated(recalculated, recalculated.statusReasons)) {
    return { passenger: recalculated, auditEntries: [] };
  }
  const passenger = { ...recalculated, ...NO_OVERRIDE };
  const auditEntry = buildAuditEntry(passenger, change, context, {
    id: `${change.id}:overrideRemoved:${passenger.id}`,
    action: "overrideRemoved",
    changedValues: listChangedValues(recalculated, passenger),
  });
  return { passenger, auditEntries: [auditEntry] };
}
