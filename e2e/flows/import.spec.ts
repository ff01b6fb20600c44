import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { test } from "@/e2e/support/fixtures";
import { importPassengers } from "@/e2e/support/importPassengers";

test("an imported workbook fills the manifest", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  const device = await launchDevice("admin");
  await device.openRow(voyage.name);
  await device.pressButton("Import");

  await importPassengers(device, "list.xlsx", readFileSync("test/fixtures/import/second-sheet-1904.xlsx"));

  await expect(device.getButton(/O'Rourke.*Cabin 0412/)).toBeVisible();
});
