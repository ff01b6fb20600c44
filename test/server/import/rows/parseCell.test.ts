import { COUNTRY_NAMES } from "@/formatting/countries";
import { parseCell } from "@/server/import/rows/parseCell";
import { TODAY } from "@/test/support/import/parseLines";

const CONTEXT = { dateFormat: { dateOrder: "dmy", serialEpoch: "1899-12-30" }, today: TODAY };

it.each([
  "1988-03-14",
  "1988/3/14",
  "14.03.1988",
  "14031988",
  "14/3/88",
  "14MAR88",
  "14-Mar-1988",
  "Monday, March 14th, 1988",
  "14/03/1988 12:00:00 AM",
  "1988-03-14T00:00:00.000Z",
  "32216",
])("reads the birthDate %j", (text) => {
  expect(parseCell(text, "birthDate", CONTEXT)).toEqual({ value: "1988-03-14" });
});

it.each([
  ["birthDate", "04/06/27", "1927-06-04"],
  ["docExpiry", "09/02/35", "2035-02-09"],
  ["docExpiry", "09/02/99", "1999-02-09"],
  ["nationality", "se", "SWE"],
  ["nationality", "752", "SWE"],
  ["nationality", "Swedish", "SWE"],
  ["nationality", "Schweden", "SWE"],
  ["nationality", "D", "DEU"],
  ["nationality", "U.S.A.", "USA"],
  ["nationality", "British Citizen", "GBR"],
  ["nationality", "Welsh", "GBR"],
  ["nationality", "Korea, Republic of", "KOR"],
  ["nationality", "DR Congo", "COD"],
  ["nationality", "Trinidad & Tobago", "TTO"],
  ["nationality", "Kosovo", "RKS"],
  ["sex", "female", "F"],
  ["docNumber", "aa 301-8275", "AA3018275"],
  ["docNumber", "12E345678", "12E345678"],
  ["docNumber", "TBA", null],
  ["docType", "Passport", "P"],
  ["cabin", '="0412"', "0412"],
  ["cabin", "'0412", "0412"],
  ["cabin", "8042.0", "8042"],
  ["cabin", "8,042", "8042"],
  ["cabin", "８０４２", "8042"],
  ["placeOfBirth", "N/A", null],
  ["surname", "Null", "Null"],
  ["surname", "NA", "NA"],
  ["surname", "'t Hart", "'t Hart"],
  ["givenNames", "JOÃO", "JOÃO"],
])("reads the %s %j as %j", (kind, text, value) => {
  expect(parseCell(text, kind, CONTEXT)).toEqual({ value });
});

it.each([
  ["birthDate", "31/02/1988", "invalidDate"],
  ["birthDate", "1988", "invalidDate"],
  ["birthDate", "Mar-88", "invalidDate"],
  ["birthDate", "1988-03-13T23:00:00Z", "invalidDate"],
  ["birthDate", "04/06/2027", "futureBirthDate"],
  ["birthDate", "########", "formulaError"],
  ["nationality", "Congo", "ambiguousCountry"],
  ["nationality", "Korean", "ambiguousCountry"],
  ["nationality", "NA", "ambiguousCountry"],
  ["nationality", "GER", "unknownCountry"],
  ["docNumber", "1.23E+08", "scientificNotation"],
  ["bookingCode", "1,23457E+11", "scientificNotation"],
  ["docNumber", "1234567890", "invalidValue"],
  ["sex", "1", "invalidValue"],
  ["surname", "M\ufffdller", "garbledText"],
  ["surname", "MÃ¼ller", "garbledText"],
  ["givenNames", "?ukasz", "garbledText"],
  ["surname", "O&#39;Rourke", "garbledText"],
  ["surname", "#REF!", "formulaError"],
])("reports the %s %j as %s", (kind, text, code) => {
  expect(parseCell(text, kind, CONTEXT)).toMatchObject({ value: null, error: { code } });
});

it("reports the century of a two-digit birth year that fits two living generations", () => {
  expect(parseCell("14/03/24", "birthDate", CONTEXT)).toEqual({
    value: "2024-03-14",
    error: { code: "assumedCentury", message: "Read as 2024. If it is 1924, write the year in full." },
  });
});

it("reads no country name of the app as another country", () => {
  const misreadNames = Object.values(COUNTRY_NAMES).filter((name) => {
    const { value } = parseCell(name, "nationality", CONTEXT);
    return value !== null && COUNTRY_NAMES[value] !== name;
  });

  expect(misreadNames).toEqual([]);
});
