import { getNextStep } from "@/domain/status/getNextStep";
import { buildPassenger } from "@/test/support/builders";

describe("getNextStep", () => {
  it.each([
    ["checkIn", "green", []],
    ["scanPassport", "amber", ["documentNotChecked", "requiredFieldsMissing", "signatureMissing"]],
    ["scanPassport", "amber", ["documentRecheckRequired"]],
    ["scanPassport", "red", ["documentExpiresBeforeVoyageEnd", "documentNotChecked"]],
    ["completeDetails", "amber", ["requiredFieldsMissing", "signatureMissing"]],
    ["completeDetails", "red", ["unaccompaniedMinor", "signatureMissing"]],
    ["signRules", "amber", ["signatureMissing"]],
    ["signRules", "amber", ["signatureStale"]],
    ["askSupervisor", "red", ["documentExpiresBeforeVoyageEnd", "signatureMissing"]],
    ["askSupervisor", "red", ["documentMismatch"]],
  ])("returns %s for the status %s with %j", (expectedStep, status, statusReasons) => {
    expect(getNextStep(buildPassenger({ status, statusReasons }))).toBe(expectedStep);
  });

  it("returns checkIn for a green override with open reasons", () => {
    const passenger = buildPassenger({
      status: "green",
      override: "green",
      statusReasons: ["documentNotChecked"],
    });

    expect(getNextStep(passenger)).toBe("checkIn");
  });

  it("returns askSupervisor for a red override with open reasons", () => {
    const passenger = buildPassenger({
      status: "red",
      override: "red",
      statusReasons: ["documentNotChecked"],
    });

    expect(getNextStep(passenger)).toBe("askSupervisor");
  });

  it.each(["green", "amber", "red"])("returns scanNextPassenger for a checked-in %s passenger", (status) => {
    expect(getNextStep(buildPassenger({ checkedIn: true, status }))).toBe("scanNextPassenger");
  });
});
