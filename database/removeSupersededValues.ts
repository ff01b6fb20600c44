import { difference, pickBy } from "es-toolkit";
import { deleteQueuedChanges, selectIds } from "@/database/changeQueue";
import type { LocalDatabase } from "@/database/createLocalDatabase";
import { sql } from "@/database/kysely";
import type { Connection } from "@/database/schema";
import {
  getPassengerAction,
  type PassengerPayload,
  type PendingChange,
} from "@/domain/schemas/pendingChange";

const ASSIGNED_FIELD_BY_ACTION = new Map<PassengerPayload["action"] | null, string>([
  ["checkIn", "checkedIn"],
  ["undoCheckIn", "checkedIn"],
  ["override", "override"],
]);

interface UnappliedChange {
  change: PendingChange;
  /** The superseding changes of the same record, which were queued after `change`. */
  laterChanges: PendingChange[];
}

function listAssignedFields(change: PendingChange): string[] {
  if ("fields" in change.payload) {
    return Object.keys(change.payload.fields);
  }
  const field = ASSIGNED_FIELD_BY_ACTION.get(getPassengerAction(change));
  return field ? [field] : [];
}

async function listUnappliedChanges(connection: Connection, laterIds: string[]): Promise<UnappliedChange[]> {
  const rows = await connection
    .selectFrom("queuedChanges as later")
    .innerJoin("queuedChanges as earlier", (join) =>
      join
        .onRef("earlier.voyageId", "=", "later.voyageId")
        .onRef("earlier.passengerId", "is", "later.passengerId")
        .onRef("earlier.sequence", "<", "later.sequence")
    )
    .select(["earlier.changeJson", sql<string>`json_group_array(json(later.changeJson))`.as("laterJson")])
    .where("later.id", "in", selectIds(laterIds))
    .where("earlier.id", "not in", selectIds(laterIds))
    .where("earlier.state", "!=", "accepted")
    .where("earlier.isCreate", "=", 0)
    .groupBy("earlier.id")
    .execute();
  return rows.map(({ changeJson, laterJson }) => ({
    change: JSON.parse(changeJson),
    laterChanges: JSON.parse(laterJson),
  }));
}

async function removeValues(connection: Connection, unappliedChanges: UnappliedChange[]): Promise<void> {
  for (const { change, laterChanges } of unappliedChanges) {
    const assignedFields = listAssignedFields(change);
    const remainingFields = difference(assignedFields, laterChanges.flatMap(listAssignedFields));
    if (assignedFields.length > 0 && remainingFields.length === 0) {
      await deleteQueuedChanges(connection, [change.id]);
    } else if ("fields" in change.payload) {
      const fields = pickBy(change.payload.fields, (_value, field) => remainingFields.includes(field));
      await connection
        .updateTable("queuedChanges")
        .set({ changeJson: JSON.stringify({ ...change, payload: { ...change.payload, fields } }) })
        .where("id", "=", change.id)
        .execute();
    }
  }
}

/**
 * Removes the values that the changes of `appliedIds` overwrite from the unapplied changes before them.
 * Otherwise a rejected undo would hide a later check-in, and a retry would revert it on the server.
 */
export async function removeSupersededValues(connection: Connection, appliedIds: string[]): Promise<void> {
  await removeValues(connection, await listUnappliedChanges(connection, appliedIds));
}

/**
 * Does the same before the changes of `outgoingIds` are pushed, because the server can apply them without
 * the device's knowledge. An unapplied check-in stays until a later change is known to be applied.
 */
export async function removeValuesBeforePush(database: LocalDatabase, outgoingIds: string[]): Promise<void> {
  async function listSupersededChanges(connection: Connection): Promise<UnappliedChange[]> {
    const unappliedChanges = await listUnappliedChanges(connection, outgoingIds);
    return unappliedChanges.filter(({ change }) => getPassengerAction(change) !== "checkIn");
  }

  // Most pushes supersede nothing, and a write would run every live query again.
  if ((await database.read(listSupersededChanges)).length > 0) {
    await database.write(async (connection) =>
      removeValues(connection, await listSupersededChanges(connection))
    );
  }
}
