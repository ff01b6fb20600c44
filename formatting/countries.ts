import { alpha2ToAlpha3, getNames, registerLocale } from "i18n-iso-countries";
import englishLocale from "i18n-iso-countries/langs/en.json";
import { ICAO_CODE_NAMES } from "@/domain/icaoCodeNames";

registerLocale(englishLocale);

/** Everyday names where the library's first name is a formal one. */
const NAME_OVERRIDES: Record<string, string> = {
  CHN: "China",
  FSM: "Micronesia",
  GMB: "Gambia",
  IRN: "Iran",
  MDA: "Moldova",
  MKD: "North Macedonia",
  RUS: "Russia",
  TWN: "Taiwan",
  TZA: "Tanzania",
  USA: "United States",
};

const ISO_NAMES = Object.entries(getNames("en")).map(([alpha2Code, name]) => [
  alpha2ToAlpha3(alpha2Code),
  name,
]);

/** Maps a 3-letter code to its English name. */
export const COUNTRY_NAMES: Record<string, string> = {
  ...Object.fromEntries(ISO_NAMES),
  ...NAME_OVERRIDES,
  ...ICAO_CODE_NAMES,
};

/** "Sweden · SWE", or only the code if it has no name. */
export function formatCountry(code: string): string {
  const name = COUNTRY_NAMES[code];
  return name ? `${name} · ${code}` : code;
}
