// Each column is one array parameter, so the row count is not bound by PostgreSQL's 65,535 parameters.
import { type RawBuilder, sql } from "kysely";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Voyage } from "@/domain/schemas/voyage";
import { buildSearchText } from "@/domain/search/buildSearchText";
import { buildSortKey } from "@/domain/search/buildSortKey";
import { spellDateTokens } from "@/domain/search/searchTokens";
import type { Database, PassengerChildTable } from "@/server/storage/databaseSchema";
import type { AppliedChange, VoyageSummary, VoyageWrites } from "@/server/storage/types";

type SqlFragment = RawBuilder<unknown>;

/** One JSON array is faster than a `json[]` parameter, in which the driver escapes every quotation mark. */
function buildJsonColumn(records: object[]): SqlFragment {
  return sql`json_array_elements(${JSON.stringify(records)}::json)`;
}

function buildVoyageUpsert(voyages: Voyage[]): SqlFragment {
  return sql`
    insert into voyages (id, start_date, end_date, deleted, record)
    select * from rows from (
      unnest(${voyages.map(({ id }) => id)}::uuid[]),
      unnest(${voyages.map(({ startDate }) => startDate)}::text[]),
      unnest(${voyages.map(({ endDate }) => endDate)}::text[]),
      unnest(${voyages.map(({ deleted }) => deleted)}::boolean[]),
      ${buildJsonColumn(voyages)}
    )
    on conflict (id) do update
    set start_date = excluded.start_date,
      end_date = excluded.end_date,
      deleted = excluded.deleted,
      record = excluded.record
  `;
}

function buildPassengerUpsert(passengers: Passenger[]): SqlFragment {
  return sql`
    insert into passengers (id, voyage_id, updated_at, deleted, active_booking_code, record)
    select * from rows from (
      unnest(${passengers.map(({ id }) => id)}::uuid[]),
      unnest(${passengers.map(({ voyageId }) => voyageId)}::uuid[]),
      unnest(${passengers.map(({ updatedAt }) => updatedAt)}::timestamptz[]),
      unnest(${passengers.map(({ deleted }) => deleted)}::boolean[]),
      unnest(${passengers.map(({ deleted, bookingCode }) => (deleted ? null : bookingCode))}::text[]),
      ${buildJsonColumn(passengers)}
    )
    on conflict (voyage_id, id) do update
    set updated_at = excluded.updated_at,
      deleted = excluded.deleted,
      active_booking_code = excluded.active_booking_code,
      record = excluded.record
  `;
}

function buildSearchEntryUpsert(passengers: Passenger[]): SqlFragment {
  const searchTexts = passengers.map((passenger) =>
    passenger.deleted ? null : spellDateTokens(buildSearchText(passenger))
  );
  return sql`
    insert into search_entries as stored (passenger_id, voyage_id, sort_key, search_text)
    select * from unnest(
      ${passengers.map(({ id }) => id)}::uuid[],
      ${passengers.map(({ voyageId }) => voyageId)}::uuid[],
      ${passengers.map(buildSortKey)}::text[],
      ${searchTexts}::text[]
    )
    on conflict (passenger_id) do update
    set sort_key = excluded.sort_key, search_text = excluded.search_text
    where (stored.sort_key, stored.search_text) is distinct from (excluded.sort_key, excluded.search_text)
  `;
}

function buildChildInsert(table: PassengerChildTable, records: { passengerId: string }[]): SqlFragment {
  return sql`
    insert into ${sql.table(table)} (passenger_id, record)
    select * from rows from (
      unnest(${records.map(({ passengerId }) => passengerId)}::uuid[]),
      ${buildJsonColumn(records)}
    )
  `;
}

function buildAppliedChangeInsert(appliedChanges: AppliedChange[]): SqlFragment {
  return sql`
    insert into applied_changes (id, record_id, outcome)
    select * from unnest(
      ${appliedChanges.map(({ id }) => id)}::uuid[],
      ${appliedChanges.map(({ recordId }) => recordId)}::uuid[],
      ${appliedChanges.map(({ outcome }) => outcome)}::text[]
    )
  `;
}

function buildSummaryUpsert(voyageId: string, summary: VoyageSummary): SqlFragment {
  return sql`
    insert into voyage_summaries (voyage_id, summary) values (${voyageId}, ${JSON.stringify(summary)})
    on conflict (voyage_id) do update set summary = excluded.summary
  `;
}

/** Stores `writes` in one statement. */
export async function writeRecords(
  database: Database,
  voyageId: string,
  writes: VoyageWrites
): Promise<void> {
  await sql`
    with
      voyage_upsert as (${buildVoyageUpsert(writes.voyages)}),
      passenger_upsert as (${buildPassengerUpsert(writes.passengers)}),
      search_entry_upsert as (${buildSearchEntryUpsert(writes.passengers)}),
      document_check_insert as (${buildChildInsert("document_checks", writes.documentChecks)}),
      signature_insert as (${buildChildInsert("signatures", writes.signatures)}),
      audit_entry_insert as (${buildChildInsert("audit_entries", writes.auditEntries)}),
      applied_change_insert as (${buildAppliedChangeInsert(writes.appliedChanges)})
    ${buildSummaryUpsert(voyageId, writes.summary)}
  `.execute(database);
}
