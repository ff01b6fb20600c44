import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from "kysely";
import { sql } from "@/database/kysely";
import type { Connection, DatabaseSchema, ManifestEntriesTable } from "@/database/schema";
import type { ManifestCondition, ManifestFilter } from "@/domain/manifestFilter";
import type { VoyageCounts } from "@/domain/schemas/voyage";
import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import type { RequiredField } from "@/domain/status/requiredFields";

const ENTRY_COLUMNS = [
  "passengerId",
  "voyageId",
  "givenNames",
  "surname",
  "cabin",
  "birthDate",
  "status",
  "primaryReason",
  "override",
] as const;

const MAX_CABIN_PASSENGER_COUNT = 16;

const CONDITION_EXPRESSIONS: Record<ManifestCondition, Expression<SqlBool>> = {
  missingData: sql`missingFieldsJson != '[]'`,
  signatureMissing: sql`NOT isSigned`,
  chipNotVerified: sql`NOT chipVerified`,
  needsReview: sql`(checkedIn AND status != 'green')`,
};

/** What a list row shows of a passenger. */
export interface ManifestEntry extends Pick<ManifestEntriesTable, (typeof ENTRY_COLUMNS)[number]> {
  checkedIn: boolean;
  missingFields: RequiredField[];
}

export interface ManifestCriteria {
  voyageId: string;
  filter: ManifestFilter;
  searchQuery: string;
}

export interface ManifestCounts extends VoyageCounts {
  missingData: number;
  needsReview: number;
}

export type EntryQuery = SelectQueryBuilder<DatabaseSchema, "manifestEntries", object>;

/** Starts a query over the passengers of a voyage. `readManifestEntries` runs it. */
export function selectVoyageEntries(connection: Connection, voyageId: string): EntryQuery {
  return connection.selectFrom("manifestEntries").where("voyageId", "=", voyageId);
}

/** SQLite scans the whole voyage unless an index covers the query, as it does a subquery for `passengerId`. */
export function selectWithSubquery(connection: Connection, query: EntryQuery): EntryQuery {
  return connection.selectFrom("manifestEntries").where("passengerId", "in", query.select("passengerId"));
}

/** Returns the entries of `query`, ordered by name. */
export async function readManifestEntries(query: EntryQuery): Promise<ManifestEntry[]> {
  const rows = await query
    .select([...ENTRY_COLUMNS, "checkedIn", "missingFieldsJson"])
    .orderBy("sortKey")
    .orderBy("passengerId")
    .execute();
  return rows.map(({ checkedIn, missingFieldsJson, ...columns }) => ({
    ...columns,
    checkedIn: checkedIn === 1,
    missingFields: JSON.parse(missingFieldsJson),
  }));
}

export function buildSearchCondition(
  builder: ExpressionBuilder<DatabaseSchema, "manifestEntries">,
  column: "searchText" | "manifestSearchText",
  searchQuery: string
): Expression<SqlBool> {
  return builder.and(
    parseSearchQuery(searchQuery).map((alternatives) =>
      builder.or(alternatives.map((term) => builder(column, "like", `%${term}%`)))
    )
  );
}

function selectMatchingEntries(
  connection: Connection,
  { voyageId, filter, searchQuery }: ManifestCriteria
): EntryQuery {
  return selectVoyageEntries(connection, voyageId)
    .$if(filter.statuses.length > 0, (query) => query.where("status", "in", filter.statuses))
    .$if(filter.checkedIn !== null, (query) => query.where("checkedIn", "=", Number(filter.checkedIn)))
    .where((builder) => builder.and(filter.conditions.map((condition) => CONDITION_EXPRESSIONS[condition])))
    .where((builder) => buildSearchCondition(builder, "manifestSearchText", searchQuery));
}

export function listManifestEntries(
  connection: Connection,
  criteria: ManifestCriteria,
  limit: number
): Promise<ManifestEntry[]> {
  return readManifestEntries(selectMatchingEntries(connection, criteria).limit(limit));
}

export async function countManifestEntries(
  connection: Connection,
  criteria: ManifestCriteria
): Promise<number> {
  const { entryCount } = await selectMatchingEntries(connection, criteria)
    .select(({ fn }) => fn.countAll<number>().as("entryCount"))
    .executeTakeFirstOrThrow();
  return entryCount;
}

/** Returns no entries for a placeholder such as "TBA", which more passengers share than a cabin can hold. */
export async function listCabinEntries(
  connection: Connection,
  voyageId: string,
  cabin: string
): Promise<ManifestEntry[]> {
  const query = selectVoyageEntries(connection, voyageId)
    .where("cabin", "=", cabin)
    .limit(MAX_CABIN_PASSENGER_COUNT + 1);
  const entries = await readManifestEntries(selectWithSubquery(connection, query));
  return entries.length > MAX_CABIN_PASSENGER_COUNT ? [] : entries;
}

export function getManifestCounts(connection: Connection, voyageId: string): Promise<ManifestCounts> {
  const count = connection.fn.countAll<number>();
  return selectVoyageEntries(connection, voyageId)
    .select([
      count.as("total"),
      count.filterWhere("checkedIn", "=", 1).as("checkedIn"),
      count.filterWhere("status", "=", "green").as("green"),
      count.filterWhere("status", "=", "amber").as("amber"),
      count.filterWhere("status", "=", "red").as("red"),
      count.filterWhere(CONDITION_EXPRESSIONS.missingData).as("missingData"),
      count.filterWhere(CONDITION_EXPRESSIONS.needsReview).as("needsReview"),
    ])
    .executeTakeFirstOrThrow();
}
