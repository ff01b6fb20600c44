import { pick } from "es-toolkit";
import type { Services } from "@/commands/createServices";
import { updateQueue } from "@/commands/submitChange";
import { deleteQueuedChanges, listQueuedChanges, requeueChange } from "@/database/changeQueue";
import { listRejectedChanges } from "@/database/queries/rejectedChanges";
import { listPassengers } from "@/database/readRecords";
import { replayQueuedChanges } from "@/database/replayQueuedChanges";
import type { Connection } from "@/database/schema";
import { assertPermission } from "@/domain/permissions";
import { type PassengerField, passengerFieldsSchema } from "@/domain/schemas/passenger";
import type { PassengerPayload, PendingChange } from "@/domain/schemas/pendingChange";

type PassengerUpsert = Extract<PendingChange, { entity: "passenger"; op: "upsert" }>;
type PassengerFieldChange = Omit<PassengerUpsert, "payload"> & {
  payload: Extract<PassengerPayload, { action: "create" | "edit" }>;
};

export function isPassengerFieldChange(change: PendingChange): change is PassengerFieldChange {
  return change.entity === "passenger" && "fields" in change.payload;
}

/**
 * If a create or edit of the passenger was rejected, resubmits it with the values that are now visible.
 * The unsent edits after it get the same values, so that none of them brings the rejected value back.
 */
export async function resubmitRejectedFields(connection: Connection, passengerId: string): Promise<void> {
  const queuedChanges = await listQueuedChanges(connection, { passengerId });
  const [passenger] = await listPassengers(connection, { "passengers.id": passengerId });
  const hasRejectedFields = queuedChanges.some(
    ({ change, state }) => state === "rejected" && isPassengerFieldChange(change)
  );
  if (!(passenger && hasRejectedFields)) {
    return;
  }
  for (const { change, state } of queuedChanges) {
    if (state !== "accepted" && isPassengerFieldChange(change)) {
      const { action, fields } = change.payload;
      // A create takes every field, because a subset of the visible values can lack the required name.
      const fieldNames = Object.keys(action === "create" ? passengerFieldsSchema.shape : fields);
      Object.assign(fields, pick(passenger, fieldNames as PassengerField[]));
      await requeueChange(connection, change);
    }
  }
}

/** A create is sent with the visible values, because the edit that corrects it is blocked behind it. */
export function retryChange(services: Services, changeId: string): Promise<void> {
  return updateQueue(services, async (connection) => {
    const [rejectedChange] = await listQueuedChanges(connection, { id: changeId, state: "rejected" });
    if (rejectedChange?.isCreate && rejectedChange.passengerId !== null) {
      await resubmitRejectedFields(connection, rejectedChange.passengerId);
    } else if (rejectedChange) {
      await requeueChange(connection, rejectedChange.change);
    }
  });
}

export async function retryAllChanges(services: Services): Promise<void> {
  const rejectedChanges = await services.database.read((connection) =>
    listQueuedChanges(connection, { state: "rejected" })
  );
  for (const { change } of rejectedChanges) {
    await retryChange(services, change.id);
  }
}

/** Removes a rejected change, and the changes that it blocks, and restores the server's copy. */
export function discardChange(services: Services, changeId: string): Promise<void> {
  return updateQueue(services, async (connection) => {
    const [rejectedChange] = await listRejectedChanges(connection, { id: changeId });
    if (!rejectedChange) {
      return;
    }
    if (rejectedChange.includesCheckIn) {
      assertPermission(services.sessionManager.getSession().user, "discardCheckIn");
    }
    await deleteQueuedChanges(connection, [changeId, ...rejectedChange.blockedChangeIds]);
    await replayQueuedChanges(connection, rejectedChange.change.voyageId);
  });
}
