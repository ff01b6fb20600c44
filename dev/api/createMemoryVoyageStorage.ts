import { Mutex } from "async-mutex";
import { intersection, omit, sortBy } from "es-toolkit";
import type { PassengerAggregate } from "@/domain/changes/types";
import { searchVoyageSchema } from "@/domain/schemas/search";
import type { Voyage } from "@/domain/schemas/voyage";
import { sortSearchResults } from "@/domain/search/searchOrder";
import { matchesAllTerms } from "@/domain/search/termMatching";
import type { SearchStorage } from "@/server/storage/createSearchStorage";
import type {
  AppliedChange,
  LookupKeys,
  LookupResult,
  PassengerFeedItem,
  VoyageStorage,
  VoyageSummary,
  VoyageWrites,
} from "@/server/storage/types";

const NO_CHILD_RECORDS = { documentChecks: [], signatures: [], auditEntries: [] };

function toAggregate(item: PassengerFeedItem): PassengerAggregate {
  return omit(item, ["auditEntries"]);
}

/** Stored objects are replaced and never mutated, so a result stays a snapshot without being copied. */
export function createMemoryVoyageStorage(): VoyageStorage & SearchStorage {
  const voyages = new Map<string, Voyage>();
  const summaries = new Map<string, VoyageSummary>();
  const feedItems = new Map<string, PassengerFeedItem>();
  const appliedChanges = new Map<string, AppliedChange>();
  const transactionMutex = new Mutex();

  function listFeedItems(voyageId: string): PassengerFeedItem[] {
    return [...feedItems.values()].filter(({ passenger }) => passenger.voyageId === voyageId);
  }

  function findRecords(
    voyageId: string,
    { changeIds = [], passengerIds = [], bookingCodes = [] }: LookupKeys
  ): LookupResult {
    const activeBookingCodes = listFeedItems(voyageId)
      .filter(({ passenger }) => !passenger.deleted)
      .map(({ passenger }) => passenger.bookingCode);
    return {
      voyage: voyages.get(voyageId) ?? null,
      summary: summaries.get(voyageId) ?? null,
      appliedChanges: changeIds.flatMap((id) => appliedChanges.get(id) ?? []),
      aggregates: passengerIds.flatMap((id) => feedItems.get(id) ?? []).map(toAggregate),
      takenBookingCodes: intersection(activeBookingCodes, bookingCodes),
    };
  }

  function appendChildRecords(writes: VoyageWrites, key: keyof typeof NO_CHILD_RECORDS): void {
    for (const record of writes[key]) {
      const item = feedItems.get(record.passengerId);
      if (!item) {
        throw new Error(`Record ${record.id} refers to the unknown passenger ${record.passengerId}`);
      }
      feedItems.set(record.passengerId, { ...item, [key]: [...item[key], record] });
    }
  }

  function commitWrites(voyageId: string, writes: VoyageWrites): void {
    summaries.set(voyageId, writes.summary);
    for (const voyage of writes.voyages) {
      voyages.set(voyage.id, voyage);
    }
    for (const passenger of writes.passengers) {
      feedItems.set(passenger.id, { ...NO_CHILD_RECORDS, ...feedItems.get(passenger.id), passenger });
    }
    for (const change of writes.appliedChanges) {
      appliedChanges.set(change.id, change);
    }
    appendChildRecords(writes, "documentChecks");
    appendChildRecords(writes, "signatures");
    appendChildRecords(writes, "auditEntries");
  }

  return {
    listVoyages() {
      const voyagesWithCounts = [...summaries].flatMap(([voyageId, { counts }]) => {
        const voyage = voyages.get(voyageId);
        return voyage && !voyage.deleted ? [{ ...voyage, counts }] : [];
      });
      return Promise.resolve(sortBy(voyagesWithCounts, ["startDate", "id"]));
    },

    findVoyage: (voyageId) => Promise.resolve(voyages.get(voyageId) ?? null),

    listChangedPassengers(voyageId, since, limit) {
      const cursor = since.toISOString();
      const changedItems = listFeedItems(voyageId).filter(({ passenger }) => passenger.updatedAt > cursor);
      return Promise.resolve(sortBy(changedItems, [({ passenger }) => passenger.updatedAt]).slice(0, limit));
    },

    searchPassengers({ terms, voyageIds, today }, limit) {
      const results = [...voyages.values()]
        .filter(({ id, deleted }) => !deleted && (voyageIds.length === 0 || voyageIds.includes(id)))
        .map((voyage) => searchVoyageSchema.parse(voyage))
        .flatMap((voyage) => listFeedItems(voyage.id).map(({ passenger }) => ({ passenger, voyage })))
        .filter(({ passenger }) => !passenger.deleted && matchesAllTerms(passenger, terms));
      return Promise.resolve(sortSearchResults(results, today).slice(0, limit));
    },

    runVoyageTransaction: (voyageId, operation) =>
      transactionMutex.runExclusive(async () => {
        const uncommittedWrites: VoyageWrites[] = [];
        const result = await operation({
          findRecords: (keys) => Promise.resolve(findRecords(voyageId, keys)),
          listPassengerAggregates: () => Promise.resolve(listFeedItems(voyageId).map(toAggregate)),
          writeRecords(writes) {
            uncommittedWrites.push(writes);
            return Promise.resolve();
          },
        });
        for (const writes of uncommittedWrites) {
          commitWrites(voyageId, writes);
        }
        return result;
      }),
  };
}
