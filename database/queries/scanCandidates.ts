import {
  buildSearchCondition,
  type ManifestEntry,
  readManifestEntries,
  selectVoyageEntries,
} from "@/database/queries/manifest";
import type { Connection } from "@/database/schema";
import type { MrzFields } from "@/domain/mrz/types";
import { compareNames } from "@/domain/names/compareNames";
import { splitName } from "@/domain/names/personName";

const NAME_FIELDS = ["surname", "givenNames"] as const;

type EntryQuery = ReturnType<typeof selectVoyageEntries>;

export interface ScanCandidates {
  matchedBy: "docNumber" | "nameAndBirthDate" | "name";
  entries: ManifestEntry[];
}

/** A blank name field of the record is not a difference. */
async function readEntriesWithName(query: EntryQuery, passport: MrzFields): Promise<ManifestEntry[]> {
  return (await readManifestEntries(query)).filter((entry) => {
    const comparison = compareNames(entry, passport);
    return NAME_FIELDS.every((field) => entry[field] === null || comparison[field] === "equal");
  });
}

/** Narrows `query` in SQL, because `compareNames` is too slow to run on a whole voyage. */
function filterByFirstWords(query: EntryQuery, passport: MrzFields): EntryQuery {
  const words = splitName(passport);
  return query.where((builder) =>
    builder.and(
      NAME_FIELDS.map((field) =>
        builder(field, "is", null).or(buildSearchCondition(builder, "searchText", words[field][0] ?? ""))
      )
    )
  );
}

/** Finds the passengers who may hold `passport`: by document number, else name and birth date, else name. */
export async function findScanCandidates(
  connection: Connection,
  voyageId: string,
  passport: MrzFields,
  excludedPassengerId: string | null = null
): Promise<ScanCandidates> {
  const query = selectVoyageEntries(connection, voyageId).where("passengerId", "is not", excludedPassengerId);
  // SQLite scans the whole voyage unless the index covers the query, as it does this subquery.
  const selectByIndex = (column: "docNumber" | "birthDate", value: string): EntryQuery =>
    connection
      .selectFrom("manifestEntries")
      .where("passengerId", "in", query.select("passengerId").where(column, "=", value));

  const docNumberMatches = await readManifestEntries(selectByIndex("docNumber", passport.docNumber));
  if (docNumberMatches.length > 0) {
    return { matchedBy: "docNumber", entries: docNumberMatches };
  }
  const birthDateMatches = passport.birthDate
    ? await readEntriesWithName(selectByIndex("birthDate", passport.birthDate), passport)
    : [];
  if (birthDateMatches.length > 0) {
    return { matchedBy: "nameAndBirthDate", entries: birthDateMatches };
  }
  const nameMatches = await readEntriesWithName(filterByFirstWords(query, passport), passport);
  return { matchedBy: "name", entries: nameMatches };
}

/** Until this is true, a lookup without candidates does not prove that the passenger is not on the voyage. */
export async function isVoyageDownloaded(connection: Connection, voyageId: string): Promise<boolean> {
  const row = await connection
    .selectFrom("voyages")
    .select("isDownloaded")
    .where("id", "=", voyageId)
    .executeTakeFirst();
  return row?.isDownloaded === 1;
}
