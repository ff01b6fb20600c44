import { expect } from "@playwright/test";
import { test } from "@/e2e/support/fixtures";

const SURNAMES = ["Abara", "Bauer", "Castillo"];

test.use({ apiOptions: { storage: "postgres" } });

test("three offline check-ins reach another device after a restart", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  for (const surname of SURNAMES) {
    await api.addPassenger(voyage.id, { surname }, { checked: true, signed: true });
  }
  const device = await launchDevice("agent");
  const otherDevice = await launchDevice("supervisor");
  await otherDevice.openRow(voyage.name);
  await device.setSimulation({ isAirplaneMode: true });

  await device.openRow(voyage.name);
  for (const surname of SURNAMES) {
    await device.openRow(surname);
    await device.pressButton("Check in");
    await device.pressButton("Back to manifest");
  }
  await device.restartApp();
  await device.openRow(voyage.name);

  await expect(device.getButton(/\. Checked in$/)).toHaveCount(3);
  await expect(device.getButton("Sync details: Offline · 3 pending")).toBeVisible();
  await expect(otherDevice.getButton(/\. Checked in$/)).toHaveCount(0);

  await device.setSimulation({ isAirplaneMode: false });

  await device.waitUntilSynced();
  await expect(otherDevice.getButton(/\. Checked in$/)).toHaveCount(3);
});
