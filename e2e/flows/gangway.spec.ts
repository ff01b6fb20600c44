import { expect } from "@playwright/test";
import { PASSPORT, test } from "@/e2e/support/scan";
import { drawSignature } from "@/e2e/support/signRules";

test("a passport scan reaches the check-in in four taps plus the signature", async ({ openScan }) => {
  const { device } = await openScan({ modeLabel: "Passport" });
  await device.setSimulation({ passport: PASSPORT });

  await device.pressButton("Sign rules");
  await device.pressButton("Continue");
  await drawSignature(device);
  await device.pressButton("Accept");
  await device.pressButton("Check in");

  await expect(device.getByRole("heading", "Maja is checked in")).toBeVisible();
});

test("an unmatched QR code from the dev menu leads to cross-voyage search", async ({ api, openScan }) => {
  const { device } = await openScan({ simulation: { isMenuHidden: false } });
  const otherVoyage = await api.addVoyage({ name: "Baltic Capitals" });
  await api.addPassenger(otherVoyage.id, { surname: "Lund", bookingCode: "BC-48213" });
  await device.pressButton("Open the dev menu");
  await device.getField("Find a passport").fill("BC-48213");
  await device.pressButton("Present as QR");

  await device.pressButton("Search all voyages");

  await expect(device.getButton(/^Lund,/)).toBeVisible();
});
