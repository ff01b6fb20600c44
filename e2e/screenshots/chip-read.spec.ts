import { expect } from "@playwright/test";
import { type ChipScenario, READ_CHIP_BUTTON, startChipRead, test } from "@/e2e/support/chipRead";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";

interface State extends ChipScenario {
  typedValues?: Record<string, string>;
  expectedText: string | RegExp;
  hasAllSizes?: boolean;
}

const STATES: Record<string, State> = {
  waiting: { simulation: { passport: null }, expectedText: "Hold the phone to the passport" },
  reading: { simulation: { chipBehavior: "slow" }, expectedText: /^[3-9]\d%$/, hasAllSizes: true },
  resuming: { simulation: { chipBehavior: "tagLoss" }, expectedText: "Put the phone back" },
  verified: { expectedText: "Continue to signature", hasAllSizes: true },
  "name-differs": {
    record: { surname: "Wolfeschlegelsteinhausen-Bergerdorff von Hohenberg" },
    expectedText: "Use passport name",
  },
  mismatch: {
    record: { birthDate: "1988-05-14" },
    typedValues: { "Date of birth": "14 Mar 1988" },
    expectedText: "Mismatch",
    hasAllSizes: true,
  },
  "not-confirmed": {
    record: { surname: "Berg", docNumber: null, birthDate: null },
    typedValues: { "Passport number": "AA3018275", "Date of birth": "14 Mar 1988" },
    expectedText: "Not confirmed",
  },
  "verified-but-expired": {
    record: { placeOfBirth: null },
    chipFields: { docExpiry: "2026-02-09" },
    typedValues: { "Passport expiry": "9 Feb 2026" },
    expectedText: "Not clear to board.",
  },
  "failed-signature": { simulation: { chipBehavior: "alteredData" }, expectedText: "Mismatch" },
  "no-photo": { simulation: { chipBehavior: "noPhoto" }, expectedText: "No chip photo" },
  "undisplayable-photo": {
    simulation: { chipBehavior: "undisplayablePhoto" },
    expectedText: "Photo can’t be displayed",
  },
  timeout: { simulation: { chipBehavior: "timeout" }, expectedText: /^Chip not read/, hasAllSizes: true },
  "access-denied": {
    simulation: { chipBehavior: "accessDenied" },
    expectedText: "The chip did not unlock",
    hasAllSizes: true,
  },
  unreadable: { simulation: { chipBehavior: "unreadable" }, expectedText: "This chip can’t be read" },
};

for (const [name, { typedValues, expectedText, hasAllSizes, ...scenario }] of Object.entries(STATES)) {
  test(name, async ({ openPassenger }) => {
    const { device } = await openPassenger(scenario);
    await startChipRead(device, typedValues);
    await expect(device.getText(expectedText)).toBeVisible({ timeout: 30_000 });
    await (hasAllSizes ? saveScreenshotsInAllSizes : saveScreenshots)(device, `chip-read/${name}`);
  });
}

test("access key", async ({ openPassenger }) => {
  const { device } = await openPassenger();
  await device.pressButton(READ_CHIP_BUTTON);
  await expect(device.getText("Unlock the chip")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "chip-read/access-key");
});

test("NFC off", async ({ openPassenger }) => {
  const { device } = await openPassenger({ simulation: { nfcAvailability: "off" } });
  await device.pressButton(READ_CHIP_BUTTON);
  await expect(device.getText("NFC is turned off")).toBeVisible();
  await saveScreenshots(device, "chip-read/nfc-off");
});

test("enlarged photo", async ({ openPassenger }) => {
  const { device } = await openPassenger();
  await startChipRead(device);
  await device.pressButton("Enlarge the chip photo");
  await expect(device.getButton("Close photo")).toBeVisible();
  await saveScreenshots(device, "chip-read/enlarged-photo");
});

test("not saved", async ({ openPassenger }) => {
  const { device } = await openPassenger();
  await startChipRead(device);
  await device.setSimulation({ storageFault: "write" });
  await expect(device.getButton("Save again")).toBeVisible();
  await saveScreenshots(device, "chip-read/not-saved");
});
