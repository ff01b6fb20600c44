import { chunk } from "es-toolkit";
import { listQueuedChanges, type QueuedChange } from "@/database/changeQueue";
import { createRecordReader } from "@/database/readRecords";
import { CHILD_TABLES, type Connection, MAX_ROWS_PER_STATEMENT } from "@/database/schema";
import { saveLocalRecords, saveManifestEntries } from "@/database/writeRecords";
import { applyChange } from "@/domain/changes/applyChange";
import { ChangeRejectedError } from "@/domain/schemas/rejection";

const MAX_DATE = "9999-12-31";

async function revertPassengers(connection: Connection, passengerIds: string[]): Promise<void> {
  await connection
    .deleteFrom("passengers")
    .where("id", "in", passengerIds)
    .where("serverJson", "is", null)
    .execute();
  for (const table of CHILD_TABLES) {
    await connection
      .deleteFrom(table)
      .where("passengerId", "in", passengerIds)
      .where("isLocal", "=", 1)
      .execute();
  }
  const rows = await connection
    .updateTable("passengers")
    .set({ localJson: null })
    .where("id", "in", passengerIds)
    .returning("json")
    .execute();
  const serverPassengers = rows.map(({ json }) => JSON.parse(json));
  await saveManifestEntries(connection, serverPassengers);
}

async function revertVoyage(connection: Connection, voyageId: string): Promise<void> {
  await connection.deleteFrom("voyages").where("id", "=", voyageId).where("serverJson", "is", null).execute();
  await connection.updateTable("voyages").set({ localJson: null }).where("id", "=", voyageId).execute();
}

async function replayChange(connection: Connection, { change, authorName }: QueuedChange): Promise<void> {
  const author = { id: change.authorId, displayName: authorName };
  try {
    // The booking code and birth date were validated when the change was made. Validating them again
    // could hide a passenger, and their check-in, whose booking code another device has since taken.
    const { writes } = await applyChange(change, {
      reader: { ...createRecordReader(connection), isBookingCodeTaken: () => Promise.resolve(false) },
      today: MAX_DATE,
      author,
      sender: author,
      getNextUpdatedAt: () => change.createdAt,
    });
    await saveLocalRecords(connection, writes);
  } catch (error) {
    // A change that no longer applies, such as the deletion of a passenger who has since checked in,
    // has no local effect. It stays queued for the server to decide.
    if (!(error instanceof ChangeRejectedError)) {
      throw error;
    }
  }
}

/**
 * Rebuilds the visible records from the server's copies and the queue: those of `passengerIds`,
 * or by default the voyage and all of its passengers.
 */
export async function replayQueuedChanges(
  connection: Connection,
  voyageId: string,
  passengerIds?: ReadonlySet<string | null>
): Promise<void> {
  const isInScope = (passengerId: string | null): boolean => passengerIds?.has(passengerId) ?? true;

  const changedRows = await connection
    .selectFrom("passengers")
    .select("id")
    .where("voyageId", "=", voyageId)
    .where("localJson", "is not", null)
    .execute();
  const changedPassengerIds = changedRows.map(({ id }) => id).filter(isInScope);
  for (const batch of chunk(changedPassengerIds, MAX_ROWS_PER_STATEMENT)) {
    await revertPassengers(connection, batch);
  }
  if (!passengerIds) {
    await revertVoyage(connection, voyageId);
  }

  for (const queuedChange of await listQueuedChanges(connection, { voyageId })) {
    if (isInScope(queuedChange.passengerId)) {
      await replayChange(connection, queuedChange);
    }
  }
}
