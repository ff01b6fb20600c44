import { sortBy } from "es-toolkit";
import { getAlpha3Code } from "i18n-iso-countries";
import { toPlainToken } from "@/domain/search/searchTokens";
import { COUNTRY_NAMES } from "@/formatting/countries";

export interface Country {
  code: string;
  name: string;
}

const COUNTRIES = Object.entries(COUNTRY_NAMES).map(([code, name]) => ({
  code,
  name,
  nameToken: toPlainToken(name),
}));

/**
 * Returns the countries that match `query`: first the one that it names exactly, by code or by an alias such
 * as "UK", then those whose name starts with it. Without a query, `preferredCode` is first.
 */
export function searchCountries(query: string, preferredCode = ""): Country[] {
  const token = toPlainToken(query);
  const firstCode = token === "" ? preferredCode : (getAlpha3Code(query.trim(), "en") ?? token);
  const matches = COUNTRIES.filter(
    ({ code, nameToken }) => code === firstCode || code.startsWith(token) || nameToken.includes(token)
  );
  return sortBy(matches, [
    ({ code }) => code !== firstCode,
    ({ nameToken }) => !nameToken.startsWith(token),
    "nameToken",
  ]);
}
