import { randomUUID } from "node:crypto";
import type { AuditEntry } from "@/domain/schemas/auditEntry";
import { buildPassenger, buildStaffUser } from "@/test/support/builders";

/** Returns an edit of `buildPassenger()` that changed nothing. */
export function buildTestAuditEntry(overrides: Partial<AuditEntry> = {}): AuditEntry {
  const passenger = buildPassenger();
  const user = buildStaffUser();
  return {
    id: randomUUID(),
    passengerId: passenger.id,
    passengerVersion: passenger.version,
    action: "edit",
    byUser: user.id,
    byUserName: user.displayName,
    pushedBy: null,
    pushedByName: null,
    deviceId: "device-a",
    at: passenger.updatedAt,
    detail: "",
    status: "green",
    merged: false,
    changedValues: [],
    keptValues: [],
    ...overrides,
  };
}
