import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import type { PassengerAggregate } from "@/domain/changes/types";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import type { Signature } from "@/domain/schemas/signature";
import type { Database, DatabaseSchema, PassengerChildTable } from "@/server/storage/databaseSchema";

/** Returns a subquery for the records of the outer query's passenger, in the order of application. */
export function selectChildRecords<Child>(table: PassengerChildTable): RawBuilder<Child[]> {
  return sql`to_json(array(
    select record from ${sql.table(table)} where passenger_id = passengers.id order by sequence_number
  ))`;
}

export function selectPassengerAggregates(
  database: Database
): SelectQueryBuilder<DatabaseSchema, "passengers", PassengerAggregate> {
  return database
    .selectFrom("passengers")
    .select([
      "record as passenger",
      selectChildRecords<DocumentCheck>("document_checks").as("documentChecks"),
      selectChildRecords<Signature>("signatures").as("signatures"),
    ]);
}
