import { zipObject } from "es-toolkit";
import { sql } from "@/database/kysely";
import type { Connection } from "@/database/schema";
import type { Passenger } from "@/domain/schemas/passenger";

const ENTRY_FIELDS = [
  "givenNames",
  "surname",
  "cabin",
  "nationality",
  "status",
  "statusReasons",
  "override",
  "overrideReason",
  "checkedIn",
  "checkedInAt",
] as const;

type ReportEntry = Pick<Passenger, (typeof ENTRY_FIELDS)[number]>;

/** Returns every passenger of the manifest, in its order. */
export async function listReportEntries(connection: Connection, voyageId: string): Promise<ReportEntry[]> {
  const jsonPaths = sql.join(ENTRY_FIELDS.map((field) => `$.${field}`));
  const rows = await connection
    .selectFrom("manifestEntries")
    .innerJoin("passengers", "passengers.id", "manifestEntries.passengerId")
    // One JSON array for all fields, because each column is a separate transfer from SQLite.
    .select(sql<string>`json_extract(json, ${jsonPaths})`.as("valuesJson"))
    .where("manifestEntries.voyageId", "=", voyageId)
    .orderBy("sortKey")
    .orderBy("passengerId")
    .execute();
  return rows.map(({ valuesJson }) => zipObject(ENTRY_FIELDS, JSON.parse(valuesJson)) as ReportEntry);
}
