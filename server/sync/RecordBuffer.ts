import type { ChangeResult, PassengerAggregate, RecordReader, RecordSet } from "@/domain/changes/types";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Voyage, VoyageCounts } from "@/domain/schemas/voyage";
import type { AppliedChange, LookupKeys, LookupResult, VoyageTransaction } from "@/server/storage/types";

const ZERO_COUNTS: VoyageCounts = { total: 0, checkedIn: 0, green: 0, amber: 0, red: 0 };

/**
 * The records of one locked voyage, with the results of a batch of changes held in memory.
 * Each change reads the results of the previous ones, and `flushWrites` stores them all at once.
 */
export class RecordBuffer implements RecordReader {
  private readonly transaction: VoyageTransaction;
  private readonly counts: VoyageCounts;
  private readonly appliedChanges: Map<string, AppliedChange>;
  private readonly aggregates: Map<string, PassengerAggregate>;
  private readonly isTakenByBookingCode: Map<string, boolean>;
  private readonly bufferedChanges: AppliedChange[] = [];
  private readonly bufferedWrites: RecordSet[] = [];
  private voyage: Voyage | null;
  private lastUpdatedAtMs: number;
  private hasAllAggregates = false;

  /** `keys` must contain every change id and passenger id that will be looked up. */
  static async load(transaction: VoyageTransaction, keys: Required<LookupKeys>): Promise<RecordBuffer> {
    return new RecordBuffer(transaction, keys.bookingCodes, await transaction.findRecords(keys));
  }

  private constructor(transaction: VoyageTransaction, bookingCodes: string[], stored: LookupResult) {
    const takenBookingCodes = new Set(stored.takenBookingCodes);
    this.transaction = transaction;
    this.counts = { ...(stored.summary?.counts ?? ZERO_COUNTS) };
    this.appliedChanges = new Map(stored.appliedChanges.map((change) => [change.id, change]));
    this.aggregates = new Map(stored.aggregates.map((aggregate) => [aggregate.passenger.id, aggregate]));
    this.isTakenByBookingCode = new Map(bookingCodes.map((code) => [code, takenBookingCodes.has(code)]));
    this.voyage = stored.voyage;
    this.lastUpdatedAtMs = stored.summary ? Date.parse(stored.summary.lastUpdatedAt) : 0;
  }

  findVoyage(): Promise<Voyage | null> {
    return Promise.resolve(this.voyage);
  }

  findPassengerAggregate(passengerId: string): Promise<PassengerAggregate | null> {
    return Promise.resolve(this.aggregates.get(passengerId) ?? null);
  }

  async listPassengerAggregates(voyageId: string): Promise<PassengerAggregate[]> {
    if (!this.hasAllAggregates) {
      for (const stored of await this.transaction.listPassengerAggregates()) {
        if (!this.aggregates.has(stored.passenger.id)) {
          this.aggregates.set(stored.passenger.id, stored);
        }
      }
      this.hasAllAggregates = true;
    }
    return [...this.aggregates.values()].filter(({ passenger }) => passenger.voyageId === voyageId);
  }

  async isBookingCodeTaken(_voyageId: string, bookingCode: string): Promise<boolean> {
    const isTaken = this.isTakenByBookingCode.get(bookingCode);
    if (isTaken !== undefined) {
      return isTaken;
    }
    const { takenBookingCodes } = await this.transaction.findRecords({ bookingCodes: [bookingCode] });
    return takenBookingCodes.length > 0;
  }

  findAppliedChange(changeId: string): AppliedChange | null {
    return this.appliedChanges.get(changeId) ?? null;
  }

  /** Strictly increasing within the voyage, even if the clock goes back or differs between instances. */
  getNextUpdatedAt(): string {
    this.lastUpdatedAtMs = Math.max(Date.now(), this.lastUpdatedAtMs + 1);
    return new Date(this.lastUpdatedAtMs).toISOString();
  }

  addResult(changeId: string, { outcome, record, writes }: ChangeResult): void {
    const appliedChange = { id: changeId, recordId: record.id, outcome };
    this.appliedChanges.set(changeId, appliedChange);
    this.bufferedChanges.push(appliedChange);
    this.bufferedWrites.push(writes);
    this.voyage = writes.voyages.at(-1) ?? this.voyage;
    for (const passenger of writes.passengers) {
      this.replacePassenger(passenger, writes);
    }
  }

  async flushWrites(): Promise<void> {
    if (this.bufferedChanges.length === 0) {
      return;
    }
    const passengerVersions = this.bufferedWrites.flatMap(({ passengers }) => passengers);
    const latestPassengers = new Map(passengerVersions.map((passenger) => [passenger.id, passenger]));
    await this.transaction.writeRecords({
      voyages: this.bufferedWrites.flatMap(({ voyages }) => voyages).slice(-1),
      passengers: [...latestPassengers.values()],
      documentChecks: this.bufferedWrites.flatMap(({ documentChecks }) => documentChecks),
      signatures: this.bufferedWrites.flatMap(({ signatures }) => signatures),
      auditEntries: this.bufferedWrites.flatMap(({ auditEntries }) => auditEntries),
      appliedChanges: this.bufferedChanges,
      summary: { counts: this.counts, lastUpdatedAt: new Date(this.lastUpdatedAtMs).toISOString() },
    });
  }

  /** A change that adds document checks or signatures writes only the passenger that they belong to. */
  private replacePassenger(passenger: Passenger, { documentChecks, signatures }: RecordSet): void {
    const previous = this.aggregates.get(passenger.id);
    if (previous && !previous.passenger.deleted) {
      this.isTakenByBookingCode.set(previous.passenger.bookingCode, false);
      this.adjustCounts(previous.passenger, -1);
    }
    if (!passenger.deleted) {
      this.isTakenByBookingCode.set(passenger.bookingCode, true);
      this.adjustCounts(passenger, 1);
    }
    this.aggregates.set(passenger.id, {
      passenger,
      documentChecks: [...(previous?.documentChecks ?? []), ...documentChecks],
      signatures: [...(previous?.signatures ?? []), ...signatures],
    });
  }

  private adjustCounts({ status, checkedIn }: Passenger, increment: 1 | -1): void {
    this.counts.total += increment;
    this.counts[status] += increment;
    if (checkedIn) {
      this.counts.checkedIn += increment;
    }
  }
}
