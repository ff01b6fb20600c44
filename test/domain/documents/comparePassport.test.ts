import { comparePassport, toPassportFields } from "@/domain/documents/comparePassport";
import { documentCheckPayloadSchema } from "@/domain/schemas/documentCheck";
import { buildPassenger, buildPassengerFields } from "@/test/support/builders";
import { buildMrzFields } from "@/test/support/buildScannedPassport";

const MRZ_FIELDS = buildMrzFields();
const PASSPORT_FIELDS = toPassportFields(MRZ_FIELDS);

describe("toPassportFields", () => {
  it.each([
    { surname: "SUKARTINAH", givenNames: "" },
    { surname: "", givenNames: "SUKARTINAH" },
  ])("gives the single name %j the givenNames FNU", (name) => {
    expect(toPassportFields({ ...MRZ_FIELDS, ...name })).toMatchObject({
      surname: "SUKARTINAH",
      givenNames: "FNU",
    });
  });

  it("adds the chip's placeOfBirth to the MRZ fields", () => {
    expect(toPassportFields(MRZ_FIELDS, "MALMÖ")).toEqual({ ...MRZ_FIELDS, placeOfBirth: "MALMÖ" });
  });

  it.each([
    ["is absent", undefined],
    ["is blank", " "],
    ["is too long", "A".repeat(101)],
    ["contains NUL", "MALM\0"],
  ])("omits a placeOfBirth that %s", (_, placeOfBirth) => {
    expect(toPassportFields(MRZ_FIELDS, placeOfBirth).placeOfBirth).toBeNull();
  });
});

describe("comparePassport", () => {
  it.each([
    [{}, "match", []],
    [{ docNumber: "AA3018276" }, "mismatch", ["docNumber"]],
    [{ birthDate: "1988-03-15" }, "mismatch", ["birthDate"]],
    [{ givenNames: "Erik", birthDate: "1988-03-15" }, "mismatch", ["givenNames", "birthDate"]],
    [{ surname: "Lind", givenNames: "Erik" }, "match", ["surname", "givenNames"]],
    [{ sex: "M", nationality: "NOR", docExpiry: "2030-01-01" }, "match", []],
    [{ givenNames: null }, "match", []],
    [{ docNumber: null, surname: "Lind" }, "match", ["surname"]],
    [{ birthDate: null, surname: "Lind" }, "match", ["surname"]],
    [{ docNumber: null, birthDate: null }, "match", []],
    [{ docNumber: null, birthDate: null, surname: "Lind" }, "unconfirmed", ["surname"]],
    [{ docNumber: null, birthDate: null, givenNames: "Erik" }, "unconfirmed", ["givenNames"]],
  ])("compares a record with %j as %s", (overrides, result, mismatchFields) => {
    expect(comparePassport(buildPassengerFields(overrides), PASSPORT_FIELDS)).toMatchObject({
      result,
      mismatchFields,
    });
  });

  it("does not treat the passport's unknown birthDate as a difference", () => {
    const comparison = comparePassport(buildPassengerFields(), { ...PASSPORT_FIELDS, birthDate: null });

    expect(comparison.result).toBe("match");
  });

  it("requires equal names when the passport lacks the record's only identifier", () => {
    const passenger = buildPassengerFields({ docNumber: null, surname: "Lind" });

    expect(comparePassport(passenger, { ...PASSPORT_FIELDS, birthDate: null }).result).toBe("unconfirmed");
  });

  it("takes comparedValues from the passport only where the record is blank", () => {
    const passenger = buildPassengerFields({ docNumber: null, birthDate: "1990-01-01" });

    expect(comparePassport(passenger, PASSPORT_FIELDS).comparedValues).toEqual({
      docNumber: "AA3018275",
      birthDate: "1990-01-01",
    });
  });

  it("returns the members of a valid documentCheck payload", () => {
    const passenger = buildPassenger();
    const payload = {
      passengerId: passenger.id,
      method: "mrz",
      ...comparePassport(passenger, PASSPORT_FIELDS),
    };

    expect(documentCheckPayloadSchema.parse(payload)).toEqual(payload);
  });
});
