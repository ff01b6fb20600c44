import { hashRulesText } from "@/domain/boardingRules";
import { calculateStatus, needsReview } from "@/domain/status/calculateStatus";
import { buildDocumentCheck, buildPassenger, buildSignature, buildVoyage } from "@/test/support/builders";

/** Without overrides, the input is that of a green passenger. */
function buildStatusInput(overrides = {}) {
  return {
    passenger: buildPassenger(),
    voyage: buildVoyage(),
    documentChecks: [buildDocumentCheck()],
    signatures: [buildSignature()],
    ...overrides,
  };
}

/** Returns the input of a signed passenger whose MRZ match compared the values in `fields`. */
function buildCheckedInput(fields, voyage = buildVoyage()) {
  const passenger = buildPassenger(fields);
  const comparedValues = { docNumber: passenger.docNumber, birthDate: passenger.birthDate };
  return buildStatusInput({ passenger, voyage, documentChecks: [buildDocumentCheck({ comparedValues })] });
}

describe("calculateStatus", () => {
  it("returns green for a complete, checked, signed record", () => {
    expect(calculateStatus(buildStatusInput())).toMatchObject({ status: "green", statusReasons: [] });
  });

  it.each(["2027-06-01", "2027-06-09"])(
    "returns red when docExpiry %s is before the voyage endDate",
    (docExpiry) => {
      const input = buildCheckedInput({ docExpiry }, buildVoyage({ endDate: "2027-06-10" }));

      expect(calculateStatus(input)).toMatchObject({
        status: "red",
        statusReasons: ["documentExpiresBeforeVoyageEnd"],
      });
    }
  );

  it("returns green when docExpiry is the voyage endDate", () => {
    const input = buildCheckedInput({ docExpiry: "2027-06-10" }, buildVoyage({ endDate: "2027-06-10" }));

    expect(calculateStatus(input).status).toBe("green");
  });

  it("returns red when the latest document check is a mismatch", () => {
    const documentChecks = [
      buildDocumentCheck({ result: "match" }),
      buildDocumentCheck({ result: "mismatch" }),
    ];

    expect(calculateStatus(buildStatusInput({ documentChecks }))).toMatchObject({
      status: "red",
      statusReasons: ["documentMismatch"],
    });
  });

  it("returns red for an unaccompanied minor who turns 18 during the voyage", () => {
    const input = buildCheckedInput(
      { birthDate: "2009-06-04", notes: "Nut allergy" },
      buildVoyage({ startDate: "2027-06-03" })
    );

    expect(calculateStatus(input)).toMatchObject({ status: "red", statusReasons: ["unaccompaniedMinor"] });
  });

  it("returns green for a minor with an accompanying adult", () => {
    const input = buildCheckedInput({ birthDate: "2015-07-04", notes: "Accompanying adult: Eva Berg" });

    expect(calculateStatus(input).status).toBe("green");
  });

  it.each([
    "givenNames",
    "surname",
    "sex",
    "birthDate",
    "placeOfBirth",
    "nationality",
    "docNumber",
    "docExpiry",
  ])("returns amber when %s is missing", (field) => {
    expect(calculateStatus(buildCheckedInput({ [field]: null }))).toMatchObject({
      status: "amber",
      statusReasons: ["requiredFieldsMissing"],
    });
  });

  it.each(["docType", "docIssuer", "cabin", "notes"])(
    "returns green when the optional %s is missing",
    (field) => {
      expect(calculateStatus(buildCheckedInput({ [field]: null })).status).toBe("green");
    }
  );

  it("returns amber without a document check", () => {
    expect(calculateStatus(buildStatusInput({ documentChecks: [] }))).toMatchObject({
      status: "amber",
      statusReasons: ["documentNotChecked"],
    });
  });

  it("returns amber without a signature", () => {
    expect(calculateStatus(buildStatusInput({ signatures: [] }))).toMatchObject({
      status: "amber",
      statusReasons: ["signatureMissing"],
    });
  });

  it("returns amber when the signature is for an earlier rulesVersion", () => {
    const input = buildStatusInput({
      voyage: buildVoyage({ rulesVersion: 2 }),
      signatures: [buildSignature({ rulesVersion: 1 })],
    });

    expect(calculateStatus(input)).toMatchObject({ status: "amber", statusReasons: ["signatureStale"] });
  });

  it("returns amber when rulesTextHash is that of another text", () => {
    const signatures = [buildSignature({ rulesTextHash: hashRulesText("Other rules") })];

    expect(calculateStatus(buildStatusInput({ signatures }))).toMatchObject({
      status: "amber",
      statusReasons: ["signatureStale"],
    });
  });

  it("lists every reason, red first", () => {
    const passenger = buildPassenger({ docExpiry: "2020-01-01", birthDate: "2015-07-04", sex: null });

    const { statusReasons } = calculateStatus(
      buildStatusInput({ passenger, documentChecks: [], signatures: [] })
    );

    expect(statusReasons).toEqual([
      "documentExpiresBeforeVoyageEnd",
      "unaccompaniedMinor",
      "documentNotChecked",
      "requiredFieldsMissing",
      "signatureMissing",
    ]);
  });

  it("ignores the stored status", () => {
    const passenger = buildPassenger({ status: "red", statusReasons: ["documentMismatch"] });

    expect(calculateStatus(buildStatusInput({ passenger })).status).toBe("green");
  });
});

describe("needsReview", () => {
  it.each([
    [true, { checkedIn: true, status: "red" }],
    [true, { checkedIn: true, status: "amber" }],
    [false, { checkedIn: true, status: "green" }],
    [false, { checkedIn: false, status: "red" }],
  ])("returns %s for %j", (expected, passenger) => {
    expect(needsReview(passenger)).toBe(expected);
  });
});
