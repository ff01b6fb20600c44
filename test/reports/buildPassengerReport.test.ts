import { range } from "es-toolkit";
import { hashRulesText } from "@/domain/boardingRules";
import { buildPassengerReport } from "@/reports/buildPassengerReport";
import { renderQrCode } from "@/reports/drawings";
import type { PassengerReportData } from "@/reports/types";
import { buildDocumentCheck, buildPassenger, buildSignature, buildVoyage } from "@/test/support/builders";
import { buildReportMetadata, getReportText, listPageTexts } from "@/test/support/reports";

const MARKUP = "<script>alert(1)</script>";

function buildHtml(data: Partial<PassengerReportData> = {}) {
  const defaults = { voyage: buildVoyage(), passenger: buildPassenger(), documentChecks: [], signatures: [] };
  return buildPassengerReport({ ...defaults, ...data }, buildReportMetadata()).html;
}

function buildText(data: Partial<PassengerReportData>) {
  return getReportText(buildHtml(data));
}

/** Returns a voyage with one rules version for each text, and a signature for the first. */
function buildSignedRules(...texts: string[]) {
  const rulesHistory = texts.map((text, index) => ({
    version: index + 1,
    text,
    textHash: hashRulesText(text),
  }));
  return {
    voyage: buildVoyage({ rulesText: texts.at(-1), rulesVersion: texts.length, rulesHistory }),
    signatures: [buildSignature({ rulesVersion: 1, rulesTextHash: hashRulesText(texts[0]) })],
  };
}

it.each([
  [{ placeOfBirth: "Malmö" }, "Place of birth Malmö"],
  [{ placeOfBirth: null }, "Place of birth MISSING"],
  [{ docExpiry: "2036-02-09" }, "Passport expiry 9 Feb 2036"],
  [{ cabin: null }, "Cabin –"],
  [
    { status: "red", statusReasons: ["documentMismatch"] },
    "Red · Stop Not checked in Passport does not match",
  ],
  [{ checkedInAt: "2027-06-03T10:00:00.000Z", checkedInByName: "Ines Duarte" }, "by Ines Duarte"],
])("prints the passenger's %j", (overrides, expected) => {
  expect(buildText({ passenger: buildPassenger(overrides) })).toContain(expected);
});

it("draws the booking code as a QR code", () => {
  const [qrPath] = String(renderQrCode("QX-771", 1)).match(/<path [^>]+>/);

  expect(buildHtml({ passenger: buildPassenger({ bookingCode: "QX-771" }) })).toContain(qrPath);
});

describe("document checks", () => {
  it.each([
    [[], "The passport has not been checked."],
    [[{ method: "nfc" }], "Passport chip Verified"],
    [
      [{ result: "mismatch", mismatchFields: ["birthDate"] }],
      "Passport scan Mismatch Different date of birth",
    ],
  ])("prints the checks %j", (checks, expected) => {
    expect(buildText({ documentChecks: checks.map(buildDocumentCheck) })).toContain(expected);
  });

  it.each([
    ["AA3018275", false],
    ["EDITED1", true],
  ])("flags a match for AA3018275 as outdated if docNumber is %s: %p", (docNumber, expected) => {
    const text = buildText({
      passenger: buildPassenger({ docNumber }),
      documentChecks: [buildDocumentCheck()],
    });

    expect(text.includes("NO LONGER COUNTS")).toBe(expected);
  });
});

describe("signature", () => {
  it("is the only image", () => {
    const signature = buildSignature();

    const html = buildHtml({
      signatures: [signature],
      documentChecks: [buildDocumentCheck({ method: "nfc" })],
    });

    expect(html.match(/src="[^"]*"/g)).toEqual([
      `src="data:image/svg+xml;base64,${btoa(signature.strokesSvg)}"`,
    ]);
  });

  it("prints the signed text instead of the current one", () => {
    const text = buildText(buildSignedRules("No candles.", "No drones."));

    expect(text).toContain("Boarding rules, version 1 No candles.");
    expect(text).not.toContain("No drones.");
  });

  it.each([
    ["absent", { signatures: [] }, true],
    ["stale", buildSignedRules("No candles.", "No drones."), true],
    ["current", buildSignedRules("No candles."), false],
  ])("warns about unsigned rules only without a current signature: %s", (_title, data, expected) => {
    expect(buildText(data).includes("have not been signed")).toBe(expected);
  });

  it("does not substitute another text for an unknown rulesTextHash", () => {
    const signatures = [buildSignature({ rulesTextHash: hashRulesText("Another text") })];

    expect(buildText({ signatures })).toContain("version 1 The text that was signed is not among");
  });

  it("names the adult who signed for a minor", () => {
    expect(buildText({ signatures: [buildSignature({ signerName: "Nils Åkesson" })] })).toContain(
      "Nils Åkesson, accompanying adult, for Maja Linnea Åkesson"
    );
  });

  it("spreads one long paragraph of rules over pages without loss", () => {
    const words = range(2000).map((index) => `word${index}`);

    const pageTexts = listPageTexts(buildHtml(buildSignedRules(words.join(" "))));

    expect(pageTexts.length).toBeGreaterThan(2);
    expect(pageTexts.join(" ").match(/word\d+/g)).toEqual(words);
  });
});

it.each([
  ["surname", { passenger: buildPassenger({ surname: MARKUP }) }],
  ["notes", { passenger: buildPassenger({ notes: MARKUP }) }],
  ["rulesText", buildSignedRules(MARKUP)],
  ["signerName", { signatures: [buildSignature({ signerName: MARKUP })] }],
  ["checkedByName", { documentChecks: [buildDocumentCheck({ checkedByName: MARKUP })] }],
])("prints markup in %s as text", (_field, data) => {
  const html = buildHtml(data);

  expect(html).not.toContain("<script");
  expect(getReportText(html)).toContain(MARKUP);
});
