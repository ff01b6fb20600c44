import { getAlpha3Codes } from "i18n-iso-countries";
import { repairLetters } from "@/domain/mrz/ocr/characters";
import { GERMANY_CODES } from "@/domain/mrz/td3Layout";

export const STATE_CODE_LENGTH = 3;

/** The codes that ICAO Doc 9303 Part 3 adds to ISO 3166-1. `UTO` is the state of its specimens. */
const ICAO_CODES =
  "EUE GBD GBN GBO GBP GBS RKS UNA UNK UNO UTO XBA XCC XCE XCO XDC XEC XES XIM XMP XOM XPO XXA XXB XXC XXX";
const STATE_CODES = new Set([...Object.keys(getAlpha3Codes()), ...ICAO_CODES.split(" "), GERMANY_CODES.mrz]);
const GERMANY_PATTERN = /^[DO][<K]{2}$/;

export function isStateCode(code: string): boolean {
  return STATE_CODES.has(code);
}

export function repairStateCode(text: string): string {
  const code = repairLetters(text);
  return GERMANY_PATTERN.test(code) ? GERMANY_CODES.mrz : code;
}
