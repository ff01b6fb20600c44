import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { parseMrz } from "@/domain/mrz/parseMrz";
import { compareNames } from "@/domain/names/compareNames";
import { buildPassengerFields } from "@/test/support/builders";

const NAME_CASES = [
  ["Åkesson", "Maja Linnea", "AAKESSON<<MAJA<LINNEA"],
  ["O'Rourke-Peña", "Siobhán", "OROURKE<PENA<<SIOBHAN"],
  ["Щербакова", "Наталья", "SHCHERBAKOVA<<NATALIA"],
  ["Παπαδόπουλος", "Νίκος", "PAPADOPOULOS<<NIKOS"],
  ["Sukartinah", "FNU", "SUKARTINAH"],
  [null, "Krishnavel", "KRISHNAVEL"],
  ["Quintares Soldano", "Alexandra Katharinetta", "QUINTARES<SOLDANO<<ALEXANDRA<KATHARINET"],
  ["Quintares Soldano", "Alexandra Katharina Eva", "QUINTARES<SOLDANO<<ALEXANDRA<KATHARINAE"],
  ["Isleworth Grayling Castellbrand Wexcombe", "Marguerite", "ISLEWORTH<GRAYLING<CASTELLBRAND<WEXC<<M"],
];

describe("buildMrzLines", () => {
  it("returns the lines of a German passport", () => {
    const lines = buildMrzLines({
      surname: "Müllerbach",
      givenNames: "Jörg",
      sex: "M",
      birthDate: "1984-03-17",
      nationality: "DEU",
      docIssuer: "DEU",
      docNumber: "C4TR7X21K",
      docExpiry: "2031-08-22",
    });

    expect(lines).toEqual([
      "P<D<<MUELLERBACH<<JOERG<<<<<<<<<<<<<<<<<<<<<",
      "C4TR7X21K5D<<8403179M3108228<<<<<<<<<<<<<<00",
    ]);
  });

  it.each(NAME_CASES)("encodes the name %s, %s", (surname, givenNames, expected) => {
    const [firstLine] = buildMrzLines(buildPassengerFields({ surname, givenNames, docIssuer: "SWE" }));

    expect(firstLine).toBe(`P<SWE${expected}`.padEnd(44, "<"));
  });

  it.each(NAME_CASES)("yields a name that compares equal to %s, %s", (surname, givenNames) => {
    const passenger = buildPassengerFields({ surname, givenNames });

    const { fields } = parseMrz(buildMrzLines(passenger), "2027-06-01");

    expect(compareNames(passenger, fields)).toEqual({ surname: "equal", givenNames: "equal" });
  });

  it("throws for a name without a Latin transliteration", () => {
    const passenger = buildPassengerFields({ surname: "中森", givenNames: "由紀" });

    expect(() => buildMrzLines(passenger)).toThrow("Latin transliteration");
  });
});
