import type { ChangeResult, PassengerAggregate, RecordSet } from "@/domain/changes/types";
import type { VoyageWithCounts } from "@/domain/schemas/api";
import type { AuditEntry } from "@/domain/schemas/auditEntry";
import type { StaffUser } from "@/domain/schemas/staffUser";
import type { Voyage, VoyageCounts } from "@/domain/schemas/voyage";
import type { SearchStorage } from "@/server/storage/createSearchStorage";

export interface Account {
  user: StaffUser;
  passwordHash: string;
}

export interface Session {
  refreshTokenHash: string;
  userId: string;
  expiresAt: Date;
}

export interface SessionRenewal {
  refreshTokenHash: string;
  sessionExpiresAt: Date;
  accessTokenHash: string;
  accessTokenExpiresAt: Date;
}

export interface AccountQueries {
  /** Returns false, and stores nothing, if the e-mail address is taken. */
  insertAccount(account: Account): Promise<boolean>;
  findAccount(email: string): Promise<Account | null>;
  /** Includes deactivated users. */
  listUsers(): Promise<StaffUser[]>;
  updateUser(user: StaffUser): Promise<void>;
  updatePasswordHash(userId: string, passwordHash: string): Promise<void>;
}

export interface AccountStorage extends AccountQueries {
  /** Runs `operation` under an exclusive lock on all accounts. It must finish its checks before its first write. */
  runAccountTransaction<Result>(
    operation: (transaction: AccountQueries & SessionStorage) => Promise<Result>
  ): Promise<Result>;
}

export interface SessionStorage {
  insertSession(session: Session): Promise<void>;
  /**
   * Extends a session, adds an access token to it and returns its user. Returns `null`, and stores
   * nothing, if the session is unknown or expired, or if its user is deactivated.
   */
  renewSession(renewal: SessionRenewal, now: Date): Promise<StaffUser | null>;
  /** Returns `null` if the access token is unknown or expired, or if its user is deactivated. */
  findSessionUser(accessTokenHash: string, now: Date): Promise<StaffUser | null>;
  /** Deletes the session that the access token belongs to, with all of its access tokens. */
  deleteSession(accessTokenHash: string): Promise<void>;
  /** Deletes every session of the user, except the one that `keptAccessTokenHash` belongs to. */
  deleteUserSessions(userId: string, keptAccessTokenHash?: string): Promise<void>;
  deleteExpiredTokens(now: Date): Promise<void>;
}

/** Values that every write to a voyage maintains, so that no read has to scan its passengers. */
export interface VoyageSummary {
  counts: VoyageCounts;
  /** The highest `updatedAt` of the voyage and its passengers. */
  lastUpdatedAt: string;
}

/** What a replay of a change needs to know about its first application. */
export interface AppliedChange {
  id: string;
  /** The id of the voyage for a voyage change; otherwise the id of the passenger. */
  recordId: string;
  outcome: ChangeResult["outcome"];
}

export interface LookupKeys {
  changeIds?: string[];
  passengerIds?: string[];
  bookingCodes?: string[];
}

export interface LookupResult {
  voyage: Voyage | null;
  summary: VoyageSummary | null;
  /** The matches of `changeIds` in any voyage. */
  appliedChanges: AppliedChange[];
  /** The matches of `passengerIds` in any voyage, including deleted passengers. */
  aggregates: PassengerAggregate[];
  /** The matches of `bookingCodes` among this voyage's passengers that are not deleted. */
  takenBookingCodes: string[];
}

/** `voyages` and `passengers` contain each id at most once. */
export interface VoyageWrites extends RecordSet {
  summary: VoyageSummary;
  appliedChanges: AppliedChange[];
}

/** Each method is one database round trip, because other writers wait for the voyage's lock meanwhile. */
export interface VoyageTransaction {
  findRecords(keys: LookupKeys): Promise<LookupResult>;
  /** Includes deleted passengers. */
  listPassengerAggregates(): Promise<PassengerAggregate[]>;
  writeRecords(writes: VoyageWrites): Promise<void>;
}

export interface PassengerFeedItem extends PassengerAggregate {
  /** In the order of application. */
  auditEntries: AuditEntry[];
}

export interface VoyageStorage {
  /** Returns the voyages that are not deleted, in ascending `startDate`. */
  listVoyages(): Promise<VoyageWithCounts[]>;
  /** Includes a deleted voyage. */
  findVoyage(voyageId: string): Promise<Voyage | null>;
  /** Returns one snapshot of the passengers with `updatedAt` after `since`, in ascending `updatedAt`. */
  listChangedPassengers(voyageId: string, since: Date, limit: number): Promise<PassengerFeedItem[]>;
  /**
   * Runs `operation` atomically under an exclusive lock on `voyageId`, which need not exist yet.
   * `operation` runs again after a conflict with another voyage's transaction, so it must have no
   * side effects outside `transaction`. It must not read after `writeRecords`.
   */
  runVoyageTransaction<Result>(
    voyageId: string,
    operation: (transaction: VoyageTransaction) => Promise<Result>
  ): Promise<Result>;
}

export interface ServerStorage extends AccountStorage, SessionStorage, VoyageStorage, SearchStorage {
  /** Rejects if the database does not answer. */
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}
