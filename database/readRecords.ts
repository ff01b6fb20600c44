// Reads of whole records as the user sees them, with the queued changes applied.
import { groupBy } from "es-toolkit";
import type { ChildTableName, Connection } from "@/database/schema";
import type { PassengerAggregate, RecordReader, RecordSet } from "@/domain/changes/types";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Voyage } from "@/domain/schemas/voyage";

type ChildRecord<Table extends ChildTableName> = RecordSet[Table][number];
type PassengerSelection = { "passengers.id": string } | { "passengers.voyageId": string };

export async function findVoyage(connection: Connection, voyageId: string): Promise<Voyage | null> {
  const row = await connection
    .selectFrom("voyages")
    .select("json")
    .where("id", "=", voyageId)
    .executeTakeFirst();
  return row ? JSON.parse(row.json) : null;
}

/** Returns the records in the order of application. */
export async function listChildRecords<Table extends ChildTableName>(
  connection: Connection,
  table: Table,
  selection: PassengerSelection
): Promise<ChildRecord<Table>[]> {
  const tableName: ChildTableName = table;
  const rows = await connection
    .selectFrom(`${tableName} as child`)
    .innerJoin("passengers", "passengers.id", "child.passengerId")
    .select("child.json")
    .where((builder) => builder.and(selection))
    .orderBy("child.passengerVersion")
    .orderBy("child.id")
    .execute();
  return rows.map(({ json }) => JSON.parse(json));
}

export async function listPassengers(
  connection: Connection,
  selection: PassengerSelection
): Promise<Passenger[]> {
  const rows = await connection
    .selectFrom("passengers")
    .select("json")
    .where((builder) => builder.and(selection))
    .execute();
  return rows.map(({ json }) => JSON.parse(json));
}

async function listAggregates(
  connection: Connection,
  selection: PassengerSelection
): Promise<PassengerAggregate[]> {
  const passengers = await listPassengers(connection, selection);
  const documentChecks = groupBy(
    await listChildRecords(connection, "documentChecks", selection),
    ({ passengerId }) => passengerId
  );
  const signatures = groupBy(
    await listChildRecords(connection, "signatures", selection),
    ({ passengerId }) => passengerId
  );
  return passengers.map((passenger) => ({
    passenger,
    documentChecks: documentChecks[passenger.id] ?? [],
    signatures: signatures[passenger.id] ?? [],
  }));
}

export async function findPassengerAggregate(
  connection: Connection,
  passengerId: string
): Promise<PassengerAggregate | null> {
  const [aggregate] = await listAggregates(connection, { "passengers.id": passengerId });
  return aggregate ?? null;
}

async function isBookingCodeTaken(
  connection: Connection,
  voyageId: string,
  bookingCode: string
): Promise<boolean> {
  const row = await connection
    .selectFrom("manifestEntries")
    .select("passengerId")
    .where((builder) => builder.and({ voyageId, bookingCode }))
    .executeTakeFirst();
  return row !== undefined;
}

export function createRecordReader(connection: Connection): RecordReader {
  return {
    findVoyage: (voyageId) => findVoyage(connection, voyageId),
    findPassengerAggregate: (passengerId) => findPassengerAggregate(connection, passengerId),
    listPassengerAggregates: (voyageId) => listAggregates(connection, { "passengers.voyageId": voyageId }),
    isBookingCodeTaken: (voyageId, bookingCode) => isBookingCodeTaken(connection, voyageId, bookingCode),
  };
}
