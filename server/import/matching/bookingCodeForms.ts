import { uniq } from "es-toolkit";

const GENERATED_CODE_PATTERN = /^PS-[0-9A-Z]{8}$/;
const SUFFIX_PATTERN = /-[1-9]\d*$/;

export function isGeneratedBookingCode(bookingCode: string): boolean {
  return GENERATED_CODE_PATTERN.test(bookingCode);
}

/** Returns the codes that a file can give for a stored `bookingCode`: `NF-1001-2` and `NF-1001`. */
export function listBookingCodeForms(bookingCode: string): string[] {
  return uniq([bookingCode, bookingCode.replace(SUFFIX_PATTERN, "")]);
}
