// DG1 holds the characters of the MRZ, without line breaks (ICAO 9303-10 §4.7.1).

import { attempt } from "es-toolkit";
import { decodeLatin1 } from "@/chip/encoding/bytes";
import { getTlvValue } from "@/chip/encoding/tlv";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import type { IsoDate } from "@/domain/dates";
import { parseMrz } from "@/domain/mrz/parseMrz";
import { LINE_LENGTH } from "@/domain/mrz/td3Layout";
import type { MrzFields } from "@/domain/mrz/types";

export const MRZ_TAG = 0x5f_1f;

export function extractMrzLines(dg1: Uint8Array): [string, string] {
  const text = decodeLatin1(getTlvValue(dg1, ELEMENTARY_FILES.dg1.tag, MRZ_TAG));
  return [text.slice(0, LINE_LENGTH), text.slice(LINE_LENGTH)];
}

/** Returns `null` unless `dg1` holds a valid passport (TD3) MRZ. */
export function extractMrzFields(dg1: Uint8Array, referenceDate: IsoDate): MrzFields | null {
  const [, lines] = attempt(() => extractMrzLines(dg1));
  const result = parseMrz(lines ?? [], referenceDate);
  return result.valid ? result.fields : null;
}
