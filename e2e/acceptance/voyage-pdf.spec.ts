import { expect } from "@playwright/test";
import { test } from "@/e2e/support/fixtures";
import { printPreviewedReport } from "@/e2e/support/reports";

test("the voyage report shares a PDF of 12 rows with their status counts", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage({ name: "Adriatic Islands" });
  for (const surname of ["Abara", "Bauer", "Costa", "Dahl", "Evans"]) {
    await api.addPassenger(voyage.id, { surname }, { checked: true, signed: true });
  }
  for (const surname of ["Fontaine", "Garcia", "Haddad", "Ito"]) {
    await api.addPassenger(voyage.id, { surname });
  }
  for (const surname of ["Jensen", "Kowalczyk", "Larsen"]) {
    await api.addPassenger(voyage.id, { surname, docExpiry: voyage.startDate });
  }
  const device = await launchDevice("supervisor");
  await device.setSimulation({ isAirplaneMode: true });
  await device.openRow(voyage.name);

  await device.pressButton("Report");
  await device.pressButton("Voyage report");

  const text = (await printPreviewedReport(device)).pageTexts.join(" ");
  // Whether the extracted text has a space between a count and its label depends on the installed fonts.
  expect(text).toMatch(/12 ?Passengers 0 ?Checked in 5 ?Green · Clear 4 ?Amber · To do 3 ?Red · Stop/);
  expect(text.match(/\d+ (Green|Amber|Red) \w+(?=,)/g)).toEqual([
    "1 Green Abara",
    "2 Green Bauer",
    "3 Green Costa",
    "4 Green Dahl",
    "5 Green Evans",
    "6 Amber Fontaine",
    "7 Amber Garcia",
    "8 Amber Haddad",
    "9 Amber Ito",
    "10 Red Jensen",
    "11 Red Kowalczyk",
    "12 Red Larsen",
  ]);
  await device.pressButton("Share PDF");
  await expect(device.getByRole("heading", "Simulated share sheet")).toBeVisible();
  await expect(device.getText(/^Pierside-Boarding-report-Adriatic-Islands-[\d-]+\.pdf$/)).toBeVisible();
});
