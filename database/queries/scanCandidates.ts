import { range, uniq } from "es-toolkit";
import {
  buildSearchCondition,
  type EntryQuery,
  type ManifestEntry,
  readManifestEntries,
  selectVoyageEntries,
  selectWithSubquery,
} from "@/database/queries/manifest";
import type { Connection } from "@/database/schema";
import { appendBookingCodeSuffix } from "@/domain/bookingCodes";
import type { MrzFields } from "@/domain/mrz/types";
import { compareNames } from "@/domain/names/compareNames";
import { SPELLINGS_BY_LETTER } from "@/domain/names/letterSpellings";
import { NAME_FIELDS, splitName } from "@/domain/names/personName";

const SUFFIX_BATCH_SIZE = 99;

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

/** Returns the `sortKey` initials of the names that a passport starts with `initial`: Г is G or H, for example. */
function listSortKeyInitials(initial: string): string[] {
  const otherInitials = Object.values(SPELLINGS_BY_LETTER)
    .filter((spellings) => Object.values(spellings).some((spelling) => spelling.startsWith(initial)))
    .map(({ plain }) => plain.charAt(0));
  return [initial, ...otherInitials];
}

/** Returns a primary key range of `query` for each initial that the holder's `sortKey` can have. */
function splitByInitial(query: EntryQuery, passport: MrzFields): EntryQuery[] {
  const words = splitName(passport);
  const initials = NAME_FIELDS.flatMap((field) => words[field][0]?.charAt(0) ?? []);
  // A record can divide a single name between its fields at any letter.
  if (initials.length < NAME_FIELDS.length) {
    return [query];
  }
  return uniq(initials.flatMap(listSortKeyInitials)).map((initial) =>
    query
      .where("sortKey", ">=", initial)
      .where("sortKey", "<", String.fromCharCode(initial.charCodeAt(0) + 1))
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
  const selectByIndex = (column: "docNumber" | "birthDate", value: string): EntryQuery =>
    selectWithSubquery(connection, query.where(column, "=", value));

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
  const nameQueries = splitByInitial(filterByFirstWords(query, passport), passport);
  const nameMatches = await Promise.all(
    nameQueries.map((nameQuery) => readEntriesWithName(nameQuery, passport))
  );
  return { matchedBy: "name", entries: nameMatches.flat() };
}

/**
 * Suffixes count up from 1, so the search ends at the first batch without a stored code.
 * A number beyond that batch is part of the code itself: `NF` must not match `NF-1001`.
 */
async function listSuffixedCodes(query: EntryQuery, bookingCode: string): Promise<string[]> {
  const storedCodes: string[] = [];
  for (let firstNumber = 1; ; firstNumber += SUFFIX_BATCH_SIZE) {
    const codes = range(firstNumber, firstNumber + SUFFIX_BATCH_SIZE).map((suffixNumber) =>
      appendBookingCodeSuffix(bookingCode, suffixNumber)
    );
    const rows = await query.where("bookingCode", "in", codes).select("bookingCode").execute();
    if (rows.length === 0) {
      return storedCodes;
    }
    storedCodes.push(...rows.map((row) => row.bookingCode));
  }
}

/** Finds the passenger with `bookingCode`, and those who share it with a suffix, such as `NF-1001-2`. */
export async function findBookingEntries(
  connection: Connection,
  voyageId: string,
  bookingCode: string
): Promise<ManifestEntry[]> {
  const query = selectVoyageEntries(connection, voyageId);
  const codes = [bookingCode, ...(await listSuffixedCodes(query, bookingCode))];
  return readManifestEntries(selectWithSubquery(connection, query.where("bookingCode", "in", codes)));
}
