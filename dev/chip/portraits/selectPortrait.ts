import { base64 } from "@scure/base";
import { sum } from "es-toolkit";
import { encodeLatin1 } from "@/chip/encoding/bytes";
import portraits from "@/dev/chip/portraits/portraits.json";
import { readField } from "@/domain/mrz/td3Layout";

const PORTRAITS_BY_SEX: Record<string, string[]> = { F: portraits.female, M: portraits.male };

/** Returns a drawn portrait as JPEG or JPEG 2000. The same passport always gets the same one. */
export function selectPortrait(mrzLines: readonly string[]): Uint8Array {
  const candidates = PORTRAITS_BY_SEX[readField(mrzLines, "sex")] ?? [...portraits.female, ...portraits.male];
  const checksum = sum([...encodeLatin1(readField(mrzLines, "docNumber"))]);
  return base64.decode(candidates[checksum % candidates.length] ?? "");
}

/** Returns a valid JPEG 2000 image with a code-block style that the app cannot decode. */
export function getUndisplayablePortrait(): Uint8Array {
  return base64.decode(portraits.undisplayable);
}
