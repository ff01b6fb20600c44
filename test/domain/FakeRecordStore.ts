import { unionBy } from "es-toolkit";
import { applyChange } from "@/domain/changes/applyChange";
import type {
  ChangeContext,
  ChangeResult,
  PassengerAggregate,
  RecordReader,
  RecordSet,
} from "@/domain/changes/types";
import { type PendingChange, pendingChangeSchema } from "@/domain/schemas/pendingChange";
import type { Voyage } from "@/domain/schemas/voyage";
import { buildPassenger, buildStaffUser, buildVoyage } from "@/test/support/builders";

type ChangeOptions = Partial<
  Omit<PendingChange, "entity" | "op" | "payload"> & Pick<ChangeContext, "author" | "sender" | "today">
>;

/** Stores the writes of `applyChange` in memory. By default it has one voyage and one passenger at version 1. */
export class FakeRecordStore implements RecordReader {
  readonly records: RecordSet;
  private updatedAtMs = Date.parse("2027-06-03T12:00:00.000Z");

  constructor(records: Partial<RecordSet> = {}) {
    this.records = {
      voyages: [buildVoyage()],
      passengers: [buildPassenger()],
      documentChecks: [],
      signatures: [],
      auditEntries: [],
      ...records,
    };
  }

  findVoyage(voyageId: string): Promise<Voyage | null> {
    return Promise.resolve(this.records.voyages.find(({ id }) => id === voyageId) ?? null);
  }

  findPassengerAggregate(passengerId: string): Promise<PassengerAggregate | null> {
    return Promise.resolve(
      this.listAggregates().find(({ passenger }) => passenger.id === passengerId) ?? null
    );
  }

  listPassengerAggregates(voyageId: string): Promise<PassengerAggregate[]> {
    return Promise.resolve(this.listAggregates().filter(({ passenger }) => passenger.voyageId === voyageId));
  }

  async isBookingCodeTaken(voyageId: string, bookingCode: string): Promise<boolean> {
    const aggregates = await this.listPassengerAggregates(voyageId);
    return aggregates.some(({ passenger }) => !passenger.deleted && passenger.bookingCode === bookingCode);
  }

  /** Parses and applies `change`. `options` replaces members of its header and of its context. */
  async commitChange(change: PendingChange, options: ChangeOptions = {}): Promise<ChangeResult> {
    const { author = buildStaffUser(), sender = author, today = "2027-06-03", ...header } = options;
    const result = await applyChange(pendingChangeSchema.parse({ ...change, ...header }), {
      reader: this,
      author,
      sender,
      today,
      getNextUpdatedAt: () => this.getNextUpdatedAt(),
    });
    this.saveRecords(result.writes);
    return result;
  }

  private getNextUpdatedAt(): string {
    this.updatedAtMs += 1;
    return new Date(this.updatedAtMs).toISOString();
  }

  private listAggregates(): PassengerAggregate[] {
    const { passengers, documentChecks, signatures } = this.records;
    return passengers.map((passenger) => ({
      passenger,
      documentChecks: documentChecks.filter(({ passengerId }) => passengerId === passenger.id),
      signatures: signatures.filter(({ passengerId }) => passengerId === passenger.id),
    }));
  }

  private saveRecords(writes: RecordSet): void {
    const { records } = this;
    records.voyages = unionBy(writes.voyages, records.voyages, ({ id }) => id);
    records.passengers = unionBy(writes.passengers, records.passengers, ({ id }) => id);
    records.documentChecks.push(...writes.documentChecks);
    records.signatures.push(...writes.signatures);
    records.auditEntries.push(...writes.auditEntries);
  }
}
