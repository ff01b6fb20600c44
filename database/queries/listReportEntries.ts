import { sql } from "@/database/kysely";
import type { Connection } from "@/database/schema";
import type { Passenger } from "@/domain/schemas/passenger";

const ENTRY_COLUMNS = ["givenNames", "surname", "cabin", "status", "override", "checkedIn"] as const;

type ReportEntry = Pick<
  Passenger,
  (typeof ENTRY_COLUMNS)[number] | "nationality" | "checkedInAt" | "overrideReason" | "statusReasons"
>;

/** Returns every passenger of the manifest, in its order. */
export async function listReportEntries(connection: Connection, voyageId: string): Promise<ReportEntry[]> {
  const rows = await connection
    .selectFrom("manifestEntries")
    .innerJoin("passengers", "passengers.id", "manifestEntries.passengerId")
    .select(ENTRY_COLUMNS)
    // One call for all paths, so that SQLite reads each record once.
    .select(
      sql<string>`json_extract(json, '$.nationality', '$.checkedInAt', '$.overrideReason', '$.statusReasons')`.as(
        "valuesJson"
      )
    )
    .where("manifestEntries.voyageId", "=", voyageId)
    .orderBy("sortKey")
    .orderBy("passengerId")
    .execute();
  return rows.map(({ givenNames, surname, cabin, status, override, checkedIn, valuesJson }) => {
    const [nationality, checkedInAt, overrideReason, statusReasons] = JSON.parse(valuesJson);
    return {
      givenNames,
      surname,
      cabin,
      nationality,
      status,
      statusReasons,
      override,
      overrideReason,
      checkedIn: checkedIn === 1,
      checkedInAt,
    };
  });
}
