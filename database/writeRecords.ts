import { chunk, partition } from "es-toolkit";
import {
  CHILD_TABLES,
  type Connection,
  MAX_ROWS_PER_STATEMENT,
  type ManifestEntriesTable,
} from "@/database/schema";
import type { RecordSet } from "@/domain/changes/types";
import type { Passenger } from "@/domain/schemas/passenger";
import { appendCabinToken, buildSearchText } from "@/domain/search/buildSearchText";
import { buildSortKey } from "@/domain/search/buildSortKey";
import { getMissingFields } from "@/domain/status/requiredFields";

type PassengerRecords = Omit<RecordSet, "voyages">;

function buildManifestEntry(passenger: Passenger): ManifestEntriesTable {
  const {
    voyageId,
    givenNames,
    surname,
    cabin,
    bookingCode,
    docNumber,
    birthDate,
    status,
    statusReasons,
    override,
  } = passenger;
  const searchText = buildSearchText(passenger);
  return {
    passengerId: passenger.id,
    voyageId,
    sortKey: buildSortKey(passenger),
    searchText,
    manifestSearchText: appendCabinToken(searchText, cabin),
    givenNames,
    surname,
    cabin,
    bookingCode,
    docNumber,
    birthDate,
    status,
    primaryReason: statusReasons[0] ?? null,
    override,
    missingFieldsJson: JSON.stringify(getMissingFields(passenger)),
    checkedIn: Number(passenger.checkedIn),
    chipVerified: Number(passenger.chipVerified),
    isSigned: Number(
      !(statusReasons.includes("signatureMissing") || statusReasons.includes("signatureStale"))
    ),
  };
}

/** Makes the manifest entries of `passengers` equal to the given records. */
export async function saveManifestEntries(connection: Connection, passengers: Passenger[]): Promise<void> {
  const [deletedPassengers, listedPassengers] = partition(passengers, ({ deleted }) => deleted);
  for (const batch of chunk(deletedPassengers, MAX_ROWS_PER_STATEMENT)) {
    const passengerIds = batch.map(({ id }) => id);
    await connection.deleteFrom("manifestEntries").where("passengerId", "in", passengerIds).execute();
  }
  for (const batch of chunk(listedPassengers, MAX_ROWS_PER_STATEMENT)) {
    await connection
      .insertInto("manifestEntries")
      .orReplace()
      .values(batch.map(buildManifestEntry))
      .execute();
  }
}

async function saveChildRecords(
  connection: Connection,
  records: PassengerRecords,
  origin: "local" | "server"
): Promise<void> {
  for (const table of CHILD_TABLES) {
    const rows = records[table].map((record) => ({
      passengerId: record.passengerId,
      id: record.id,
      passengerVersion: record.passengerVersion,
      isLocal: Number(origin === "local"),
      json: JSON.stringify(record),
    }));
    for (const batch of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
      await connection.insertInto(table).orReplace().values(batch).execute();
    }
  }
}

/** Stores the result of a queued change. The server's copies stay unchanged. */
export async function saveLocalRecords(connection: Connection, records: RecordSet): Promise<void> {
  for (const voyage of records.voyages) {
    const localJson = JSON.stringify(voyage);
    // Only a voyage that this device creates is inserted here, and it has no passengers to download.
    await connection
      .insertInto("voyages")
      .values({ id: voyage.id, localJson, isDownloaded: 1 })
      .onConflict((conflict) => conflict.column("id").doUpdateSet({ localJson }))
      .execute();
  }
  for (const batch of chunk(records.passengers, MAX_ROWS_PER_STATEMENT)) {
    await connection
      .insertInto("passengers")
      .values(
        batch.map((passenger) => ({
          id: passenger.id,
          voyageId: passenger.voyageId,
          localJson: JSON.stringify(passenger),
        }))
      )
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({ localJson: ref("excluded.localJson") }))
      )
      .execute();
  }
  await saveChildRecords(connection, records, "local");
  await saveManifestEntries(connection, records.passengers);
}

/** Stores the server's copies. The caller must then replay the queued changes of these passengers. */
export async function saveServerRecords(connection: Connection, records: PassengerRecords): Promise<void> {
  const rows = records.passengers.map((passenger) => ({
    id: passenger.id,
    voyageId: passenger.voyageId,
    serverJson: JSON.stringify(passenger),
    serverVersion: passenger.version,
  }));
  for (const batch of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
    await connection
      .insertInto("passengers")
      .values(batch)
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({
          serverJson: ref("excluded.serverJson"),
          serverVersion: ref("excluded.serverVersion"),
        }))
      )
      .execute();
  }
  await saveChildRecords(connection, records, "server");
  await saveManifestEntries(connection, records.passengers);
}
