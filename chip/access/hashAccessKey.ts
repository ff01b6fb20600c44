import { sha1 } from "@noble/hashes/legacy.js";
import { encodeLatin1 } from "@/chip/encoding/bytes";
import { calculateCheckDigit } from "@/domain/mrz/checkDigit";
import { DOC_NUMBER_LENGTH, FILLER } from "@/domain/mrz/td3Layout";
import type { AccessKey } from "@/domain/mrz/types";

/** Returns the password of BAC and PACE: SHA-1 over the three values and their check digits (ICAO 9303-11 §9.7.2). */
export function hashAccessKey({ docNumber, birthDate, docExpiry }: AccessKey): Uint8Array {
  const values = [docNumber.padEnd(DOC_NUMBER_LENGTH, FILLER), birthDate, docExpiry];
  return sha1(encodeLatin1(values.map((value) => value + calculateCheckDigit(value)).join("")));
}
