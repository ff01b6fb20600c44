import { getAlpha2Codes, getNames, numericToAlpha3 } from "i18n-iso-countries";
import { getNames as getNationalities } from "i18n-nationality";
import { ICAO_CODE_NAMES } from "@/domain/icaoCodeNames";
import { toPlainToken } from "@/domain/search/searchTokens";
import type { CellResult } from "@/server/import/types";

const OTHER_LANGUAGES = ["de", "fr", "es", "it", "pt", "nl", "sv", "nb", "da", "fi", "pl"];
const NUMERIC_CODE_PATTERN = /^\d{3}$/;
const NOISE_PATTERN = /^the |\(the\)| citizen$/gi;

/** Spellings that the libraries lack or assign to another country. */
const EXTRA_SPELLINGS: Record<string, string[]> = {
  ARE: ["Emirati"],
  ARG: ["Argentine", "Argentinian"],
  BIH: ["Bosnia", "Bosnian"],
  BRN: ["Brunei"],
  COD: ["DR Congo", "DRC", "Congo-Kinshasa", "Congo, Democratic Republic of the"],
  COG: ["Congo-Brazzaville", "Congo, Republic of the"],
  DEU: ["D"],
  ECU: ["Ecuadorian"],
  GBR: ["Britain", "England", "English", "Scotland", "Scottish", "Wales", "Welsh", "Northern Ireland"],
  IRN: ["Iran, Islamic Republic of"],
  LAO: ["Laos"],
  PHL: ["Filipina", "Philippine"],
  RKS: ["Kosovo", "Kosovar", "XK", "XKK", "XKX"],
  SAU: ["Saudi Arabian"],
  SVK: ["Slovak"],
  SVN: ["Slovene"],
  SYR: ["Syria"],
  XXA: ["Stateless"],
};

/** NA is Namibia's code, and also how some programs write a missing value. */
const AMBIGUOUS_TOKENS = new Set([
  "CONGO",
  "CONGOLESE",
  "KOREA",
  "KOREAN",
  "DOMINICAN",
  "VIRGINISLANDS",
  "NA",
]);

/** Later entries replace earlier ones, so English spellings and codes take precedence. */
function buildCodesByToken(): Map<string, string> {
  const alpha3Codes = getAlpha2Codes();
  const spellingTables: Record<string, string | string[]>[] = [
    ...OTHER_LANGUAGES.map((language) => getNames(language)),
    getNationalities("en"),
    getNames("en", { select: "all" }),
  ];
  const entries = [
    ...spellingTables.flatMap(Object.entries).map(([alpha2, names]) => [alpha3Codes[alpha2], [names].flat()]),
    ...Object.entries(alpha3Codes).map(([alpha2, alpha3]) => [alpha3, [alpha2, alpha3]]),
    ...Object.keys(ICAO_CODE_NAMES).map((code) => [code, [code]]),
    ...Object.entries(EXTRA_SPELLINGS),
  ] as [code: string, spellings: string[]][];
  return new Map(entries.flatMap(([code, spellings]) => spellings.map((text) => [toToken(text), code])));
}

function toToken(text: string): string {
  return toPlainToken(text.replace(NOISE_PATTERN, "").replaceAll("&", "and"));
}

const CODES_BY_TOKEN = buildCodesByToken();

/** Reads a country's name, code or adjective as its 3-letter code. */
export function parseCountryCell(text: string): CellResult {
  const token = toToken(text);
  if (AMBIGUOUS_TOKENS.has(token)) {
    const message = "It has more than one meaning. Use the 3-letter country code.";
    return { value: null, error: { code: "ambiguousCountry", message } };
  }
  const value = NUMERIC_CODE_PATTERN.test(text) ? numericToAlpha3(text) : CODES_BY_TOKEN.get(token);
  return value
    ? { value }
    : {
        value: null,
        error: { code: "unknownCountry", message: "Use a country’s name or its 3-letter code." },
      };
}
