import type { IsoDate } from "@/domain/dates";
import type { AuditEntry } from "@/domain/schemas/auditEntry";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Signature } from "@/domain/schemas/signature";
import type { StaffUser } from "@/domain/schemas/staffUser";
import type { Voyage } from "@/domain/schemas/voyage";

/** A passenger with the records that its status depends on, each list in the order of application. */
export interface PassengerAggregate {
  passenger: Passenger;
  documentChecks: DocumentCheck[];
  signatures: Signature[];
}

/** The reads that `applyChange` needs. The device and the server each implement them inside a transaction. */
export interface RecordReader {
  /** Includes a deleted voyage. */
  findVoyage(voyageId: string): Promise<Voyage | null>;
  /** Includes a deleted passenger, and a passenger of any voyage. */
  findPassengerAggregate(passengerId: string): Promise<PassengerAggregate | null>;
  /** Includes deleted passengers. */
  listPassengerAggregates(voyageId: string): Promise<PassengerAggregate[]>;
  /** Considers only passengers that are not deleted. */
  isBookingCodeTaken(voyageId: string, bookingCode: string): Promise<boolean>;
}

export type UserReference = Pick<StaffUser, "id" | "displayName">;

export interface ChangeContext {
  reader: RecordReader;
  author: UserReference;
  /** The signed-in user who submits the change. */
  sender: UserReference;
  /** The latest valid birth date. */
  today: IsoDate;
  /** Called once for each written voyage or passenger. On the server, each call returns a later timestamp. */
  getNextUpdatedAt(): string;
}

/** Records to store atomically: voyages and passengers are upserted, and the others are appended. */
export interface RecordSet {
  voyages: Voyage[];
  passengers: Passenger[];
  documentChecks: DocumentCheck[];
  signatures: Signature[];
  auditEntries: AuditEntry[];
}

export interface ChangeResult {
  outcome: "applied" | "merged";
  record: Voyage | Passenger;
  writes: RecordSet;
}

/** The effect of one action on a passenger, before its status is recalculated and its version incremented. */
export interface PassengerTransition {
  action: AuditEntry["action"];
  passenger: Passenger;
  detail?: string;
  keptValues?: AuditEntry["keptValues"];
  addedDocumentChecks?: DocumentCheck[];
  addedSignatures?: Signature[];
}
