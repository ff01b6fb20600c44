import { toPassportFields } from "@/domain/documents/comparePassport";
import { parseMrz } from "@/domain/mrz/parseMrz";
import { compareNames } from "@/domain/names/compareNames";
import nameCases from "@/test/fixtures/name-match-cases.json";

function parseNameField(nameField) {
  return parseMrz([`P<GBR${nameField}`, "5382049173GBR8403179F3108228<<<<<<<<<<<<<<04"], "2027-06-01").fields;
}

describe("compareNames", () => {
  it.each(nameCases)("returns the expected result for $id", ({ record, mrzNameField, expected }) => {
    expect(compareNames(record, parseNameField(mrzNameField))).toEqual(expected);
  });

  it.each(nameCases)(
    "returns the same result from stored passportFields for $id",
    ({ record, mrzNameField, expected }) => {
      expect(compareNames(record, toPassportFields(parseNameField(mrzNameField)))).toEqual(expected);
    }
  );

  it.each([
    ["Фёдорова", "FEDOROVA"],
    ["Григоренко", "HRYHORENKO"],
    ["Παπαδοπούλου", "PAPADOPOULOU"],
    ["Məmmədov", "MAMMADOV"],
    ["Müller", "Müller"],
  ])("treats the surname %s as equal to %s", (recordSurname, passportSurname) => {
    const comparison = compareNames(
      { surname: recordSurname, givenNames: "Anna" },
      { surname: passportSurname, givenNames: "ANNA" }
    );

    expect(comparison.surname).toBe("equal");
  });

  it.each([
    ["Annemarie", "ANNE MARIE JOHANNA", "equal"],
    ["Anne-Marie Johanna", "ANNEMARIE", "equal"],
    ["Isolde Mae", "ISOLDE M", "equal"],
    ["Isolde R.", "ISOLDE MAE", "different"],
    ["I.", "ISOLDE", "different"],
    ["FNU", "ISOLDE", "different"],
    [null, "ISOLDE", "different"],
  ])("compares the givenNames %s with %s as %s", (recordNames, passportNames, expected) => {
    const comparison = compareNames(
      { surname: "Thornwick", givenNames: recordNames },
      { surname: "THORNWICK", givenNames: passportNames }
    );

    expect(comparison.givenNames).toBe(expected);
  });

  it("accepts a single passport name that the record divides between its fields", () => {
    const record = { surname: "binti Rahman", givenNames: "Nurazlinah" };

    expect(compareNames(record, { surname: "NURAZLINAH BINTI RAHMAN", givenNames: "" })).toEqual({
      surname: "equal",
      givenNames: "equal",
    });
  });

  it("compares a name that has 3^100 spellings", () => {
    const comparison = compareNames({ surname: "ü".repeat(100) }, { surname: `${"U".repeat(38)}Z` });

    expect(comparison.surname).toBe("different");
  });
});
