import { excludeDuplicateDocNumber, excludeDuplicateRow } from "@/server/import/exclusions";
import { IdentityIndex } from "@/server/import/matching/IdentityIndex";
import {
  areCompatible,
  areEqual,
  type Identity,
  type ListKeys,
  listBirthDateKeys,
  listBookingKeys,
  listDocNumberKeys,
  serializeIdentity,
} from "@/server/import/matching/identity";
import type { ParsedRow } from "@/server/import/types";

export interface IdentifiedRow extends ParsedRow {
  identity: Identity;
}

const listNameKeys: ListKeys = (identity) => {
  const keys = [...listBirthDateKeys(identity), ...listBookingKeys(identity)];
  return keys.length > 0 ? keys : [identity.fullName];
};

/** The key of all values also finds a repeated row when its other keys are shared too widely to be indexed. */
const listPersonKeys: ListKeys = (identity) => [serializeIdentity(identity), ...listNameKeys(identity)];

/** Rejects each row that repeats the person or the document number of an earlier row. */
export function excludeDuplicates(rows: IdentifiedRow[]): IdentifiedRow[] {
  const docNumberIndex = new IdentityIndex<IdentifiedRow>(listDocNumberKeys);
  const personIndex = new IdentityIndex<IdentifiedRow>(listPersonKeys);

  return rows.map((row) => {
    const { identity } = row;
    const namesakes = personIndex.findEntries(identity);
    const samePerson = namesakes.find((other) => areCompatible(identity, other.identity));
    if (samePerson) {
      return { ...row, exclusion: excludeDuplicateRow(samePerson.rowNumber) };
    }
    const [sameDocument] = docNumberIndex.findEntries(identity);
    if (sameDocument) {
      return { ...row, exclusion: excludeDuplicateDocNumber(sameDocument.rowNumber) };
    }
    docNumberIndex.addEntry(row);
    personIndex.addEntry(row);

    const namesake = namesakes.find((other) => areEqual(identity.birthDate, other.identity.birthDate));
    if (!namesake) {
      return row;
    }
    const message = `Row ${namesake.rowNumber} has the same name and date of birth, but another passport. Check that they are two people.`;
    return { ...row, validationErrors: [...row.validationErrors, { code: "possibleDuplicate", message }] };
  });
}
