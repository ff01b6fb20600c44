import { passengerFieldsSchema } from "@/domain/schemas/passenger";
import { describeValidationError } from "@/domain/schemas/primitives";
import { buildPassengerFields } from "@/test/support/builders";

describe("passengerFieldsSchema", () => {
  it.each([
    ["docNumber", "7", "7"],
    ["docNumber", "000418273", "000418273"],
    ["docNumber", "aa 301-8275", "AA3018275"],
    ["docNumber", " ", null],
    ["bookingCode", " nf-1001 ", "NF-1001"],
    ["surname", " van \t der\nBerg ", "van der Berg"],
    ["surname", "Mu\u0308ller", "Müller"],
    ["surname", "𠮷田", "𠮷田"],
    ["nationality", "swe", "SWE"],
    ["birthDate", "2000-02-29", "2000-02-29"],
    ["birthDate", "", null],
    ["sex", "X", "X"],
    ["cabin", "0412", "0412"],
    ["notes", "Nut allergy\r\nLate dining\n", "Nut allergy\nLate dining"],
  ])("parses the %s %j as %j", (field, input, expected) => {
    expect(passengerFieldsSchema.parse(buildPassengerFields({ [field]: input }))[field]).toBe(expected);
  });

  it.each([
    ["docNumber", "AA30182750"],
    ["docNumber", "AB<481726"],
    ["docNumber", "ÅA301827"],
    ["docNumber", "ß1234"],
    ["bookingCode", " "],
    ["birthDate", "1988-02-30"],
    ["birthDate", "0988-03-14"],
    ["docExpiry", "2036-02-09T00:00:00Z"],
    ["nationality", "SE"],
    ["sex", "Q"],
    ["surname", "Berg\0"],
    ["surname", "Berg\ud800"],
    ["cabin", "1".repeat(21)],
  ])("rejects the %s %j", (field, input) => {
    const { error } = passengerFieldsSchema.safeParse(buildPassengerFields({ [field]: input }));

    expect(error?.issues).toMatchObject([{ path: [field] }]);
  });
});

describe("describeValidationError", () => {
  it("names the field without its value", () => {
    const { error } = passengerFieldsSchema.safeParse(buildPassengerFields({ docNumber: "AA30182750" }));

    expect(describeValidationError(error)).toBe("docNumber: Use 1 to 9 letters or digits");
  });
});
