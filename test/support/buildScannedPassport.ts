import { buildAccessKey } from "@/domain/mrz/accessKey";
import type { MrzFields } from "@/domain/mrz/types";
import type { ScannedPassport } from "@/store/scanStore";

/** Returns the passport data of `buildPassengerFields()`. */
export function buildMrzFields(overrides: Partial<MrzFields> = {}): MrzFields {
  return {
    docType: "P",
    docIssuer: "SWE",
    surname: "AAKESSON",
    givenNames: "MAJA LINNEA",
    docNumber: "AA3018275",
    nationality: "SWE",
    birthDate: "1988-03-14",
    sex: "F",
    docExpiry: "2036-02-09",
    ...overrides,
  };
}

/** Returns an unmatched scan of `buildMrzFields()`. */
export function buildScannedPassport(): ScannedPassport {
  const fields = buildMrzFields();
  return { fields, accessKey: buildAccessKey(fields), passengerId: null };
}
