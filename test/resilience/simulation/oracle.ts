// biome-ignore-all lint/suspicious/noMisplacedAssertion: The property test calls these functions.
// The expected results, derived from the action log and the order in which the server applied the changes.
// This file uses no merge code and no version number.
import assert from "node:assert/strict";
import { findPassengerDetails } from "@/database/queries/passengerDetails";
import type { AuditEntry } from "@/domain/schemas/auditEntry";
import type { PassengerFeedItem } from "@/server/storage/types";
import type { SimulatedDevice } from "@/test/resilience/simulation/SimulatedDevice";
import type { LoggedAction, Simulation } from "@/test/resilience/simulation/types";

function hasSeen({ actionLog }: Simulation, entry: AuditEntry, earlierEntry: AuditEntry): boolean {
  return actionLog.some(
    ({ changeId, seenChangeIds }) => changeId === entry.id && seenChangeIds.has(earlierEntry.id)
  );
}

/**
 * Returns true if `logged` was rejected, and its device later assigned each of its fields again.
 * Only a change that the server accepted supersedes a check-in.
 */
function isSuperseded({ actionLog, network }: Simulation, logged: LoggedAction): boolean {
  const acceptedIds = network.listAcceptedIds();
  const laterFields = actionLog
    .slice(actionLog.indexOf(logged) + 1)
    .filter(({ device, passengerId }) => device === logged.device && passengerId === logged.passengerId)
    .filter(({ changeId }) => logged.action !== "checkIn" || acceptedIds.includes(changeId))
    .flatMap(({ assignedFields }) => assignedFields);
  return (
    network.rejectedChangeIds.has(logged.changeId) &&
    logged.assignedFields.length > 0 &&
    logged.assignedFields.every((field) => laterFields.includes(field))
  );
}

export function assertActionsAppliedOnce(simulation: Simulation, auditEntries: AuditEntry[]): void {
  for (const logged of simulation.actionLog) {
    const entryCount = auditEntries.filter(({ id }) => id === logged.changeId).length;
    const isOptional = logged.isDiscarded || isSuperseded(simulation, logged);
    assert.ok(
      entryCount === 1 || (entryCount === 0 && isOptional),
      `${logged.action} ${logged.changeId} has ${entryCount} audit entries; expected 1`
    );
  }
}

/** An undo takes effect exactly if its author had seen every check-in that is in effect. */
export function assertCheckInsPreserved(
  simulation: Simulation,
  { passenger, auditEntries }: PassengerFeedItem
): void {
  let checkIns: AuditEntry[] = [];
  for (const entry of auditEntries) {
    if (entry.action === "checkIn") {
      checkIns.push(entry);
    } else if (entry.action === "undoCheckIn" && checkIns.every((each) => hasSeen(simulation, entry, each))) {
      checkIns = [];
    }
  }
  const [firstCheckIn] = checkIns;
  assert.deepEqual(
    [passenger.checkedIn, passenger.checkedInBy, passenger.checkedInAt],
    firstCheckIn ? [true, firstCheckIn.byUser, firstCheckIn.at] : [false, null, null],
    `Passenger ${passenger.id} has checkedIn ${passenger.checkedIn}; expected check-in ${firstCheckIn?.id ?? "none"}`
  );
}

/** An edit replaces a cabin exactly if its author had seen the edit that assigned it. */
export function assertCabinEditsMerged(simulation: Simulation, { auditEntries }: PassengerFeedItem): void {
  let lastEdit: AuditEntry | null = null;
  for (const entry of auditEntries) {
    const hasConflict = lastEdit !== null && !hasSeen(simulation, entry, lastEdit);
    if (entry.changedValues.some(({ field }) => field === "cabin")) {
      assert.ok(!hasConflict, `Edit ${entry.id} replaced a cabin that its author had not seen`);
      lastEdit = entry;
    } else if (entry.keptValues.some(({ field }) => field === "cabin")) {
      assert.ok(hasConflict, `The cabin of edit ${entry.id} was ignored without a conflict`);
    }
  }
}

/** Holds after every step: a device shows its own check-in until someone who has seen it undoes it. */
export async function assertOwnCheckInsVisible(
  { actionLog }: Simulation,
  device: SimulatedDevice
): Promise<void> {
  const undos = actionLog.filter(({ action }) => action === "undoCheckIn");
  const checkIns = actionLog
    .filter((logged) => logged.device === device && logged.action === "checkIn" && !logged.isDiscarded)
    .filter(
      ({ changeId, passengerId }) =>
        !undos.some((undo) => undo.passengerId === passengerId && undo.seenChangeIds.has(changeId))
    );
  for (const { changeId, passengerId } of checkIns) {
    const details = await device.services.database.read((connection) =>
      findPassengerDetails(connection, passengerId)
    );
    assert.ok(
      details?.passenger.checkedIn && !details.passenger.deleted && !details.voyage.deleted,
      `Check-in ${changeId} is not visible on its own device`
    );
  }
}
