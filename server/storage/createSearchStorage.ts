import { uniq } from "es-toolkit";
import { sql } from "kysely";
import type { IsoDate } from "@/domain/dates";
import type { Passenger } from "@/domain/schemas/passenger";
import { type SearchResult, searchVoyageSchema } from "@/domain/schemas/search";
import { sortVoyagesForSearch } from "@/domain/search/searchOrder";
import { spellDateTokens } from "@/domain/search/searchTokens";
import type { Database } from "@/server/storage/databaseSchema";

const RESULT_ORDER = sql`rank, sort_key, passenger_id`;

interface SearchCriteria {
  /** A result of `parseSearchQuery` with at least one term. */
  terms: string[][];
  /** Empty for all voyages. */
  voyageIds: string[];
  today: IsoDate;
}

export interface SearchStorage {
  /** Returns the first matches in the order of `sortSearchResults`, without deleted passengers or voyages. */
  searchPassengers(criteria: SearchCriteria, limit: number): Promise<SearchResult[]>;
}

async function listOrderedVoyageIds(
  database: Database,
  { voyageIds, today }: SearchCriteria
): Promise<string[]> {
  const voyages = await database
    .selectFrom("voyages")
    .select(["id", "start_date as startDate", "end_date as endDate"])
    .where("deleted", "=", false)
    .$if(voyageIds.length > 0, (query) => query.where("id", "in", voyageIds))
    .execute();
  return sortVoyagesForSearch(voyages, today).map(({ id }) => id);
}

/**
 * The planner uses the trigram index for a rare term. For a common one it reads voyage after voyage and
 * stops at `limit`, which it can do because `with ordinality` is known to be sorted.
 */
async function listMatchingPassengers(
  database: Database,
  terms: string[][],
  orderedVoyageIds: string[],
  limit: number
): Promise<Passenger[]> {
  const rankedVoyages = sql<{
    id: string;
    rank: number;
  }>`unnest(${orderedVoyageIds}::uuid[]) with ordinality`;
  const matches = database
    .selectFrom(rankedVoyages.as<"ranked_voyages">(sql`ranked_voyages (id, rank)`))
    .innerJoin("search_entries", "voyage_id", "id")
    .select(["rank", "sort_key", "passenger_id"])
    .where((builder) =>
      builder.and(
        terms.map((alternatives) =>
          builder.or(alternatives.map((text) => builder("search_text", "like", `%${spellDateTokens(text)}%`)))
        )
      )
    )
    .orderBy(RESULT_ORDER)
    .limit(limit);
  const rows = await database
    .selectFrom(matches.as("matches"))
    .innerJoin("passengers", "id", "passenger_id")
    .select("record")
    .orderBy(RESULT_ORDER)
    .execute();
  return rows.map(({ record }) => record);
}

/** Reads each voyage once, because its record contains every version of the rules. */
async function attachVoyages(database: Database, passengers: Passenger[]): Promise<SearchResult[]> {
  const voyageIds = uniq(passengers.map(({ voyageId }) => voyageId));
  const rows = await database
    .selectFrom("voyages")
    .select(["id", "record"])
    .where("id", "=", sql<string>`any(${voyageIds})`)
    .execute();
  const voyagesById = new Map(rows.map(({ id, record }) => [id, record]));
  return passengers.map((passenger) => ({
    passenger,
    voyage: searchVoyageSchema.parse(voyagesById.get(passenger.voyageId)),
  }));
}

export function createSearchStorage(database: Database): SearchStorage {
  return {
    async searchPassengers(criteria, limit) {
      const voyageIds = await listOrderedVoyageIds(database, criteria);
      return attachVoyages(
        database,
        await listMatchingPassengers(database, criteria.terms, voyageIds, limit)
      );
    },
  };
}
