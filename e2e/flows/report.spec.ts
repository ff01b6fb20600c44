import { expect } from "@playwright/test";
import { range } from "es-toolkit";
import { test } from "@/e2e/support/fixtures";
import { printPreviewedReport } from "@/e2e/support/reports";

const TABLE_HEADER = "No. Status Guest Cabin Nationality Checked in Open reasons";

test("each printed page has whole rows below its own table header", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  for (const index of range(80)) {
    await api.addPassenger(voyage.id, {
      surname: "Montgomery Wolfe ".repeat(1 + (index % 5)),
      givenNames: "Zoe",
    });
  }
  const device = await launchDevice("supervisor");
  await device.openRow(voyage.name);
  await device.pressButton("Report");
  await device.pressButton("Voyage report");

  const { pageTexts } = await printPreviewedReport(device);

  expect(pageTexts.join(" ").match(/Zoe/g)).toHaveLength(80);
  expect(pageTexts.length).toBeGreaterThan(2);
  for (const [index, text] of pageTexts.entries()) {
    expect(text).toMatch(
      new RegExp(`${TABLE_HEADER} \\d+ Amber .* Page ${index + 1} of ${pageTexts.length}$`)
    );
  }
});

test("a passenger PDF prints markup as text without a request", async ({ api, appUrl, launchDevice }) => {
  const rulesText = `<img src="${appUrl}/rules.png">`;
  const notes = `<link rel="stylesheet" href="${appUrl}/notes.css">`;
  const voyage = await api.addVoyage({ rulesText });
  await api.addPassenger(voyage.id, { surname: "<b>Berg</b>", notes }, { checkedIn: true });
  const device = await launchDevice("agent");
  await device.openRow(voyage.name);
  await device.openRow("<b>Berg</b>");
  await device.pressButton("More actions");
  await device.pressButton("Guest PDF");

  const { pageTexts, requestedUrls } = await printPreviewedReport(device);

  for (const text of ["<b>Berg</b>", notes, rulesText]) {
    expect(pageTexts[0]).toContain(text);
  }
  expect(requestedUrls).toEqual([]);
});
