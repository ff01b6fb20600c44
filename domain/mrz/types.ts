import type { IsoDate } from "@/domain/dates";
import type { Sex } from "@/domain/schemas/passenger";

/** The data of a TD3 machine-readable zone, without fillers. */
export interface MrzFields {
  docType: string;
  docIssuer: string;
  /** Empty if the name field has no primary identifier. */
  surname: string;
  /** Empty if the name field has no secondary identifier. */
  givenNames: string;
  docNumber: string;
  nationality: string;
  /** `null` if the passport leaves part of the date unknown. */
  birthDate: IsoDate | null;
  sex: Sex;
  docExpiry: IsoDate;
}

/** The three MRZ values that unlock the chip, as printed in the MRZ. Dates are `YYMMDD`. */
export interface AccessKey {
  docNumber: string;
  birthDate: string;
  docExpiry: string;
}

export type CheckDigitName = "docNumber" | "birthDate" | "docExpiry" | "composite";

export type MrzParseResult =
  | { valid: true; fields: MrzFields }
  /** The input is not two lines of 44 characters from `A-Z`, `0-9` and `<`. */
  | { valid: false; error: "format" }
  | { valid: false; error: "checkDigit"; failedCheckDigits: CheckDigitName[] }
  | { valid: false; error: "invalidField"; invalidFields: (keyof MrzFields)[] };
