import { intersection, partition } from "es-toolkit";
import type { PassengerAggregate } from "@/domain/changes/types";
import { EXCLUSIONS, excludeDuplicateRow } from "@/server/import/exclusions";
import { excludeDuplicates, type IdentifiedRow } from "@/server/import/matching/excludeDuplicates";
import { IdentityIndex } from "@/server/import/matching/IdentityIndex";
import {
  areCompatible,
  areDifferent,
  areEqual,
  buildPassengerIdentity,
  buildRowIdentity,
  derivePassengerId,
  type Identity,
  type ListKeys,
  listBirthDateKeys,
  listBookingKeys,
  listDocNumberKeys,
} from "@/server/import/matching/identity";
import type { ParsedRow } from "@/server/import/types";

interface Candidate extends PassengerAggregate {
  identity: Identity;
  matchedRow?: IdentifiedRow;
}

export interface MatchedRow extends IdentifiedRow {
  /** The id of the passenger that this row creates, or created in an earlier import. */
  derivedId: string;
  /** The stored passenger whom the row describes. */
  match?: PassengerAggregate;
}

type FindCandidates = (row: MatchedRow) => Candidate[];

/** A mistyped document number must not replace one person's record with another's. */
function canBeSamePerson(row: Identity, stored: Identity): boolean {
  const differences = [
    areDifferent(row.surname || null, stored.surname || null),
    areDifferent(row.givenNames[0] ?? null, stored.givenNames[0] ?? null),
    areDifferent(row.birthDate, stored.birthDate),
  ];
  return areEqual(row.birthDate, stored.birthDate) || differences.filter(Boolean).length <= 1;
}

/** Returns true if one identity only has values, or further given names, that the other lacks. */
function differsOnlyByOmission(row: Identity, stored: Identity): boolean {
  const hasOtherBooking =
    row.bookingCodes.length > 0 &&
    stored.bookingCodes.length > 0 &&
    intersection(row.bookingCodes, stored.bookingCodes).length === 0;
  return (
    areCompatible(row, stored) &&
    row.givenNames.every((name, index) => !areDifferent(name, stored.givenNames[index] ?? null)) &&
    (areEqual(row.birthDate, stored.birthDate) || !hasOtherBooking)
  );
}

/** Returns the matching rules, from the strongest to the weakest. */
function createRules(candidates: Candidate[]): FindCandidates[] {
  function createRule(listKeys: ListKeys, accepts?: typeof canBeSamePerson): FindCandidates {
    const index = new IdentityIndex(listKeys, candidates);
    return ({ identity }) =>
      index.findEntries(identity).filter((each) => accepts?.(identity, each.identity) ?? true);
  }
  const candidatesById = new Map(candidates.map((candidate) => [candidate.passenger.id, [candidate]]));
  return [
    ({ derivedId }) => candidatesById.get(derivedId) ?? [],
    createRule(listDocNumberKeys, canBeSamePerson),
    createRule(listBirthDateKeys),
    createRule(listBookingKeys),
    createRule(({ surname, givenNames }) => [`${surname},${givenNames[0] ?? ""}`], differsOnlyByOmission),
  ];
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
  const rows: MatchedRow[] = excludeDuplicates(identifiedRows).map((row) => ({
    ...row,
    derivedId: derivePassengerId(voyageId, row.identity),
  }));
  const [deletedCandidates, activeCandidates] = partition(
    aggregates.map(
      (aggregate): Candidate => ({ ...aggregate, identity: buildPassengerIdentity(aggregate.passenger) })
    ),
    ({ passenger }) => passenger.deleted
  );

  let unmatchedRows = rows.filter(({ exclusion }) => !exclusion);
  for (const findCandidates of [...createRules(activeCandidates), ...createRules(deletedCandidates)]) {
    for (const row of unmatchedRows) {
      applyCandidates(row, findCandidates(row));
    }
    unmatchedRows = unmatchedRows.filter(({ match }) => !match);
  }

  const unlistedCandidates = activeCandidates.filter(({ matchedRow }) => !matchedRow);
  const docNumberIndex = new IdentityIndex(listDocNumberKeys, unlistedCandidates);
  for (const row of unmatchedRows) {
    if (docNumberIndex.findEntries(row.identity).length > 0) {
      row.exclusion ??= EXCLUSIONS.docNumberTaken;
    }
  }
  return rows;
}
