import { deleteQueuedChanges, listQueuedChanges } from "@/database/changeQueue";
import { sql } from "@/database/kysely";
import { removeSupersededValues } from "@/database/removeSupersededValues";
import { replayQueuedChanges } from "@/database/replayQueuedChanges";
import type { Connection } from "@/database/schema";
import { saveServerRecords } from "@/database/writeRecords";
import type { PassengerPage, VoyageWithCounts } from "@/domain/schemas/api";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Voyage } from "@/domain/schemas/voyage";

/** Stores `voyage` unless the device already has that version or a higher one. Returns true if it was stored. */
export async function saveServerVoyage(connection: Connection, voyage: Voyage): Promise<boolean> {
  const serverColumns = { serverJson: JSON.stringify(voyage), serverVersion: voyage.version };
  const storedRow = await connection
    .insertInto("voyages")
    .values({ id: voyage.id, ...serverColumns })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(serverColumns).where("serverVersion", "<", voyage.version)
    )
    .returning("id")
    .executeTakeFirst();
  return storedRow !== undefined;
}

/**
 * Ignores a voyage that can already contain a pending change, as after a lost push response. No audit
 * entry acknowledges a voyage change, so the replay would apply it twice. Returns true if it was stored.
 */
async function savePulledVoyage(connection: Connection, voyage: Voyage): Promise<boolean> {
  const pendingChanges = await listQueuedChanges(connection, {
    voyageId: voyage.id,
    passengerId: null,
    state: "pending",
  });
  const canContainPendingChange = pendingChanges.some(
    ({ change }) => (voyage.deviceVersions[change.deviceId] ?? 0) > change.baseVersion
  );
  return !canContainPendingChange && saveServerVoyage(connection, voyage);
}

/** Removes a voyage that the server no longer lists. One with queued changes is only marked as deleted. */
async function removeUnlistedVoyage(connection: Connection, voyageId: string): Promise<void> {
  const queuedChanges = await listQueuedChanges(connection, { voyageId });
  if (queuedChanges.length === 0) {
    await connection.deleteFrom("voyages").where("id", "=", voyageId).execute();
    return;
  }
  await connection
    .updateTable("voyages")
    .set({ serverJson: sql`json_set(serverJson, '$.deleted', json('true'))` })
    .where("id", "=", voyageId)
    .execute();
  await replayQueuedChanges(connection, voyageId);
}

export async function saveVoyageList(connection: Connection, voyages: VoyageWithCounts[]): Promise<void> {
  const storedRows = await connection
    .selectFrom("voyages")
    .select(["id", "serverVersion", "serverCountsJson"])
    .where("serverVersion", ">", 0)
    .execute();
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));

  for (const { counts, ...voyage } of voyages) {
    const storedRow = storedRowsById.get(voyage.id);
    if (voyage.version !== storedRow?.serverVersion && (await savePulledVoyage(connection, voyage))) {
      await replayQueuedChanges(connection, voyage.id);
    }
    const serverCountsJson = JSON.stringify(counts);
    if (serverCountsJson !== storedRow?.serverCountsJson) {
      await connection.updateTable("voyages").set({ serverCountsJson }).where("id", "=", voyage.id).execute();
    }
  }

  const listedIds = new Set(voyages.map(({ id }) => id));
  for (const { id } of storedRows.filter((row) => !listedIds.has(row.id))) {
    await removeUnlistedVoyage(connection, id);
  }
}

async function filterNewerPassengers(connection: Connection, passengers: Passenger[]): Promise<Passenger[]> {
  const passengerIds = passengers.map(({ id }) => id);
  const rows = await connection
    .selectFrom("passengers")
    .select(["id", "serverVersion"])
    .where("id", "in", passengerIds)
    .execute();
  const storedVersions = new Map(rows.map(({ id, serverVersion }) => [id, serverVersion]));
  return passengers.filter(({ id, version }) => version > (storedVersions.get(id) ?? 0));
}

/** Stores a feed page with its cursor. Each audit entry acknowledges the queued change with the same id. */
export async function savePassengerPage(connection: Connection, page: PassengerPage): Promise<void> {
  const voyageId = page.voyage.id;
  const isVoyageUpdated = await savePulledVoyage(connection, page.voyage);
  const { localJson } = await connection
    .updateTable("voyages")
    .set(page.hasMore ? { cursor: page.nextCursor } : { cursor: page.nextCursor, isDownloaded: 1 })
    .where("id", "=", voyageId)
    .returning("localJson")
    .executeTakeFirstOrThrow();

  await saveServerRecords(connection, {
    ...page,
    passengers: await filterNewerPassengers(connection, page.passengers),
  });
  const acknowledgedIds = page.auditEntries.map(({ id }) => id);
  await removeSupersededValues(connection, acknowledgedIds);
  await deleteQueuedChanges(connection, acknowledgedIds);

  // A change to the voyage, from either side, can alter the status of passengers outside the page.
  const affectsAllPassengers = isVoyageUpdated || localJson !== null;
  const pagePassengerIds = new Set(page.passengers.map(({ id }) => id));
  await replayQueuedChanges(connection, voyageId, affectsAllPassengers ? undefined : pagePassengerIds);
}
