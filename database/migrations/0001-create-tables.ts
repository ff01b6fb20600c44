import type { Migration } from "kysely";
import { sql } from "@/database/kysely";

const SYNCED_RECORD_COLUMNS = `
  id TEXT PRIMARY KEY,
  serverVersion INTEGER NOT NULL DEFAULT 0,
  localJson TEXT,
  serverJson TEXT,
  json TEXT GENERATED ALWAYS AS (coalesce(localJson, serverJson)) VIRTUAL`;

const CHILD_COLUMNS = `
  passengerId TEXT NOT NULL REFERENCES passengers (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  passengerVersion INTEGER NOT NULL,
  isLocal INTEGER NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (passengerId, id)`;

const STATEMENTS = [
  "CREATE TABLE device (id TEXT NOT NULL, lastSyncAt TEXT) STRICT",
  "INSERT INTO device (id) VALUES (lower(hex(randomblob(16))))",

  `CREATE TABLE voyages (
    cursor TEXT,
    isDownloaded INTEGER NOT NULL DEFAULT 0,
    serverCountsJson TEXT,
    ${SYNCED_RECORD_COLUMNS}
  ) STRICT`,

  `CREATE TABLE passengers (
    voyageId TEXT NOT NULL REFERENCES voyages (id) ON DELETE CASCADE,
    ${SYNCED_RECORD_COLUMNS}
  ) STRICT`,
  "CREATE INDEX passengersByVoyage ON passengers (voyageId)",
  "CREATE INDEX locallyChangedPassengers ON passengers (voyageId, id) WHERE localJson IS NOT NULL",

  `CREATE TABLE documentChecks (${CHILD_COLUMNS}) STRICT`,
  `CREATE TABLE signatures (${CHILD_COLUMNS}) STRICT`,
  `CREATE TABLE auditEntries (${CHILD_COLUMNS}) STRICT`,

  `CREATE TABLE manifestEntries (
    voyageId TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    passengerId TEXT NOT NULL UNIQUE REFERENCES passengers (id) ON DELETE CASCADE,
    status TEXT NOT NULL,
    checkedIn INTEGER NOT NULL,
    missingFieldsJson TEXT NOT NULL,
    manifestSearchText TEXT NOT NULL,
    searchText TEXT NOT NULL,
    chipVerified INTEGER NOT NULL,
    isSigned INTEGER NOT NULL,
    givenNames TEXT,
    surname TEXT,
    cabin TEXT COLLATE NOCASE,
    bookingCode TEXT NOT NULL,
    docNumber TEXT,
    birthDate TEXT,
    primaryReason TEXT,
    override TEXT NOT NULL,
    PRIMARY KEY (voyageId, sortKey, passengerId)
  ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX manifestEntriesByBookingCode ON manifestEntries (bookingCode, voyageId)",
  "CREATE INDEX manifestEntriesByDocNumber ON manifestEntries (docNumber, voyageId)",
  "CREATE INDEX manifestEntriesByBirthDate ON manifestEntries (birthDate, voyageId)",
  "CREATE INDEX manifestEntriesByCabin ON manifestEntries (cabin, voyageId)",

  // The foreign key has no cascade, so a voyage with queued changes cannot be removed from the device.
  `CREATE TABLE queuedChanges (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    voyageId TEXT NOT NULL REFERENCES voyages (id) DEFERRABLE INITIALLY DEFERRED,
    passengerId TEXT,
    isCreate INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    authorName TEXT NOT NULL,
    changeJson TEXT NOT NULL
  ) STRICT`,
  "CREATE INDEX queuedChangesByState ON queuedChanges (state)",
  "CREATE INDEX queuedChangesByRecord ON queuedChanges (passengerId, voyageId)",
];

export const createTables: Migration = {
  async up(database): Promise<void> {
    for (const statement of STATEMENTS) {
      await sql.raw(statement).execute(database);
    }
  },
};
