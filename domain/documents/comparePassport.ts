import type { MrzFields } from "@/domain/mrz/types";
import { compareNames } from "@/domain/names/compareNames";
import { NAME_FIELDS, NO_GIVEN_NAMES } from "@/domain/names/personName";
import type { ComparedValues, MismatchField, PassportFields } from "@/domain/schemas/documentCheck";
import { type PassengerFields, passengerFieldsSchema } from "@/domain/schemas/passenger";

const IDENTIFYING_FIELDS = ["birthDate", "docNumber"] as const;

/** A chip's place of birth is free text. A value that a record cannot store must not fail the check. */
const chipPlaceOfBirthSchema = passengerFieldsSchema.shape.placeOfBirth.catch(null);

export interface PassportComparison {
  /** `unconfirmed`: no `docNumber` or `birthDate` could be compared and the names differ. Save nothing. */
  result: "match" | "mismatch" | "unconfirmed";
  /** Includes differing names, although they never cause a mismatch. */
  mismatchFields: MismatchField[];
  comparedValues: ComparedValues;
  passportFields: PassportFields;
}

/** Converts parsed MRZ or chip data to record fields. A single name becomes the `surname`. */
export function toPassportFields(mrzFields: MrzFields, placeOfBirth: string | null = null): PassportFields {
  const { surname, givenNames } = mrzFields;
  return {
    ...mrzFields,
    surname: surname || givenNames,
    givenNames: surname && givenNames ? givenNames : NO_GIVEN_NAMES,
    placeOfBirth: chipPlaceOfBirthSchema.parse(placeOfBirth),
  };
}

/** Compares a record with the data of an MRZ or a chip. A blank field is not a difference. */
export function comparePassport(
  passenger: PassengerFields,
  passportFields: PassportFields
): PassportComparison {
  const nameComparison = compareNames(passenger, passportFields);
  const differingNames = NAME_FIELDS.filter(
    (field) => passenger[field] && nameComparison[field] === "different"
  );
  const comparedIdentifiers = IDENTIFYING_FIELDS.filter((field) => passenger[field] && passportFields[field]);
  const differingIdentifiers = comparedIdentifiers.filter(
    (field) => passenger[field] !== passportFields[field]
  );

  let result: PassportComparison["result"] = "match";
  if (differingIdentifiers.length > 0) {
    result = "mismatch";
  } else if (comparedIdentifiers.length === 0 && differingNames.length > 0) {
    result = "unconfirmed";
  }

  return {
    result,
    mismatchFields: [...differingNames, ...differingIdentifiers],
    // A mismatch takes the passport's values too. Otherwise a later MRZ match, which fills the blank
    // fields, would have other comparedValues and clear a chip mismatch of the same passport.
    comparedValues: {
      docNumber: passenger.docNumber ?? passportFields.docNumber ?? null,
      birthDate: passenger.birthDate ?? passportFields.birthDate ?? null,
    },
    passportFields,
  };
}
