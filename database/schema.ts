import type { Generated, GeneratedAlways, Kysely } from "kysely";
import type { Override, Status, StatusReason } from "@/domain/schemas/status";

/** SQLite has no boolean type: 0 is false and 1 is true. */
type SqliteBoolean = number;

interface SyncedRecordColumns {
  id: string;
  /** The server's copy, or `null` for a record that exists only on this device. */
  serverJson: string | null;
  serverVersion: Generated<number>;
  /** The server's copy with the queued changes applied, or `null` if no queued change affects the record. */
  localJson: string | null;
  /** What the user sees: `localJson`, or else `serverJson`. */
  json: GeneratedAlways<string>;
}

interface VoyagesTable extends SyncedRecordColumns {
  serverCountsJson: string | null;
  /** The next `since` of the passenger feed, or `null` before the first page. */
  cursor: string | null;
  isDownloaded: Generated<SqliteBoolean>;
}

interface PassengersTable extends SyncedRecordColumns {
  voyageId: string;
}

interface ChildTable {
  passengerId: string;
  id: string;
  passengerVersion: number;
  /** Set for a row that a queued change produced. */
  isLocal: SqliteBoolean;
  json: string;
}

/** The columns that lists filter, sort and count by, for each visible passenger that is not deleted. */
export interface ManifestEntriesTable {
  passengerId: string;
  voyageId: string;
  sortKey: string;
  searchText: string;
  manifestSearchText: string;
  givenNames: string | null;
  surname: string | null;
  cabin: string | null;
  bookingCode: string;
  docNumber: string | null;
  birthDate: string | null;
  status: Status;
  primaryReason: StatusReason | null;
  override: Override;
  /** A JSON array of field names. */
  missingFieldsJson: string;
  checkedIn: SqliteBoolean;
  chipVerified: SqliteBoolean;
  isSigned: SqliteBoolean;
}

/**
 * An `accepted` change is stored on the server. It stays applied locally until the pull that
 * contains its audit entry, so that the visible record never falls back to an older state.
 */
type QueuedChangeState = "pending" | "rejected" | "accepted";

interface QueuedChangesTable {
  sequence: Generated<number>;
  id: string;
  voyageId: string;
  /** `null` for a voyage change. */
  passengerId: string | null;
  isCreate: SqliteBoolean;
  authorName: string;
  changeJson: string;
  state: Generated<QueuedChangeState>;
  attempts: Generated<number>;
  /** The code of the server's rejection. */
  lastError: string | null;
}

/** Has exactly one row. */
interface DeviceTable {
  id: string;
  lastSyncAt: string | null;
}

export interface DatabaseSchema {
  device: DeviceTable;
  voyages: VoyagesTable;
  passengers: PassengersTable;
  documentChecks: ChildTable;
  signatures: ChildTable;
  auditEntries: ChildTable;
  manifestEntries: ManifestEntriesTable;
  queuedChanges: QueuedChangesTable;
}

/** The tables of append-only records that belong to a passenger. */
export const CHILD_TABLES = ["documentChecks", "signatures", "auditEntries"] as const;
export type ChildTableName = (typeof CHILD_TABLES)[number];

/** Keeps each statement under SQLite's limit of 32,766 parameters. */
export const MAX_ROWS_PER_STATEMENT = 500;

export type Connection = Kysely<DatabaseSchema>;
