import { findPassengerAggregate, listChildRecords } from "@/database/readRecords";
import type { Connection } from "@/database/schema";
import type { PassengerAggregate } from "@/domain/changes/types";
import type { AuditEntry } from "@/domain/schemas/auditEntry";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import type { Voyage } from "@/domain/schemas/voyage";
import { calculateStatus } from "@/domain/status/calculateStatus";

export interface PassengerDetails extends PassengerAggregate {
  voyage: Voyage;
  /** In the order of application. */
  auditEntries: AuditEntry[];
  /** The server version behind `passenger`. A change to these values carries it. */
  baseVersion: number;
}

/** Includes a deleted passenger. Returns `null` if the passenger is not on this device. */
export async function findPassengerDetails(
  connection: Connection,
  passengerId: string
): Promise<PassengerDetails | null> {
  const aggregate = await findPassengerAggregate(connection, passengerId);
  if (!aggregate) {
    return null;
  }
  const { baseVersion, voyageJson } = await connection
    .selectFrom("passengers")
    .innerJoin("voyages", "voyages.id", "passengers.voyageId")
    .select(["passengers.serverVersion as baseVersion", "voyages.json as voyageJson"])
    .where("passengers.id", "=", passengerId)
    .executeTakeFirstOrThrow();
  const voyage: Voyage = JSON.parse(voyageJson);
  const auditEntries = await listChildRecords(connection, "auditEntries", { "passengers.id": passengerId });

  // A pull can deliver new rules or dates some pages before the passengers that they affect.
  const passenger = { ...aggregate.passenger, ...calculateStatus({ ...aggregate, voyage }) };
  return { ...aggregate, passenger, voyage, auditEntries, baseVersion };
}

/** @throws {ChangeRejectedError} If the passenger is not on this device. */
export async function getPassengerDetails(
  connection: Connection,
  passengerId: string
): Promise<PassengerDetails> {
  const details = await findPassengerDetails(connection, passengerId);
  if (!details) {
    throw new ChangeRejectedError("passengerNotFound", `Passenger ${passengerId} is not on this device`);
  }
  return details;
}
