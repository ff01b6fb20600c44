import { uniqBy } from "es-toolkit";
import { sql } from "@/database/kysely";
import { buildSearchCondition, selectVoyageEntries } from "@/database/queries/manifest";
import type { Connection } from "@/database/schema";
import type { IsoDate } from "@/domain/dates";
import type { SearchResponse, SearchResult, SearchVoyage } from "@/domain/schemas/search";
import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import {
  limitSearchResults,
  SEARCH_ROW_LIMIT,
  sortSearchResults,
  sortVoyagesForSearch,
} from "@/domain/search/searchOrder";
import { matchesAllTerms } from "@/domain/search/termMatching";

interface VoyageRow extends SearchVoyage {
  deleted: number;
  isDownloaded: number;
  hasPassengers: number;
}

interface SearchInput {
  query: string;
  today: IsoDate;
  /** Can come from an earlier query: those that do not match `query` are ignored. */
  serverResults: SearchResult[];
}

export interface MergedSearch extends SearchResponse {
  /** The number of voyages whose passengers are all on this device. */
  downloadedVoyageCount: number;
  /** True if a server result belongs to a voyage that this device has not pulled yet. */
  hasUnknownVoyage: boolean;
}

function listVoyageRows(connection: Connection): Promise<VoyageRow[]> {
  return connection
    .selectFrom("voyages")
    .select([
      "id",
      "isDownloaded",
      sql<string>`json ->> 'name'`.as("name"),
      sql<string>`json ->> 'ship'`.as("ship"),
      sql<string>`json ->> 'startDate'`.as("startDate"),
      sql<string>`json ->> 'endDate'`.as("endDate"),
      sql<number>`json ->> 'deleted'`.as("deleted"),
      sql<number>`EXISTS (SELECT 1 FROM manifestEntries WHERE voyageId = voyages.id)`.as("hasPassengers"),
    ])
    .execute();
}

/** Reads one voyage after another in result order, so that a common term needs no sort of all its matches. */
async function listDeviceResults(
  connection: Connection,
  voyages: VoyageRow[],
  { query, today }: SearchInput
): Promise<SearchResult[]> {
  const searchedVoyages = voyages.filter(({ deleted, hasPassengers }) => hasPassengers && !deleted);
  const results: SearchResult[] = [];
  for (const voyage of sortVoyagesForSearch(searchedVoyages, today)) {
    const rows = await selectVoyageEntries(connection, voyage.id)
      .where((builder) => buildSearchCondition(builder, "searchText", query))
      .select(sql<string>`(SELECT json FROM passengers WHERE id = passengerId)`.as("json"))
      .orderBy("sortKey")
      .orderBy("passengerId")
      .limit(SEARCH_ROW_LIMIT - results.length)
      .execute();
    results.push(...rows.map(({ json }) => ({ passenger: JSON.parse(json), voyage })));
  }
  return results;
}

/** Omits each passenger who has a queued change, or the same or a higher version, on this device. */
async function filterNewerResults(connection: Connection, results: SearchResult[]): Promise<SearchResult[]> {
  const passengerIds = results.map(({ passenger }) => passenger.id);
  const rows = await connection
    .selectFrom("passengers")
    .select(["id", "serverVersion", sql<number>`localJson IS NOT NULL`.as("hasQueuedChange")])
    .where("id", "in", passengerIds)
    .execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return results.filter(({ passenger }) => {
    const row = rowsById.get(passenger.id);
    return !row || (!row.hasQueuedChange && passenger.version > row.serverVersion);
  });
}

/** Searches the passengers on this device and merges them with `input.serverResults`. */
export async function searchPassengers(connection: Connection, input: SearchInput): Promise<MergedSearch> {
  const terms = parseSearchQuery(input.query);
  const voyages = await listVoyageRows(connection);
  const voyagesById = new Map(voyages.map((voyage) => [voyage.id, voyage]));

  const deviceResults = terms.length === 0 ? [] : await listDeviceResults(connection, voyages, input);
  const serverResults = (await filterNewerResults(connection, input.serverResults))
    .filter(
      ({ passenger, voyage }) => matchesAllTerms(passenger, terms) && !voyagesById.get(voyage.id)?.deleted
    )
    .map(({ passenger, voyage }) => ({ passenger, voyage: voyagesById.get(voyage.id) ?? voyage }));
  const results = uniqBy([...serverResults, ...deviceResults], ({ passenger }) => passenger.id);

  return {
    ...limitSearchResults(sortSearchResults(results, input.today)),
    downloadedVoyageCount: voyages.filter(({ deleted, isDownloaded }) => isDownloaded && !deleted).length,
    hasUnknownVoyage: serverResults.some(({ voyage }) => !voyagesById.has(voyage.id)),
  };
}
