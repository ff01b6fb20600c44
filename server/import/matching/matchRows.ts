import { partition } from "es-toolkit";
import type { PassengerAggregate } from "@/domain/changes/types";
import { EXCLUSIONS, excludeDuplicateRow } from "@/server/import/exclusions";
import { type Candidate, createMatchingRules } from "@/server/import/matching/createMatchingRules";
import { excludeDuplicates, type IdentifiedRow } from "@/server/import/matching/excludeDuplicates";
import { IdentityIndex } from "@/server/import/matching/IdentityIndex";
import {
  areCompatible,
  buildPassengerIdentity,
  buildRowIdentity,
  listBookingBirthDateKeys,
  listBookingKeys,
  listDocNumberKeys,
} from "@/server/import/matching/identity";
import type { ParsedRow } from "@/server/import/types";

const POSSIBLE_DUPLICATE_WARNING = {
  code: "possibleDuplicate",
  message:
    "Someone on this booking, who is not in this file, has the same name or date of birth. Check that they are two people.",
};

export interface MatchedRow extends IdentifiedRow {
  /** The stored passenger whom the row describes. */
  match?: Candidate;
}

/** Sets `row.match` if exactly one candidate fits. Otherwise sets an exclusion, which a later rule can clear. */
function applyCandidates(row: MatchedRow, candidates: Candidate[]): void {
  const unmatched = candidates.filter(({ matchedRow }) => !matchedRow);
  const compatible = unmatched.filter(({ identity }) => areCompatible(row.identity, identity));
  const [candidate, otherCandidate] = compatible.length > 0 ? compatible : unmatched;
  if (otherCandidate) {
    row.exclusion ??= otherCandidate.passenger.deleted
      ? EXCLUSIONS.deletedPassenger
      : EXCLUSIONS.severalMatches;
  } else if (candidate) {
    candidate.matchedRow = row;
    row.match = candidate;
    row.exclusion = candidate.passenger.deleted ? EXCLUSIONS.deletedPassenger : undefined;
  } else {
    const otherRow = candidates
      .map(({ matchedRow }) => matchedRow)
      .find((matchedRow) => matchedRow && areCompatible(row.identity, matchedRow.identity));
    row.exclusion ??= otherRow && excludeDuplicateRow(otherRow.rowNumber);
  }
}

/** The passenger of a rejected row keeps the stored `docNumber`, which can reject further rows. */
function excludeTakenDocNumbers(rows: MatchedRow[], unchangedCandidates: Candidate[]): void {
  const rowsByNewDocNumber = new IdentityIndex(
    listDocNumberKeys,
    rows.filter(
      ({ identity, match, exclusion }) => !exclusion && identity.docNumber !== match?.identity.docNumber
    )
  );
  const queue = [...unchangedCandidates];
  for (const { identity } of queue) {
    for (const row of rowsByNewDocNumber.findEntries(identity).filter(({ exclusion }) => !exclusion)) {
      row.exclusion = EXCLUSIONS.docNumberTaken;
      if (row.match) {
        queue.push(row.match);
      }
    }
  }
}

/** Compares the new rows with the stored passengers that no row describes. */
function flagPossibleDuplicates(rows: MatchedRow[], unlistedCandidates: Candidate[]): void {
  const bookingIndex = new IdentityIndex(
    (identity) => [...listBookingKeys(identity), ...listBookingBirthDateKeys(identity)],
    unlistedCandidates
  );
  for (const row of rows.filter(({ exclusion, match }) => !(exclusion || match))) {
    if (bookingIndex.findEntries(row.identity).length > 0) {
      row.validationErrors = [...row.validationErrors, POSSIBLE_DUPLICATE_WARNING];
    }
  }
}

/**
 * Pairs each row with at most one stored passenger, and each passenger with at most one row.
 * Each rule runs over all rows before the next, so a weak match never takes a passenger from a strong one.
 */
export function matchRows(
  voyageId: string,
  parsedRows: ParsedRow[],
  aggregates: PassengerAggregate[]
): MatchedRow[] {
  const identifiedRows = parsedRows.map((row) => ({ ...row, identity: buildRowIdentity(row.fields) }));
  const rows: MatchedRow[] = excludeDuplicates(identifiedRows);
  const [deletedCandidates, activeCandidates] = partition(
    aggregates.map(
      (aggregate): Candidate => ({ ...aggregate, identity: buildPassengerIdentity(aggregate.passenger) })
    ),
    ({ passenger }) => passenger.deleted
  );

  const rules = [activeCandidates, deletedCandidates].flatMap((candidates) =>
    createMatchingRules(voyageId, candidates)
  );
  let unmatchedRows = rows.filter(({ exclusion }) => !exclusion);
  for (const findCandidates of rules) {
    for (const row of unmatchedRows) {
      applyCandidates(row, findCandidates(row.identity));
    }
    unmatchedRows = unmatchedRows.filter(({ match }) => !match);
  }

  const unlistedCandidates = activeCandidates.filter(({ matchedRow }) => !matchedRow);
  excludeTakenDocNumbers(rows, unlistedCandidates);
  flagPossibleDuplicates(rows, unlistedCandidates);
  return rows;
}
