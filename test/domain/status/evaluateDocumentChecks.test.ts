import { calculateStatus } from "@/domain/status/calculateStatus";
import { buildDocumentCheck, buildPassenger, buildSignature, buildVoyage } from "@/test/support/builders";

const ORIGINAL_VALUES = { docNumber: "AA3018275", birthDate: "1988-03-14" };
const EDITED_VALUES = { docNumber: "BB7654321", birthDate: "1988-03-14" };

function buildCheck(method, result, comparedValues = ORIGINAL_VALUES) {
  return buildDocumentCheck({ method, result, comparedValues });
}

/** Returns the status of a complete, signed record, which depends only on `documentChecks`. */
function evaluateChecks(documentChecks, currentValues = ORIGINAL_VALUES) {
  return calculateStatus({
    passenger: buildPassenger(currentValues),
    voyage: buildVoyage(),
    documentChecks,
    signatures: [buildSignature()],
  });
}

describe("the latest document check", () => {
  it("is the last one applied, whatever its checkedAt", () => {
    const documentChecks = [
      buildDocumentCheck({ result: "mismatch", checkedAt: "2027-06-03T12:00:00.000Z" }),
      buildDocumentCheck({ result: "match", checkedAt: "2027-06-03T09:00:00.000Z" }),
    ];

    expect(evaluateChecks(documentChecks).status).toBe("green");
  });
});

describe("an edit after a document check", () => {
  it.each([{ docNumber: "BB7654321" }, { birthDate: "1988-03-15" }])(
    "invalidates a match when it sets %j",
    (fields) => {
      const result = evaluateChecks([buildCheck("mrz", "match")], { ...ORIGINAL_VALUES, ...fields });

      expect(result).toMatchObject({ status: "amber", statusReasons: ["documentRecheckRequired"] });
    }
  );

  it.each([
    ["2036-02-09", "amber"],
    ["2030-02-09", "green"],
    ["2029-02-09", "green"],
  ])(
    "that sets docExpiry to %s for a passport expiring on 2030-02-09 gives %s",
    (docExpiry, expectedStatus) => {
      const match = buildDocumentCheck({ passportFields: { docExpiry: "2030-02-09" } });

      expect(evaluateChecks([match], { ...ORIGINAL_VALUES, docExpiry }).status).toBe(expectedStatus);
    }
  );

  it("preserves a match when it changes only the name", () => {
    expect(evaluateChecks([buildCheck("mrz", "match")], { ...ORIGINAL_VALUES, surname: "Lind" }).status).toBe(
      "green"
    );
  });

  it("leaves a mismatch red", () => {
    expect(evaluateChecks([buildCheck("mrz", "mismatch")], EDITED_VALUES).status).toBe("red");
  });

  it("does not restore a match that a mismatch of the same values followed", () => {
    const documentChecks = [
      buildCheck("mrz", "match", ORIGINAL_VALUES),
      buildCheck("mrz", "mismatch", ORIGINAL_VALUES),
      buildCheck("mrz", "match", EDITED_VALUES),
    ];

    expect(evaluateChecks(documentChecks, ORIGINAL_VALUES).statusReasons).toEqual([
      "documentRecheckRequired",
    ]);
  });
});

describe("a chip mismatch", () => {
  it("is not cleared by an MRZ match of the same values", () => {
    expect(evaluateChecks([buildCheck("nfc", "mismatch"), buildCheck("mrz", "match")]).status).toBe("red");
  });

  it("is not cleared together with a later MRZ mismatch", () => {
    const documentChecks = [
      buildCheck("nfc", "mismatch"),
      buildCheck("mrz", "mismatch"),
      buildCheck("mrz", "match"),
    ];

    expect(evaluateChecks(documentChecks).status).toBe("red");
  });

  it("is cleared by a chip match", () => {
    expect(evaluateChecks([buildCheck("nfc", "mismatch"), buildCheck("nfc", "match")]).status).toBe("green");
  });

  it("is cleared by an MRZ match of corrected values", () => {
    const documentChecks = [buildCheck("nfc", "mismatch"), buildCheck("mrz", "match", EDITED_VALUES)];

    expect(evaluateChecks(documentChecks, EDITED_VALUES).status).toBe("green");
  });

  it("applies again when the record returns to the mismatched values", () => {
    const documentChecks = [
      buildCheck("nfc", "mismatch", ORIGINAL_VALUES),
      buildCheck("mrz", "match", EDITED_VALUES),
      buildCheck("mrz", "match", ORIGINAL_VALUES),
    ];

    expect(evaluateChecks(documentChecks, ORIGINAL_VALUES).status).toBe("red");
  });
});

describe("chipVerified", () => {
  it.each([
    [true, "a chip match", [buildCheck("nfc", "match")]],
    [true, "an MRZ match after a chip match", [buildCheck("nfc", "match"), buildCheck("mrz", "match")]],
    [false, "an MRZ match", [buildCheck("mrz", "match")]],
    [false, "a mismatch after a chip match", [buildCheck("nfc", "match"), buildCheck("mrz", "mismatch")]],
    [false, "a chip match of other values", [buildCheck("nfc", "match", EDITED_VALUES)]],
  ])("is %s for %s", (expected, _, documentChecks) => {
    expect(evaluateChecks(documentChecks).chipVerified).toBe(expected);
  });
});
