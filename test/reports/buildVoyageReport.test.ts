import { range } from "es-toolkit";
import { buildVoyageReport } from "@/reports/buildVoyageReport";
import type { ReportMetadata, VoyageReportData } from "@/reports/types";
import { buildPassenger, buildVoyage } from "@/test/support/builders";
import { buildReportMetadata, getReportText, listPageTexts } from "@/test/support/reports";

const MARKUP = '<img src="x">';
const COUNTS = {
  total: 2040,
  checkedIn: 1284,
  green: 1702,
  amber: 311,
  red: 27,
  missingData: 42,
  needsReview: 3,
};
const CHECKED_IN = { checkedIn: true, checkedInAt: new Date("2027-06-03T12:04:00").toISOString() };

function buildHtml(data: Partial<VoyageReportData> = {}, metadata: Partial<ReportMetadata> = {}) {
  return buildVoyageReport(
    { voyage: buildVoyage(), counts: COUNTS, entries: [], ...data },
    buildReportMetadata(metadata)
  ).html;
}

it("prints the summary counts", () => {
  expect(getReportText(buildHtml({ counts: COUNTS }))).toContain(
    "2,040 Passengers 1,284 Checked in 1,702 Green · Clear 311 Amber · To do 27 Red · Stop Not checked in 756 Missing data 42"
  );
});

it.each([
  [{ authorName: "Ines Duarte" }, "Created by Ines Duarte"],
  [{ createdAt: new Date("2027-06-03T13:42:00") }, "Created on 3 Jun 2027 13:42 UTC"],
  [{ lastSyncAt: new Date("2027-06-03T13:31:00").toISOString() }, "Last synced 3 Jun 2027 13:31 UTC"],
  [{ lastSyncAt: null }, "Last synced Never"],
  [{ pendingCount: 3 }, "Pending changes 3 not yet synced"],
  [{ pendingCount: 0 }, "Pending changes None"],
])("prints the metadata %j", (metadata, expected) => {
  expect(getReportText(buildHtml({}, metadata))).toContain(expected);
});

it.each([
  [
    "a checked-in passenger",
    { ...CHECKED_IN, status: "green", statusReasons: [] },
    "1 Green Åkesson, Maja Linnea 8042 SWE 3 Jun 12:04",
  ],
  ["blank values", { cabin: null, nationality: null }, "1 Amber Åkesson, Maja Linnea – – –"],
  [
    "every open reason",
    { statusReasons: ["documentMismatch", "signatureMissing"] },
    "Passport does not match · Signature missing",
  ],
  ["a review flag", { ...CHECKED_IN, status: "red" }, "3 Jun 12:04 NEEDS REVIEW"],
  [
    "an override",
    { status: "green", override: "green", overrideReason: "Captain agreed" },
    "OVERRIDE Allowed by a supervisor: “Captain agreed”",
  ],
])("prints a row with %s", (_title, overrides, expected) => {
  expect(getReportText(buildHtml({ entries: [buildPassenger(overrides)] }))).toContain(expected);
});

it.each([
  [{ status: "amber" }, "2 Amber"],
  [{ cabin: "7114" }, "7114"],
  [{ nationality: "NOR" }, "NOR"],
  [{ checkedInAt: new Date("2027-06-03T12:05:00").toISOString() }, "3 Jun 12:05"],
  [{ checkedIn: false }, "12:04 OVERRIDE"],
  [{ status: "green" }, "12:04 Passport not checked"],
  [{ statusReasons: ["documentMismatch"] }, "Passport does not match"],
  [{ override: "none" }, "NEEDS REVIEW Passport not checked"],
  [{ overrideReason: "No visa" }, "“No visa”"],
])("does not reuse the cell of a row that differs only by %j", (overrides, expected) => {
  const entry = buildPassenger({
    ...CHECKED_IN,
    status: "red",
    override: "red",
    overrideReason: "Police hold",
  });

  expect(getReportText(buildHtml({ entries: [entry, { ...entry, ...overrides }] }))).toContain(expected);
});

it.each([
  [{ status: "red", override: "red" }, true],
  [{ status: "amber", checkedIn: true }, true],
  [{ status: "red", override: "green" }, false],
  [{ status: "green", checkedIn: true }, false],
])("highlights the row of %j: %p", (overrides, expected) => {
  expect(buildHtml({ entries: [buildPassenger(overrides)] }).includes('<tr class="highlighted">')).toBe(
    expected
  );
});

it("explains an empty table", () => {
  expect(getReportText(buildHtml({ entries: [] }))).toContain("This voyage has no passengers yet.");
});

it("repeats the table header on each page", () => {
  const pageTexts = listPageTexts(buildHtml({ entries: range(100).map(() => buildPassenger()) }));

  expect(pageTexts).toEqual(range(3).map(() => expect.stringContaining("No. Status Guest Cabin")));
});

it.each([
  ["name", { voyage: buildVoyage({ name: MARKUP }) }],
  ["ship", { voyage: buildVoyage({ ship: MARKUP }) }],
  ["surname", { entries: [buildPassenger({ surname: MARKUP })] }],
  ["cabin", { entries: [buildPassenger({ cabin: MARKUP })] }],
  [
    "overrideReason",
    { entries: [buildPassenger({ status: "red", override: "red", overrideReason: MARKUP })] },
  ],
])("prints markup in %s as text", (_field, data) => {
  const html = buildHtml(data);

  expect(html).not.toContain("<img");
  expect(getReportText(html)).toContain(MARKUP);
});

it("forbids network access in its content security policy", () => {
  expect(buildHtml()).toContain(`content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"`);
});
