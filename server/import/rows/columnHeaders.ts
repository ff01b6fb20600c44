import type { PassengerField } from "@/domain/schemas/passenger";
import { toPlainToken } from "@/domain/search/searchTokens";
import { MAX_QUOTED_TEXT_LENGTH } from "@/server/import/limits";

export type ColumnKind = PassengerField | "fullName" | "middleNames" | "accompanyingAdult";

const PERSON = "(?:PASSENGERS?|GUESTS?|PAX|TRAVELL?ERS?)";
const DOCUMENT = "(?:PASSPORT|PASS|PPT?|(?:IDENTITYORTRAVEL|IDENTITY|TRAVEL|ID)?DOC(?:UMENT)?)";
const NUMBER = "(?:NUMBER|NUM|NBR|NO|NR)";
const EXPIRY = "(?:EXPIRY|EXPIRATION|EXPIRES|EXP|VALIDUNTIL|VALIDTO|VALIDTHRU)";
const COUNTRY = "(?:COUNTRY|STATE)";

/** Regular expressions for a whole header, in upper case and without spaces or punctuation. */
const HEADER_SPELLINGS: Record<ColumnKind, string[]> = {
  bookingCode: [
    `(?:BOOKING|BKG|RESERVATION|RES|CONFIRMATION)(?:CODE|ID|REF|REFERENCE)?${NUMBER}?`,
    "PNR|RECORDLOCATOR|BUCHUNGSNUMMER",
  ],
  surname: ["(?:SUR|LAST|FAMILY|L)NAMES?", "LAST|NACHNAME|FAMILIENNAME"],
  givenNames: ["(?:GIVEN|FIRST|FORE|CHRISTIAN|F)NAMES?", "FIRST|GIVEN|VORNAMEN?"],
  middleNames: ["MIDDLE(?:NAMES?)?"],
  fullName: ["(?:FULL)?NAME", `NAMEOF${PERSON}`, "(?:SUR|LAST|FAMILY)NAME(?:AND)?(?:GIVEN|FIRST|FORE)NAMES?"],
  sex: ["SEX|GENDER|MF|GESCHLECHT"],
  birthDate: ["DATEOFBIRTH|BIRTHDATE|BIRTHDAY|DOB|BORN|GEBURTSDATUM"],
  placeOfBirth: ["(?:PLACE|CITY|TOWN)OFBIRTH", "BIRTH(?:PLACE|CITY)", "POB|GEBURTSORT"],
  nationality: ["(?:COUNTRYOF)?(?:NATIONALITY|CITIZENSHIP)(?:COUNTRY)?(?:CODE)?", "NAT|NATIONALITAT"],
  docType: [`${DOCUMENT}TYPE`, `(?:TYPE|NATURE)OF${DOCUMENT}`],
  docNumber: [`${DOCUMENT}${NUMBER}`, `(?:SERIAL)?${NUMBER}OF${DOCUMENT}`, "PASSPORT|(?:REISE)?PASSNUMMER"],
  docIssuer: [
    `${DOCUMENT}?(?:ISSU(?:ING|E)${COUNTRY}|${COUNTRY}OFISSUE|ISSUER|ISSUEDBY)`,
    `ISSUING${COUNTRY}OF${DOCUMENT}`,
    `${DOCUMENT}COUNTRY`,
  ],
  docExpiry: [`${DOCUMENT}?(?:DATEOF)?${EXPIRY}(?:DATE)?`, `${EXPIRY}(?:DATE)?OF${DOCUMENT}`, "GULTIGBIS"],
  cabin: [`(?:CABIN|STATEROOM|ROOM)${NUMBER}?`, "KABINE"],
  notes: ["NOTES?|REMARKS?|COMMENTS?"],
  accompanyingAdult: ["ACCOMPANYINGADULT|ACCOMPANIEDBY"],
};

const HEADER_PATTERNS = Object.entries(HEADER_SPELLINGS).map(([kind, spellings]) => ({
  kind: kind as ColumnKind,
  pattern: new RegExp(`^${PERSON}?(?:${spellings.join("|")})$`),
}));

/** The box number of a form, as in "5. Family name", and a remark in brackets. */
const DECORATION_PATTERN = /^[\d.\s]+|\([^)]*\)|\[[^\]]*\]/g;
/** A remark that names another document or person, as in "Expiry date (visa)". */
const OTHER_SUBJECT_PATTERN = /[([](?:visa|esta|insurance|credit card|emergency|next of kin|guardian)\b/i;

export function findColumnKind(header: string): ColumnKind | null {
  if (OTHER_SUBJECT_PATTERN.test(header)) {
    return null;
  }
  const token = toPlainToken(header.slice(0, MAX_QUOTED_TEXT_LENGTH).replace(DECORATION_PATTERN, ""));
  return HEADER_PATTERNS.find(({ pattern }) => pattern.test(token))?.kind ?? null;
}

/** Returns the fields that a column of `kind` fills. */
export function getColumnFields(kind: ColumnKind): PassengerField[] {
  switch (kind) {
    case "fullName":
      return ["surname", "givenNames"];
    case "middleNames":
      return ["givenNames"];
    case "accompanyingAdult":
      return ["notes"];
    default:
      return [kind];
  }
}
