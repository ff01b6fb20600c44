import { describeAuditEntry } from "@/formatting/auditEntries";
import { buildDocumentCheck, buildSignature } from "@/test/support/builders";
import { buildTestAuditEntry } from "@/test/support/buildTestAuditEntry";

function describeEntry(overrides, evidence = {}) {
  return describeAuditEntry(buildTestAuditEntry(overrides), {
    documentChecks: [],
    signatures: [],
    ...evidence,
  });
}

describe("describeAuditEntry", () => {
  it.each([
    ["Reason: Wrong twin", { action: "undoCheckIn", detail: "Wrong twin" }],
    ["Synced later by Noor Sandvik", { pushedByName: "Noor Sandvik" }],
    ["The status was red when this check-in synced", { action: "checkIn", status: "red" }],
    ["Changes from two phones were merged", { merged: true }],
    ["Cabin added: 8042", { changedValues: [{ field: "cabin", previousValue: null, value: "8042" }] }],
    [
      "Passport expiry changed from 9 Feb 2030 to empty",
      { changedValues: [{ field: "docExpiry", previousValue: "2030-02-09", value: null }] },
    ],
    [
      "The deleted record was restored",
      { changedValues: [{ field: "deleted", previousValue: true, value: false }] },
    ],
    [
      "Cabin kept as 4079, not 4181",
      { keptValues: [{ field: "cabin", value: "4079", requestedValue: "4181" }] },
    ],
  ])("returns the note %j", (expectedNote, overrides) => {
    expect(describeEntry(overrides).notes).toEqual([expectedNote]);
  });

  it.each([
    ["Checked in a second time", { action: "checkIn", changedValues: [] }],
    [
      "Check-in not undone",
      { action: "undoCheckIn", keptValues: [{ field: "checkedIn", value: true, requestedValue: false }] },
    ],
    [
      "Override not applied",
      { action: "override", keptValues: [{ field: "override", value: "red", requestedValue: "green" }] },
    ],
  ])("returns the title %j for a change without effect", (expectedTitle, overrides) => {
    expect(describeEntry(overrides).title).toBe(expectedTitle);
  });

  it("describes the document check with the same passengerVersion", () => {
    const documentChecks = [
      buildDocumentCheck({ passengerVersion: 2 }),
      buildDocumentCheck({
        passengerVersion: 3,
        method: "nfc",
        result: "mismatch",
        mismatchFields: ["birthDate"],
      }),
    ];

    expect(describeEntry({ action: "documentCheck", passengerVersion: 3 }, { documentChecks })).toEqual({
      title: "Passport chip did not match",
      result: "red",
      notes: ["Different date of birth"],
    });
  });

  it("describes the signature with the same passengerVersion", () => {
    const signatures = [
      buildSignature({ passengerVersion: 2, rulesVersion: 1 }),
      buildSignature({ passengerVersion: 3, rulesVersion: 2, signerName: "Nils Berg" }),
    ];

    expect(describeEntry({ action: "signature", passengerVersion: 3 }, { signatures })).toEqual({
      title: "Rules version 2 signed",
      notes: ["Signed by Nils Berg, the accompanying adult"],
    });
  });
});
