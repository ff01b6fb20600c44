import { createHash } from "node:crypto";
import { splitName } from "@/domain/names/personName";
import { transliterateWord } from "@/domain/names/transliterate";
import { contractDigraphs } from "@/domain/search/searchTokens";
import { isGeneratedBookingCode, listBookingCodeForms } from "@/server/import/matching/bookingCodeForms";
import type { RowFields } from "@/server/import/types";

const LEADING_ZEROS_PATTERN = /^0+(?=\d+$)/;
const UUID_GROUPS_PATTERN = /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/;

/** The values that identify a person, normalized so that equal strings mean equal values. */
export interface Identity {
  surname: string;
  givenNames: string[];
  fullName: string;
  birthDate: string | null;
  docNumber: string | null;
  /** Empty if the booking code is blank or generated. */
  bookingCodes: string[];
}

/** Returns the keys of an identity under one rule. Two identities fit the rule if they share a key. */
export type ListKeys = (identity: Identity) => string[];

export const listDocNumberKeys: ListKeys = ({ docNumber }) => (docNumber ? [docNumber] : []);
export const listBirthDateKeys: ListKeys = ({ fullName, birthDate }) =>
  birthDate ? [`${fullName} ${birthDate}`] : [];
export const listBookingKeys: ListKeys = ({ fullName, bookingCodes }) =>
  bookingCodes.map((bookingCode) => `${fullName} ${bookingCode}`);
export const listBookingBirthDateKeys: ListKeys = ({ birthDate, bookingCodes }) =>
  birthDate ? bookingCodes.map((bookingCode) => `${birthDate} ${bookingCode}`) : [];

/** Returns what a spreadsheet makes of `text` when it takes it for a number. */
export function removeLeadingZeros(text: string): string {
  return text.replace(LEADING_ZEROS_PATTERN, "");
}

function normalizeWord(word: string): string {
  return contractDigraphs(transliterateWord(word, "plain"));
}

export function buildRowIdentity(fields: RowFields): Identity {
  const words = splitName(fields);
  const surname = words.surname.map(normalizeWord).join("");
  const givenNames = words.givenNames.map(normalizeWord);
  return {
    surname,
    givenNames,
    fullName: `${surname},${givenNames.join("")}`,
    birthDate: fields.birthDate,
    docNumber: fields.docNumber && removeLeadingZeros(fields.docNumber),
    bookingCodes: fields.bookingCode ? [fields.bookingCode] : [],
  };
}

export function buildPassengerIdentity(fields: RowFields & { bookingCode: string }): Identity {
  const { bookingCode } = fields;
  const bookingCodes = isGeneratedBookingCode(bookingCode) ? [] : listBookingCodeForms(bookingCode);
  return { ...buildRowIdentity(fields), bookingCodes };
}

export function areDifferent(left: string | null, right: string | null): boolean {
  return left !== null && right !== null && left !== right;
}

export function areEqual(left: string | null, right: string | null): boolean {
  return left !== null && left === right;
}

/** Returns true unless the birth dates or the document numbers show two people. */
export function areCompatible(left: Identity, right: Identity): boolean {
  return !(areDifferent(left.docNumber, right.docNumber) || areDifferent(left.birthDate, right.birthDate));
}

export function serializeIdentity({ fullName, birthDate, docNumber, bookingCodes }: Identity): string {
  return JSON.stringify([fullName, birthDate, docNumber, bookingCodes]);
}

/**
 * Returns the id of the passenger that a row creates, as a version 8 UUID. The same row therefore finds
 * its passenger again even after every identifying field was corrected on a device.
 */
export function derivePassengerId(voyageId: string, identity: Identity): string {
  const digest = createHash("sha256").update(voyageId).update(serializeIdentity(identity)).digest("hex");
  return digest.replace(UUID_GROUPS_PATTERN, "$1-$2-8$3-8$4-$5");
}
