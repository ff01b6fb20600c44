import { listQueuedChanges, type QueuedChange } from "@/database/changeQueue";
import { findVoyage, listPassengers } from "@/database/readRecords";
import type { Connection } from "@/database/schema";
import type { Passenger } from "@/domain/schemas/passenger";
import { getPassengerAction, type PendingChange } from "@/domain/schemas/pendingChange";
import type { Voyage } from "@/domain/schemas/voyage";

export interface RejectedChange extends QueuedChange {
  /** `null` for a voyage change. */
  passenger: Passenger | null;
  voyage: Voyage | null;
  /** The changes that wait for this rejected create. Discarding it discards them too. */
  blockedChangeIds: string[];
  /** True if this change, or one that it blocks, is a check-in. */
  includesCheckIn: boolean;
}

async function listBlockedChanges(
  connection: Connection,
  { change, isCreate, passengerId }: QueuedChange
): Promise<PendingChange[]> {
  if (!isCreate) {
    return [];
  }
  const recordChanges = await listQueuedChanges(
    connection,
    passengerId === null ? { voyageId: change.voyageId } : { passengerId }
  );
  return recordChanges.map((queuedChange) => queuedChange.change).filter(({ id }) => id !== change.id);
}

export async function listRejectedChanges(
  connection: Connection,
  filter: { id?: string } = {}
): Promise<RejectedChange[]> {
  const rejectedChanges: RejectedChange[] = [];
  for (const queuedChange of await listQueuedChanges(connection, { ...filter, state: "rejected" })) {
    const { change, passengerId } = queuedChange;
    const blockedChanges = await listBlockedChanges(connection, queuedChange);
    const [passenger = null] =
      passengerId === null ? [] : await listPassengers(connection, { "passengers.id": passengerId });
    rejectedChanges.push({
      ...queuedChange,
      passenger,
      voyage: await findVoyage(connection, change.voyageId),
      blockedChangeIds: blockedChanges.map(({ id }) => id),
      includesCheckIn: [change, ...blockedChanges].some((each) => getPassengerAction(each) === "checkIn"),
    });
  }
  return rejectedChanges;
}
