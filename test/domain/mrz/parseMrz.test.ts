import { assert, constantFrom, date, integer, property, record, stringMatching } from "fast-check";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { corruptCheckDigit } from "@/dev/passports/corruptCheckDigit";
import { parseMrz } from "@/domain/mrz/parseMrz";
import mrzCases from "@/test/fixtures/mrz-cases.json";
import { buildPassengerFields } from "@/test/support/builders";

const REFERENCE_DATE = "2027-06-01";
const FIRST_LINE = "P<GBRTHORNWICK<<ISOLDE<MAE<<<<<<<<<<<<<<<<<<";
const SECOND_LINE = "5382049173GBR8403179F3108228<<<<<<<<<<<<<<04";
const PROPERTY_OPTIONS = { seed: 9303, numRuns: 500 };

function createDateArbitrary(min, max) {
  return date({ min: new Date(min), max: new Date(max), noInvalidDate: true }).map((instant) =>
    instant.toISOString().slice(0, 10)
  );
}

const passportArbitrary = record({
  docNumber: stringMatching(/^[A-Z0-9]{1,9}$/),
  birthDate: createDateArbitrary("1927-06-02", REFERENCE_DATE),
  docExpiry: createDateArbitrary("1990-01-01", "2050-12-31"),
  sex: constantFrom("F", "M", "X"),
});

describe("parseMrz", () => {
  it.each(mrzCases)("returns the expected result for $id", ({ lines, referenceDate, expected }) => {
    expect(parseMrz(lines, referenceDate)).toStrictEqual(expected);
  });

  it.each([
    ["no lines", []],
    ["one line", [FIRST_LINE]],
    ["three lines", [FIRST_LINE, SECOND_LINE, SECOND_LINE]],
    ["a line of 43 characters", [FIRST_LINE, SECOND_LINE.slice(1)]],
    ["a line of 45 characters", [`${FIRST_LINE}<`, SECOND_LINE]],
    ["lower case", [FIRST_LINE.toLowerCase(), SECOND_LINE]],
  ])("reports a format error for %s", (_, lines) => {
    expect(parseMrz(lines, REFERENCE_DATE)).toEqual({ valid: false, error: "format" });
  });

  it.each([
    ["docIssuer", [FIRST_LINE.replace("GBR", "6BR"), SECOND_LINE]],
    ["surname", [FIRST_LINE.replace("THORN", "TH0RN"), SECOND_LINE]],
    ["givenNames", [FIRST_LINE.replace("ISOLDE", "1SOLDE"), SECOND_LINE]],
    ["nationality", [FIRST_LINE, SECOND_LINE.replace("GBR", "G8R")]],
    ["sex", [FIRST_LINE, SECOND_LINE.replace("F", "E")]],
  ])("rejects a misread %s, which no check digit covers", (field, lines) => {
    expect(parseMrz(lines, REFERENCE_DATE)).toEqual({
      valid: false,
      error: "invalidField",
      invalidFields: [field],
    });
  });

  it("rejects an empty name field", () => {
    const lines = ["P<GBR".padEnd(44, "<"), SECOND_LINE];

    expect(parseMrz(lines, REFERENCE_DATE)).toMatchObject({ valid: false, invalidFields: ["surname"] });
  });

  it("returns the fields of any generated passport", () => {
    const roundTripProperty = property(passportArbitrary, (fields) => {
      const lines = buildMrzLines(buildPassengerFields(fields));

      expect(parseMrz(lines, REFERENCE_DATE)).toMatchObject({ valid: true, fields });
    });

    assert(roundTripProperty, PROPERTY_OPTIONS);
  });

  it.each([
    ["docNumber", 9],
    ["birthDate", 19],
    ["docExpiry", 27],
    ["optional data", 42],
    ["composite", 43],
  ])("never accepts a corrupted %s check digit", (_, index) => {
    const rejectionProperty = property(
      passportArbitrary,
      integer({ min: 1, max: 9 }),
      (fields, increment) => {
        const lines = corruptCheckDigit(buildMrzLines(buildPassengerFields(fields)), { index, increment });

        expect(parseMrz(lines, REFERENCE_DATE)).toMatchObject({
          valid: false,
          error: "checkDigit",
        });
      }
    );

    assert(rejectionProperty, PROPERTY_OPTIONS);
  });
});
