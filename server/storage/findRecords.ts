import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Database } from "@/server/storage/databaseSchema";
import { selectPassengerAggregates } from "@/server/storage/passengerQueries";
import type { LookupKeys, LookupResult } from "@/server/storage/types";

/** Reads the voyage, its summary and the records that match the keys in one statement. */
export function findRecords(
  database: Database,
  voyageId: string,
  { changeIds = [], passengerIds = [], bookingCodes = [] }: LookupKeys
): Promise<LookupResult> {
  const voyage = database.selectFrom("voyages").select("record").where("id", "=", voyageId);
  const summary = database.selectFrom("voyage_summaries").select("summary").where("voyage_id", "=", voyageId);
  const appliedChanges = database
    .selectFrom("applied_changes")
    .select(["id", "record_id as recordId", "outcome"])
    .where("id", "=", sql<string>`any(${changeIds})`);
  const aggregates = selectPassengerAggregates(database).where("id", "=", sql<string>`any(${passengerIds})`);
  const takenBookingCodes = sql<string[]>`array(
    select active_booking_code from passengers
    where voyage_id = ${voyageId} and active_booking_code = any(${bookingCodes})
  )`;

  return database
    .selectNoFrom([
      voyage.as("voyage"),
      summary.as("summary"),
      jsonArrayFrom(appliedChanges).as("appliedChanges"),
      jsonArrayFrom(aggregates).as("aggregates"),
      takenBookingCodes.as("takenBookingCodes"),
    ])
    .executeTakeFirstOrThrow();
}
