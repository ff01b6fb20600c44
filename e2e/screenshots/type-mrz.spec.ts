import { expect } from "@playwright/test";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import type { PassengerFields } from "@/domain/schemas/passenger";
import type { Device } from "@/e2e/support/Device";
import { test as baseTest } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";
import { buildMrzFields } from "@/test/support/buildScannedPassport";

/** The passport of `buildPassengerFields()`. */
const [FIRST_LINE, SECOND_LINE] = buildMrzLines(buildMrzFields());
const OTHER_PERSON = { givenNames: "Erik", docNumber: "AA3018301", birthDate: "1985-11-02" };

interface Scenario {
  passengers?: Partial<PassengerFields>[];
  /** A further passenger, from whose screen the entry is opened. */
  openedPassenger?: Partial<PassengerFields>;
}

const test = baseTest.extend<{ openScreen: (scenario?: Scenario) => Promise<Device> }>({
  openScreen: ({ api, appUrl, launchDevice }, provide) =>
    provide(async ({ passengers = [], openedPassenger } = {}) => {
      const voyage = await api.addVoyage();
      await Promise.all(passengers.map((fields) => api.addPassenger(voyage.id, fields)));
      const passenger = openedPassenger && (await api.addPassenger(voyage.id, openedPassenger));
      const query = passenger ? `?passengerId=${passenger.id}` : "";
      const device = await launchDevice("agent");
      await device.page.goto(`${appUrl}/voyages/${voyage.id}/type-mrz${query}`);
      return device;
    }),
});

async function submitLines(device: Device, secondLine = SECOND_LINE) {
  await device.getField("Line 1").fill(FIRST_LINE);
  await device.getField("Line 2").fill(secondLine);
  await device.pressButton("Check passport");
}

test("empty", async ({ openScreen }) => {
  const device = await openScreen();

  await expect(device.getField("Line 1")).toBeFocused();
  await saveScreenshotsInAllSizes(device, "type-mrz/empty");
});

test("typing", async ({ openScreen }) => {
  const device = await openScreen();

  await device.getField("Line 1").pressSequentially("P");
  await device.pressButton("Type <");
  await expect(device.getField("Line 1")).toBeFocused();
  await device.page.keyboard.type("SWEAAKESSON");

  await expect(device.getField("Line 1")).toHaveValue("P<SWEAAKESSON");
  await saveScreenshots(device, "type-mrz/typing");
});

test("incomplete line", async ({ openScreen }) => {
  const device = await openScreen();

  await submitLines(device, SECOND_LINE.slice(0, 28));

  await expect(device.getText(/needs 44 characters/)).toBeVisible();
  await saveScreenshots(device, "type-mrz/incomplete-line");
});

test("failed check digit", async ({ openScreen }) => {
  const device = await openScreen();

  await submitLines(device, SECOND_LINE.replace("AA30", "AA3O"));

  await expect(device.getText("Passport not read")).toBeVisible();
  await saveScreenshots(device, "type-mrz/failed-check-digit");
});

const SHEET_STATES: (Scenario & { name: string; title: string })[] = [
  { name: "unmatched", title: "Not on this voyage" },
  {
    name: "several-candidates",
    title: "Whose passport is this?",
    passengers: [
      { docNumber: null, birthDate: null },
      { docNumber: null, birthDate: "1959-11-02", givenNames: "Maja", cabin: "5117" },
    ],
  },
  { name: "mismatch", title: "Passport does not match", passengers: [{ birthDate: "1988-04-13" }] },
  {
    name: "other-passenger",
    title: "Passport does not match",
    passengers: [{}],
    openedPassenger: OTHER_PERSON,
  },
  {
    name: "ambiguous-match",
    title: "Is this the right passenger?",
    passengers: [{}],
    openedPassenger: { givenNames: "Elsa", docNumber: null },
  },
  {
    name: "unconfirmed",
    title: "Identity not confirmed",
    openedPassenger: { ...OTHER_PERSON, docNumber: null, birthDate: null },
  },
];

for (const { name, title, ...scenario } of SHEET_STATES) {
  test(name, async ({ openScreen }) => {
    const device = await openScreen(scenario);

    await submitLines(device);

    await expect(device.getText(title)).toBeVisible();
    await saveScreenshotsInAllSizes(device, `type-mrz/${name}`);
  });
}

test("download incomplete", async ({ api, appUrl, launchDevice }) => {
  const voyage = await api.addVoyage({ startDate: "2099-06-03" });
  const device = await launchDevice("agent");
  await device.setSimulation({ isAirplaneMode: true });
  await device.page.goto(`${appUrl}/voyages/${voyage.id}/type-mrz`);

  await submitLines(device);

  await expect(device.getText("Not found yet")).toBeVisible();
  await saveScreenshots(device, "type-mrz/download-incomplete");
});

test("new passenger from the MRZ", async ({ openScreen }) => {
  const device = await openScreen();
  await submitLines(device);

  await device.pressButton("Add as new passenger");

  await expect(device.getField("Surname")).toHaveValue("Aakesson");
  await saveScreenshots(device, "passenger-form/from-mrz");
});
