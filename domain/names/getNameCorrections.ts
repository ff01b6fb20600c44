import { startCase } from "es-toolkit";
import { compareNames } from "@/domain/names/compareNames";
import { NAME_FIELDS, NO_GIVEN_NAMES, type PersonName } from "@/domain/names/personName";

/**
 * Returns the passport's value, in title case, for each name field that differs from the record's.
 * A field that agrees is omitted, so that it keeps the accents that an MRZ lacks.
 */
export function getNameCorrections(record: PersonName, passport: PersonName): PersonName {
  const comparison = compareNames(record, passport);
  const corrections: PersonName = {};
  for (const field of NAME_FIELDS) {
    const value = passport[field];
    if (value && comparison[field] === "different") {
      corrections[field] = value === NO_GIVEN_NAMES ? value : startCase(value);
    }
  }
  return corrections;
}
