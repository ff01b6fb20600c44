import type { PassengerPage } from "@/domain/schemas/api";
import type { VoyageStorage } from "@/server/storage/types";

const PAGE_SIZE = 750;

/** Returns the first page of the passengers changed after `since`, or `null` if the voyage does not exist. */
export async function readPassengerPage(
  storage: VoyageStorage,
  voyageId: string,
  since: Date
): Promise<PassengerPage | null> {
  const changedItems = await storage.listChangedPassengers(voyageId, since, PAGE_SIZE + 1);
  // Read second, so that the voyage is at least as new as the passengers whose status depends on it.
  const voyage = await storage.findVoyage(voyageId);
  if (!voyage) {
    return null;
  }
  const items = changedItems.slice(0, PAGE_SIZE);
  return {
    voyage,
    passengers: items.map(({ passenger }) => passenger),
    documentChecks: items.flatMap(({ documentChecks }) => documentChecks),
    signatures: items.flatMap(({ signatures }) => signatures),
    auditEntries: items.flatMap(({ auditEntries }) => auditEntries),
    nextCursor: items.at(-1)?.passenger.updatedAt ?? since.toISOString(),
    hasMore: changedItems.length > PAGE_SIZE,
  };
}
