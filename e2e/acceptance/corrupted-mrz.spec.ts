import { expect } from "@playwright/test";
import { PASSPORT, test } from "@/e2e/support/scan";

test("a corrupted check digit prompts a rescan without changing a record", async ({ api, openScan }) => {
  const { device, voyageId } = await openScan({ modeLabel: "Passport" });
  const readRecords = () => api.storage.listChangedPassengers(voyageId, new Date(0), 10);
  const initialRecords = await readRecords();

  await device.setSimulation({ passport: PASSPORT, cameraFault: "corruptedCheckDigit" });

  await expect(device.getText("Passport not read – scan again")).toBeVisible();
  await device.pressButton("Close");
  await device.waitUntilSynced();
  expect(await readRecords()).toEqual(initialRecords);
});
