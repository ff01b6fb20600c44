import type { IsoDate } from "@/domain/dates";
import { formatMrzDate } from "@/domain/mrz/mrzDates";
import { DOC_NUMBER_LENGTH, FILLER, readField } from "@/domain/mrz/td3Layout";
import type { AccessKey } from "@/domain/mrz/types";

/** Returns the values exactly as printed, with every filler. `lines` must be valid for `parseMrz`. */
export function readAccessKey(lines: readonly string[]): AccessKey {
  return {
    docNumber: readField(lines, "docNumber"),
    birthDate: readField(lines, "birthDate"),
    docExpiry: readField(lines, "docExpiry"),
  };
}

/** Returns the values as an MRZ prints them. A `birthDate` of `null` is a completely unknown date. */
export function buildAccessKey(values: {
  docNumber: string;
  birthDate: IsoDate | null;
  docExpiry: IsoDate;
}): AccessKey {
  return {
    docNumber: values.docNumber.toUpperCase().padEnd(DOC_NUMBER_LENGTH, FILLER),
    birthDate: formatMrzDate(values.birthDate),
    docExpiry: formatMrzDate(values.docExpiry),
  };
}
