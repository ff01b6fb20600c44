import { compact, sortBy, unionBy } from "es-toolkit";
import { type RawBuilder, sql } from "kysely";
import type { Database } from "@/server/storage/databaseSchema";
import { selectChildRecords } from "@/server/storage/passengerQueries";
import type { PassengerFeedItem, VoyageStorage } from "@/server/storage/types";

/** Covers more than one poll interval at 100 changes a second. */
const MAX_CACHED_ITEM_COUNT = 500;

/** Returns an expression for the row's feed item, which is `null` if `cachedItems` has that version. */
function selectUncachedItem(cachedItems: PassengerFeedItem[]): RawBuilder<PassengerFeedItem | null> {
  return sql`case when (id, updated_at) not in (
    select * from unnest(
      ${cachedItems.map(({ passenger }) => passenger.id)}::uuid[],
      ${cachedItems.map(({ passenger }) => passenger.updatedAt)}::timestamptz[]
    )
  ) then json_build_object(
    'passenger', record,
    'documentChecks', ${selectChildRecords("document_checks")},
    'signatures', ${selectChildRecords("signatures")},
    'auditEntries', ${selectChildRecords("audit_entries")}
  ) end`;
}

/**
 * Every device of a voyage polls for the same recent changes, so the newest items are cached. The database
 * still selects the passengers and their versions in one statement, so no result is stale on any instance.
 */
export function createFeedReader(database: Database): VoyageStorage["listChangedPassengers"] {
  let newestItems: PassengerFeedItem[] = [];

  function cacheItems(items: PassengerFeedItem[]): void {
    if (items.length > 0) {
      const allItems = unionBy(items, newestItems, ({ passenger }) => passenger.id);
      newestItems = sortBy(allItems, [({ passenger }) => passenger.updatedAt]).slice(-MAX_CACHED_ITEM_COUNT);
    }
  }

  return async (voyageId, since, limit) => {
    const cursor = since.toISOString();
    const cachedItems = newestItems.filter(
      ({ passenger }) => passenger.voyageId === voyageId && passenger.updatedAt > cursor
    );
    const rows = await database
      .selectFrom("passengers")
      .select(["id", selectUncachedItem(cachedItems).as("item")])
      .where("voyage_id", "=", voyageId)
      .where("updated_at", ">", since)
      .orderBy("updated_at")
      .limit(limit)
      .execute();
    cacheItems(compact(rows.map(({ item }) => item)));

    const cachedItemsById = new Map(cachedItems.map((item) => [item.passenger.id, item]));
    return compact(rows.map(({ id, item }) => item ?? cachedItemsById.get(id)));
  };
}
