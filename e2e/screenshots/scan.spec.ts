import { expect } from "@playwright/test";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";
import { PASSPORT, type ScanScenario, test } from "@/e2e/support/scan";

const PASSPORT_SCENARIO: ScanScenario = { modeLabel: "Passport", simulation: { passport: PASSPORT } };

const STATES: (ScanScenario & { name: string; title: string })[] = [
  {
    name: "permission-request",
    title: "Scan with the camera",
    simulation: { cameraPermission: "undetermined" },
  },
  { name: "denied", title: "Camera access is off", simulation: { cameraPermission: "blocked" } },
  { name: "qr", title: "Fit the QR code in the frame" },
  { name: "mrz", title: "Fit the photo page in the frame", modeLabel: "Passport" },
  {
    name: "rescan-prompt",
    title: "Passport not read – scan again",
    modeLabel: "Passport",
    simulation: { passport: PASSPORT, cameraFault: "corruptedCheckDigit" },
  },
  { name: "not-on-this-voyage", title: "Not on this voyage", simulation: { qrCode: "BC-48213" } },
  { name: "oversized-code", title: "Not on this voyage", simulation: { qrCode: "W".repeat(4000) } },
  {
    name: "shared-booking",
    title: "Who is boarding?",
    passengers: [
      { bookingCode: "NF-1001-1" },
      { bookingCode: "NF-1001-2", givenNames: "Erik", placeOfBirth: null },
      { bookingCode: "NF-1001-3", givenNames: "Elsa" },
    ],
    simulation: { qrCode: "NF-1001" },
  },
  {
    ...PASSPORT_SCENARIO,
    name: "several-candidates",
    title: "Whose passport is this?",
    passengers: [{ docNumber: null }, { docNumber: null, givenNames: "Maja", cabin: "5117" }],
  },
  {
    ...PASSPORT_SCENARIO,
    name: "unmatched-passport",
    title: "Not on this voyage",
    passengers: [{ surname: "Berg", docNumber: "ZZ999" }],
  },
  {
    ...PASSPORT_SCENARIO,
    name: "mismatch-confirmation",
    title: "Passport does not match",
    passengers: [{ birthDate: "1988-04-13" }],
  },
];

for (const { name, title, ...scenario } of STATES) {
  test(name, async ({ openScan }) => {
    const { device } = await openScan(scenario);

    await expect(device.getText(title)).toBeVisible();
    await saveScreenshotsInAllSizes(device, `scan/${name}`);
  });
}

test("manual entry", async ({ openScan }) => {
  const { device } = await openScan();

  await device.pressButton("Type it instead");
  await device.getField("Booking code").fill("NF-10");

  await expect(device.getButton("Find passenger")).toBeVisible();
  await saveScreenshots(device, "scan/manual-entry");
});

test("previous passenger in view", async ({ openScan }) => {
  const { device } = await openScan({
    passengers: [{ bookingCode: "NF-1001" }],
    checkedIn: true,
    simulation: { qrCode: "NF-1001" },
  });

  await device.pressButton("Scan next passenger");
  await device.getByRole("switch", "Torch").click();

  await expect(device.getText(/is already checked in$/)).toBeVisible();
  await saveScreenshots(device, "scan/previous-passenger");
});

test("dev menu", async ({ openScan }) => {
  const { device } = await openScan({ simulation: { isMenuHidden: false } });

  await device.pressButton("Open the dev menu");

  await expect(device.getButton("Present as QR")).toBeVisible();
  await saveScreenshots(device, "scan/dev-menu");
});
