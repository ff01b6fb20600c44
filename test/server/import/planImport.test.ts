import { randomBytes, randomUUID } from "node:crypto";
import { generateBookingCode } from "@/domain/bookingCodes";
import { buildRowIdentity, derivePassengerId } from "@/server/import/matching/identity";
import { planImport } from "@/server/import/planImport";
import {
  buildDocumentCheck,
  buildPassenger,
  buildPassengerFields,
  buildVoyage,
} from "@/test/support/builders";

const NO_IDENTIFIERS = { docNumber: null, birthDate: null, bookingCode: null };
const NILS = { givenNames: "Nils", docNumber: "AA5550001", birthDate: "1985-11-02" };
const TUVA = { givenNames: "Tuva", docNumber: "AA5550002", birthDate: "2015-04-20" };

/** Each row and each stored passenger is `buildPassengerFields()` with the given overrides. */
function planRows(rowOverrides, passengerOverrides = [], documentChecks = []) {
  const rows = rowOverrides.map((overrides, index) => ({
    rowNumber: index + 2,
    fields: buildPassengerFields(overrides),
    validationErrors: [],
  }));
  const aggregates = passengerOverrides.map((overrides) => ({
    passenger: buildPassenger({ id: randomUUID(), ...overrides }),
    documentChecks,
    signatures: [],
  }));
  return planImport(buildVoyage().id, rows, aggregates).map(({ row }) => row);
}

describe("matching", () => {
  it.each([
    ["docNumber", { surname: "Berg", birthDate: null, bookingCode: null }, {}],
    ["name with birthDate", { docNumber: "ZZ999", bookingCode: "OTHER" }, {}],
    ["bookingCode with name", { docNumber: "ZZ999", birthDate: "1988-04-13" }, {}],
    ["a suffixed bookingCode with name", { docNumber: null, birthDate: null }, { bookingCode: "NF-20417-2" }],
    ["a transliterated name", { surname: "AAKESSON", docNumber: null, bookingCode: null }, {}],
    ["bookingCode with birthDate after a change of surname", { surname: "Berg", docNumber: null }, {}],
    ["docNumber after a change of first name", { givenNames: "Maria" }, {}],
    ["fewer given names", { givenNames: "Maja", docNumber: null }, {}],
    ["name alone", {}, { ...NO_IDENTIFIERS, bookingCode: generateBookingCode(randomBytes) }],
  ])("finds the passenger by %s", (_, rowFields, storedFields) => {
    const [row] = planRows([{ ...rowFields, cabin: "9110" }], [storedFields]);

    expect(row.outcome).toBe("updated");
  });

  it.each([
    ["a relative in the same booking", NILS],
    ["a twin with the same first name", { givenNames: "Maja Sofia", docNumber: null }],
    ["a namesake in another booking", { ...NO_IDENTIFIERS, bookingCode: "OTHER" }],
  ])("creates %s", (_, rowFields) => {
    const [row] = planRows([rowFields], [{}]);

    expect(row.outcome).toBe("created");
  });

  it("does not let a weak match take a passenger from a later row", () => {
    const daughter = { docNumber: "ZZ999", birthDate: "2015-04-20" };

    const rows = planRows([daughter, {}], [{ bookingCode: "NF-20417-1" }]);

    expect(rows.map(({ outcome }) => outcome)).toEqual(["created", "unchanged"]);
  });

  it("corrects document numbers that two passengers had swapped", () => {
    const stored = [
      { docNumber: "B2", bookingCode: "A" },
      { ...NILS, docNumber: "A1", bookingCode: "B" },
    ];

    const rows = planRows(
      [
        { ...stored[0], docNumber: "A1" },
        { ...stored[1], docNumber: "B2" },
      ],
      stored
    );

    expect(rows.map(({ previousValues }) => previousValues)).toEqual([
      [{ field: "docNumber", value: "B2" }],
      [{ field: "docNumber", value: "A1" }],
    ]);
  });

  it("keeps the names of twins whose document numbers were swapped", () => {
    const ida = { givenNames: "Ida", docNumber: "B2", bookingCode: "A" };
    const tuva = { givenNames: "Tuva", docNumber: "A1", bookingCode: "B" };

    const [row] = planRows(
      [
        { ...ida, docNumber: "A1" },
        { ...tuva, docNumber: "B2" },
      ],
      [ida, tuva]
    );

    expect(row.previousValues).toEqual([{ field: "docNumber", value: "B2" }]);
  });

  it.each([{ docNumber: null }, { docNumber: null, birthDate: null }])(
    "finds a renamed passenger who was first imported with %j",
    (blankFields) => {
      const firstRow = buildPassengerFields({ givenNames: "Bob", ...blankFields });
      const id = derivePassengerId(buildVoyage().id, buildRowIdentity(firstRow));
      const fieldVersions = { givenNames: { version: 2, deviceId: "device-a" } };

      const [row] = planRows(
        [{ givenNames: "Bob", docNumber: "A1" }],
        [{ ...blankFields, id, givenNames: "Robert", fieldVersions }]
      );

      expect(row).toMatchObject({ outcome: "updated", fields: { givenNames: "Robert", docNumber: "A1" } });
    }
  );

  it.each([
    ["a child with a stored parent's name", { docNumber: "ZZ999", birthDate: "2015-04-20" }],
    ["a stored passenger's twin", { givenNames: "Tuva", docNumber: null }],
  ])("creates %s with a warning", (_, rowFields) => {
    const [row] = planRows([rowFields], [{}]);

    expect(row).toMatchObject({ outcome: "created", validationErrors: [{ code: "possibleDuplicate" }] });
  });

  it("rejects a row that fits several passengers", () => {
    const [row] = planRows(
      [{ docNumber: null, bookingCode: null }],
      [{}, { docNumber: "ZZ999", bookingCode: "B" }]
    );

    expect(row).toMatchObject({ outcome: "rejected", validationErrors: [{ code: "severalMatches" }] });
  });

  it("distinguishes namesakes with one birthDate by bookingCode", () => {
    const [row] = planRows(
      [{ docNumber: null, bookingCode: "B" }],
      [{}, { docNumber: "ZZ999", bookingCode: "B" }]
    );

    expect(row).toMatchObject({ outcome: "unchanged", fields: { docNumber: "ZZ999" } });
  });

  it("rejects a row with the docNumber of another person", () => {
    const [row] = planRows([{ ...NILS, docNumber: "ZZ999" }], [{ docNumber: "ZZ999" }]);

    expect(row).toMatchObject({ outcome: "rejected", validationErrors: [{ code: "docNumberTaken" }] });
  });

  it("rejects an update to the docNumber of another passenger", () => {
    const [row] = planRows([{ docNumber: NILS.docNumber }], [{}, { ...NILS, bookingCode: "B" }]);

    expect(row).toMatchObject({ outcome: "rejected", validationErrors: [{ code: "docNumberTaken" }] });
  });

  it("skips a deleted passenger", () => {
    const [row] = planRows([{}], [{ deleted: true }]);

    expect(row).toMatchObject({ outcome: "skipped", validationErrors: [{ code: "deletedPassenger" }] });
  });

  it("updates a passenger who was added again after a deletion", () => {
    const [row] = planRows([{}], [{ deleted: true }, { docNumber: null }]);

    expect(row.outcome).toBe("updated");
  });
});

describe("duplicates in the file", () => {
  it.each([
    [{}, "rejected", "duplicateRow"],
    [{ docNumber: null, bookingCode: "OTHER" }, "rejected", "duplicateRow"],
    [{ givenNames: "Nils" }, "rejected", "duplicateDocNumber"],
    [{ docNumber: "ZZ999" }, "created", "possibleDuplicate"],
  ])("marks a second row that differs by %j as %s with %s", (overrides, outcome, code) => {
    const [, row] = planRows([{}, overrides]);

    expect(row).toMatchObject({
      outcome,
      validationErrors: [{ code, message: expect.stringMatching(/row 2/i) }],
    });
  });
});

describe("booking codes", () => {
  it("generates a missing bookingCode", () => {
    const [row] = planRows([{ bookingCode: null }]);

    expect(row.fields.bookingCode).toMatch(/^PS-\w{8}$/);
  });

  it.each([
    ["a family", [{}, NILS], [], ["NF-20417-1", "NF-20417-2"]],
    ["a passenger whom a relative joins", [{}, NILS], [{}], ["NF-20417-1", "NF-20417-2"]],
    [
      "a relative listed before a stored one",
      [NILS, {}],
      [{ bookingCode: "NF-20417-1" }],
      ["NF-20417-2", "NF-20417-1"],
    ],
    [
      "a family beside an explicit suffix",
      [{}, NILS, { ...TUVA, bookingCode: "NF-20417-1" }],
      [],
      ["NF-20417-2", "NF-20417-3", "NF-20417-1"],
    ],
  ])("assigns suffixes to %s", (_, rowOverrides, passengerOverrides, expectedCodes) => {
    const rows = planRows(rowOverrides, passengerOverrides);

    expect(rows.map(({ fields }) => fields.bookingCode)).toEqual(expectedCodes);
  });
});

describe("protected values", () => {
  it.each([
    ["a blank cell", null],
    ["a number without its leading zero", "412"],
  ])("does not replace a value with %s", (_, cabin) => {
    const [row] = planRows([{ cabin }], [{ cabin: "0412" }]);

    expect(row).toMatchObject({ outcome: "unchanged", fields: { cabin: "0412" } });
  });

  it.each(["7001", null])("keeps the cabin %j that a device set", (cabin) => {
    const fieldVersions = { cabin: { version: 2, deviceId: "device-a" } };

    const [row] = planRows([{ cabin: "9110" }], [{ cabin, fieldVersions }]);

    expect(row).toMatchObject({
      fields: { cabin },
      validationErrors: [{ code: "correctedOnDevice", field: "cabin", value: "9110" }],
    });
  });

  it.each([
    ["docNumber", "ZZ999"],
    ["birthDate", "1988-04-13"],
    ["nationality", "NOR"],
    ["surname", "Berg"],
  ])("keeps the %s that a passport check confirmed", (field, value) => {
    const passportFields = { surname: "AAKESSON", givenNames: "MAJA LINNEA", nationality: "SWE" };

    const [row] = planRows(
      [{ [field]: value }],
      [{}],
      [buildDocumentCheck({ result: "match", passportFields })]
    );

    expect(row).toMatchObject({
      outcome: "unchanged",
      validationErrors: [{ code: "confirmedByPassport", field }],
    });
  });

  it("corrects a value that a passport check contradicted", () => {
    const [row] = planRows([{ birthDate: "1988-04-13" }], [{}], [buildDocumentCheck({ result: "mismatch" })]);

    expect(row.fields.birthDate).toBe("1988-04-13");
  });

  it("keeps the accompanying adult when the notes change", () => {
    const [row] = planRows([{ notes: "Nut allergy" }], [{ notes: "Accompanying adult: Eva Berg" }]);

    expect(row.fields.notes).toBe("Accompanying adult: Eva Berg\nNut allergy");
  });
});
