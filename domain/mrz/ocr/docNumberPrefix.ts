import { repairLetters } from "@/domain/mrz/ocr/characters";

/** The minimum number of letters at the start of an issuer's passport numbers. Other issuers have no rule. */
const PREFIX_LENGTHS_BY_ISSUER: Record<string, number> = {
  ARG: 3,
  AUS: 1,
  BEL: 2,
  BRA: 2,
  CAN: 1,
  ESP: 2,
  FIN: 2,
  GRC: 2,
  HUN: 2,
  IND: 1,
  IRL: 2,
  ITA: 2,
  JPN: 2,
  NLD: 2,
  NZL: 2,
  POL: 2,
  PRT: 1,
  UKR: 2,
};
const LOOKALIKE_DIGIT_PATTERN = /[012568]/g;
const REPEATED_LOOKALIKE_PATTERN = /^([012568])\1/;

/** The first two weights sum to 10, so `OO` read as `00`, or `II` as `11`, keeps its check digit. */
export function hasAmbiguousPrefix(docNumber: string, docIssuer: string): boolean {
  return docIssuer in PREFIX_LENGTHS_BY_ISSUER && REPEATED_LOOKALIKE_PATTERN.test(docNumber);
}

/** Replaces lookalike digits at the positions where `docIssuer` uses only letters. */
export function repairPrefix(docNumber: string, docIssuer: string): string {
  const prefixLength = PREFIX_LENGTHS_BY_ISSUER[docIssuer] ?? 0;
  const prefix = docNumber.slice(0, prefixLength).replace(LOOKALIKE_DIGIT_PATTERN, repairLetters);
  return prefix + docNumber.slice(prefixLength);
}
