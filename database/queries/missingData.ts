import { sumBy } from "es-toolkit";
import { type ManifestEntry, readManifestEntries, selectVoyageEntries } from "@/database/queries/manifest";
import type { Connection } from "@/database/schema";
import { REQUIRED_FIELDS, type RequiredField } from "@/domain/status/requiredFields";

export const MISSING_DATA_PAGE_SIZE = 60;

export interface MissingDataCriteria {
  voyageId: string;
  /** `null` matches a passenger who lacks any required field. */
  field: RequiredField | null;
  limit: number;
}

export interface MissingData {
  entries: ManifestEntry[];
  /** Counts the whole voyage, regardless of `field` and `limit`. */
  passengerCount: number;
  /** One item for each required field, in a fixed order. */
  fieldCounts: { field: RequiredField; count: number }[];
}

export async function getMissingData(
  connection: Connection,
  { voyageId, field: selectedField, limit }: MissingDataCriteria
): Promise<MissingData> {
  const incompleteEntries = selectVoyageEntries(connection, voyageId).where("missingFieldsJson", "!=", "[]");
  const entries = await readManifestEntries(
    incompleteEntries
      .$if(selectedField !== null, (query) =>
        query.where("missingFieldsJson", "like", `%"${selectedField}"%`)
      )
      .limit(limit)
  );
  const groups = await incompleteEntries
    .select(({ fn }) => ["missingFieldsJson", fn.countAll<number>().as("count")])
    .groupBy("missingFieldsJson")
    .execute();
  const fieldCounts = REQUIRED_FIELDS.map((field) => ({
    field,
    count: sumBy(groups, ({ missingFieldsJson, count }) =>
      JSON.parse(missingFieldsJson).includes(field) ? count : 0
    ),
  }));
  return {
    entries,
    passengerCount: sumBy(groups, ({ count }) => count),
    fieldCounts,
  };
}
