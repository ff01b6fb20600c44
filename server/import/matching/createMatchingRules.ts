import { intersection, isEqual } from "es-toolkit";
import type { PassengerAggregate } from "@/domain/changes/types";
import type { IdentifiedRow } from "@/server/import/matching/excludeDuplicates";
import { IdentityIndex } from "@/server/import/matching/IdentityIndex";
import {
  areCompatible,
  areDifferent,
  areEqual,
  derivePassengerId,
  type Identity,
  type ListKeys,
  listBirthDateKeys,
  listBookingBirthDateKeys,
  listBookingKeys,
  listDocNumberKeys,
} from "@/server/import/matching/identity";

export interface Candidate extends PassengerAggregate {
  identity: Identity;
  matchedRow?: IdentifiedRow;
}

type MatchingRule = (row: Identity) => Candidate[];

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

/** Relatives can share a surname and a birth date, so only the first name shows exchanged document numbers. */
function hasSameFirstName(row: Identity, stored: Identity): boolean {
  return row.givenNames[0] === stored.givenNames[0];
}

function hasSameGivenNames(row: Identity, stored: Identity): boolean {
  return row.givenNames.length > 0 && isEqual(row.givenNames, stored.givenNames);
}

/** A parent and a child can share a name and a booking. */
function canBeSameGeneration(row: Identity, stored: Identity): boolean {
  const getBirthYear = ({ birthDate }: Identity): string | null => birthDate?.slice(0, "YYYY".length) ?? null;
  return !(
    areDifferent(row.docNumber, stored.docNumber) && areDifferent(getBirthYear(row), getBirthYear(stored))
  );
}

/** Returns what an earlier list can have held for `row`, before the office had the passport details. */
function listEarlierIdentities(row: Identity): Identity[] {
  return [
    { ...row, docNumber: null },
    { ...row, docNumber: null, birthDate: null },
  ].filter(({ birthDate, bookingCodes }) => birthDate !== null || bookingCodes.length > 0);
}

/** Returns the rules that find a row's passenger among `candidates`, from the strongest to the weakest. */
export function createMatchingRules(voyageId: string, candidates: Candidate[]): MatchingRule[] {
  if (candidates.length === 0) {
    return [];
  }
  const candidatesById = new Map(candidates.map((candidate) => [candidate.passenger.id, [candidate]]));
  const findByDerivedId: MatchingRule = (row) => candidatesById.get(derivePassengerId(voyageId, row)) ?? [];

  function createRule(listKeys: ListKeys, ...conditions: (typeof canBeSamePerson)[]): MatchingRule {
    const index = new IdentityIndex(listKeys, candidates);
    return (row) =>
      index.findEntries(row).filter(({ identity }) => conditions.every((isMet) => isMet(row, identity)));
  }

  return [
    findByDerivedId,
    createRule(listDocNumberKeys, canBeSamePerson, hasSameFirstName),
    createRule(listBirthDateKeys),
    createRule(listBookingKeys, canBeSameGeneration),
    createRule(listDocNumberKeys, canBeSamePerson),
    (row) =>
      listEarlierIdentities(row)
        .flatMap(findByDerivedId)
        .filter(({ identity }) => canBeSameGeneration(row, identity)),
    createRule(({ surname, givenNames }) => [`${surname},${givenNames[0] ?? ""}`], differsOnlyByOmission),
    createRule(listBookingBirthDateKeys, areCompatible, hasSameGivenNames),
  ];
}
