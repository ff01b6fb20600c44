import { type Kysely, sql } from "kysely";

const CREATE_ACCOUNT_TABLES = sql`
  create table users (
    id uuid primary key,
    email text not null unique,
    display_name text not null,
    role text not null check (role in ('agent', 'supervisor', 'admin')),
    active boolean not null,
    password_hash text not null
  );

  create table sessions (
    refresh_token_hash text primary key,
    user_id uuid not null references users,
    expires_at timestamptz not null
  );

  create table access_tokens (
    access_token_hash text primary key,
    refresh_token_hash text not null references sessions on delete cascade,
    expires_at timestamptz not null
  );
  create index on access_tokens (refresh_token_hash);
`;

// Each record column holds a domain record as the API sends it. The other columns repeat what queries filter on.
const CREATE_VOYAGE_TABLES = sql`
  create table voyages (
    id uuid primary key,
    start_date text not null,
    end_date text not null,
    deleted boolean not null,
    record json not null
  );

  create table voyage_summaries (
    voyage_id uuid primary key references voyages,
    summary json not null
  );

  create table passengers (
    id uuid primary key,
    voyage_id uuid not null references voyages,
    updated_at timestamptz not null,
    deleted boolean not null,
    -- Null for a deleted passenger, whose booking code is available again.
    active_booking_code text,
    record json not null,
    -- The conflict target of upserts: an id from another voyage fails instead of overwriting that row.
    unique (voyage_id, id),
    -- Checked at the end of a statement, which can exchange the booking codes of two passengers.
    unique (voyage_id, active_booking_code) deferrable
  );
  create index on passengers (voyage_id, updated_at);

  create table applied_changes (
    id uuid primary key,
    record_id uuid not null,
    outcome text not null check (outcome in ('applied', 'merged'))
  );
`;

// Separate from passengers, so that a scan reads narrow rows and a check-in does not write to the trigram index.
const CREATE_SEARCH_TABLE = sql`
  create extension if not exists pg_trgm;

  create table search_entries (
    passenger_id uuid primary key references passengers,
    voyage_id uuid not null,
    sort_key text collate "C" not null,
    -- Null for a deleted passenger.
    search_text text collate "C"
  );
  create index on search_entries (voyage_id);
  -- Every search reads the whole pending list, whose default limit is 4096 kB.
  create index on search_entries using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 512);
  -- The planner estimates a LIKE pattern from the histogram. The default 100 values cannot tell rare from common.
  alter table search_entries alter search_text set statistics 2000;
`;

export async function createInitialSchema(database: Kysely<unknown>): Promise<void> {
  await CREATE_ACCOUNT_TABLES.execute(database);
  await CREATE_VOYAGE_TABLES.execute(database);
  await CREATE_SEARCH_TABLE.execute(database);
  for (const table of ["document_checks", "signatures", "audit_entries"]) {
    await sql`
      create table ${sql.table(table)} (
        passenger_id uuid not null references passengers,
        sequence_number bigint generated always as identity,
        record json not null,
        primary key (passenger_id, sequence_number)
      )
    `.execute(database);
  }
}
