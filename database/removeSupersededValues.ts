import { difference, pickBy } from "es-toolkit";
import { deleteQueuedChanges, selectIds } from "@/database/changeQueue";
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
  /** The applied changes of the same record that were queued after `change`. */
  laterChanges: PendingChange[];
}

function listAssignedFields(change: PendingChange): string[] {
  if ("fields" in change.payload) {
    return Object.keys(change.payload.fields);
  }
  const field = ASSIGNED_FIELD_BY_ACTION.get(getPassengerAction(change));
  return field ? [field] : [];
}

async function listUnappliedChanges(
  connection: Connection,
  appliedIds: string[]
): Promise<UnappliedChange[]> {
  const rows = await connection
    .selectFrom("queuedChanges as later")
    .innerJoin("queuedChanges as earlier", (join) =>
      join
        .onRef("earlier.voyageId", "=", "later.voyageId")
        .onRef("earlier.passengerId", "is", "later.passengerId")
        .onRef("earlier.sequence", "<", "later.sequence")
    )
    .select(["earlier.changeJson", sql<string>`json_group_array(json(later.changeJson))`.as("laterJson")])
    .where("later.id", "in", selectIds(appliedIds))
    .where("earlier.id", "not in", selectIds(appliedIds))
    .where("earlier.state", "!=", "accepted")
    .where("earlier.isCreate", "=", 0)
    .groupBy("earlier.id")
    .execute();
  return rows.map(({ changeJson, laterJson }) => ({
    change: JSON.parse(changeJson),
    laterChanges: JSON.parse(laterJson),
  }));
}

/**
 * Removes the values that the changes of `appliedIds` overwrite from the unapplied changes before them.
 * Otherwise a rejected undo would hide a later check-in, and a retry would revert it on the server.
 */
export async function removeSupersededValues(connection: Connection, appliedIds: string[]): Promise<void> {
  for (const { change, laterChanges } of await listUnappliedChanges(connection, appliedIds)) {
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
