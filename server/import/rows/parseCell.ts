import type { IsoDate } from "@/domain/dates";
import { type PassengerField, passengerFieldsSchema, type Sex } from "@/domain/schemas/passenger";
import { toPlainToken } from "@/domain/search/searchTokens";
import type { ColumnKind } from "@/server/import/rows/columnHeaders";
import { parseCountryCell } from "@/server/import/rows/parseCountryCell";
import { type DateFormat, parseDateCell } from "@/server/import/rows/parseDateCell";
import type { CellResult } from "@/server/import/types";

/** `="0412"` and `'0412`, with which exports make a spreadsheet keep leading zeros. */
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'(\d.*)$/;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const TYPOGRAPHIC_APOSTROPHE_PATTERN = /[‘’]/g;
const DASH_PATTERN = /\p{Dash}/gu;
const MISSING_VALUE_PATTERN = /^(?:[-?.]+|#?N\/A|n\/a|NULL|null|NaN|\\N|TB[ACD])$/;
/** Not applied to names, because Null and None are surnames. */
const PLACEHOLDER_PATTERN = /^(?:null|none|nil|nan|unknown|pending|missing|n\/a|n\.a\.|tb[acd])$/i;
const FORMULA_ERROR_PATTERN = /^(?:#[A-Z/0]+[!?]|#{3,})$/;
const DITTO_PATTERN = /^(?:-?["“”„〃]-?|''|ditto|same as above)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
const ZERO_FRACTION_PATTERN = /^(\d+)[.,]00?$/;
const GROUPED_NUMBER_PATTERN = /^\d{1,3}(?:[,. ']\d{3})+$/;
/** A replacement or control character, HTML, a letter saved as "?", or UTF-8 that was read as Windows-1252. */
const GARBLED_TEXT_PATTERN = /\ufffd|(?!\s)\p{Cc}|<\/|&#?\w+;|\?\p{L}|Ã[\u00a0-\u00bf…–‰œŸ]/u;
/** Letters of another code page, which appear as a symbol in a word, a capital inside it, or only accents. */
const WRONG_CODE_PAGE_PATTERN = /[¡-©±-³µ¶¸¹¼-¿‚„†‡ˆ‰‹›™]\p{L}|\p{Ll}[ŒŠŸŽ]|\p{L}[ŒŠŸŽ]\p{Ll}|[À-ÿ]{5}/u;

const SEXES_BY_TOKEN: Record<string, Sex> = {
  FEMALE: "F",
  WOMAN: "F",
  W: "F",
  WEIBLICH: "F",
  MALE: "M",
  MAN: "M",
  MANNLICH: "M",
  NONBINARY: "X",
  OTHER: "X",
  UNSPECIFIED: "X",
  DIVERS: "X",
};

export interface ParsingContext {
  dateFormat: DateFormat;
  today: IsoDate;
}

/** Returns the cell's value without spreadsheet markers, or an empty string if it stands for no value. */
export function cleanCellText(cell: string, kind: ColumnKind): string {
  const text = cell
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(TYPOGRAPHIC_APOSTROPHE_PATTERN, "'")
    .replace(DASH_PATTERN, "-")
    .replace(TEXT_MARKER_PATTERN, "$1$2")
    .trim();
  const isName = kind === "surname" || kind === "givenNames" || kind === "middleNames";
  const isCountry = kind === "nationality" || kind === "docIssuer";
  const isPlaceholder = PLACEHOLDER_PATTERN.test(text) || (text === "NA" && !isCountry);
  return MISSING_VALUE_PATTERN.test(text) || (isPlaceholder && !isName) ? "" : text;
}

function parseField(text: string, field: PassengerField): CellResult {
  const { data = null, error } = passengerFieldsSchema.shape[field].safeParse(text);
  return { value: data, error: error && { code: "invalidValue", message: `${error.issues[0]?.message}.` } };
}

function parseIdentifier(text: string, field: PassengerField): CellResult {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    const message = "The spreadsheet shortened it. Format the column as text and enter it again.";
    return { value: null, error: { code: "scientificNotation", message } };
  }
  const plainText = text.normalize("NFKC").replace(ZERO_FRACTION_PATTERN, "$1");
  const isGroupedNumber = GROUPED_NUMBER_PATTERN.test(plainText);
  return parseField(isGroupedNumber ? plainText.replace(/\D/g, "") : plainText, field);
}

function parseProperName(text: string, field: PassengerField): CellResult {
  if (GARBLED_TEXT_PATTERN.test(text) || WRONG_CODE_PAGE_PATTERN.test(text)) {
    const message = "Some letters are garbled. Save the original list as XLSX or CSV UTF-8.";
    return { value: null, error: { code: "garbledText", message } };
  }
  return parseField(text, field);
}

export function parseCell(cell: string, kind: ColumnKind, { dateFormat, today }: ParsingContext): CellResult {
  const text = cleanCellText(cell, kind);
  if (text === "") {
    return { value: null };
  }
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return {
      value: null,
      error: { code: "formulaError", message: "It is a spreadsheet error, not a value." },
    };
  }
  if (DITTO_PATTERN.test(text)) {
    return { value: null, error: { code: "dittoMark", message: "Repeat the value from the row above." } };
  }
  switch (kind) {
    case "birthDate":
    case "docExpiry":
      return parseDateCell(text, kind, dateFormat, today);
    case "nationality":
    case "docIssuer":
      return parseCountryCell(text);
    case "bookingCode":
    case "docNumber":
    case "cabin":
      return parseIdentifier(text, kind);
    case "sex":
      return parseField(SEXES_BY_TOKEN[toPlainToken(text)] ?? text.toUpperCase(), kind);
    case "docType":
      return parseField(toPlainToken(text) === "PASSPORT" ? "P" : text, kind);
    case "notes":
      return parseField(text, kind);
    case "fullName":
    case "middleNames":
    case "accompanyingAdult":
      return parseProperName(text, "givenNames");
    default:
      return parseProperName(text, kind);
  }
}
