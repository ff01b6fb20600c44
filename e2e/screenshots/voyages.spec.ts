import { expect } from "@playwright/test";
import { noop, range } from "es-toolkit";
import { TEST_LOGINS } from "@/dev/testLogins";
import { addCalendarDays, toIsoDate } from "@/domain/dates";
import { test } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";

test.describe("with the seeded voyages", () => {
  test.use({ apiOptions: { seed: true } });

  test("list", async ({ launchDevice }) => {
    const device = await launchDevice("agent");

    await expect(device.getButton(/^Norwegian Fjords.*Ready offline/)).toBeVisible();
    await saveScreenshotsInAllSizes(device, "voyages/list");

    await device.getButton(/^Scottish Isles/).scrollIntoViewIfNeeded();
    await saveScreenshots(device, "voyages/past");
  });

  test("offline", async ({ launchDevice }) => {
    const device = await launchDevice("agent");

    await device.setSimulation({ isAirplaneMode: true });
    await device.restartApp();

    await expect(device.getButton("Sync details: Offline")).toBeVisible();
    await saveScreenshots(device, "voyages/offline");
  });
});

test("loading", async ({ launchDevice }) => {
  const device = await launchDevice();
  await device.page.route("**/api/voyages", noop);

  await device.submitSignIn(TEST_LOGINS.agent);

  await expect(device.getText("Loading voyages…")).toBeVisible();
  await saveScreenshots(device, "voyages/loading");
});

test("offline before the first sync", async ({ launchDevice }) => {
  const device = await launchDevice();
  await device.page.route("**/api/voyages", (route) => route.abort());

  await device.submitSignIn(TEST_LOGINS.agent);

  await expect(device.getText("Voyages not loaded yet")).toBeVisible();
  await saveScreenshots(device, "voyages/not-loaded");
});

for (const role of ["agent", "supervisor", "admin"] as const) {
  test(`empty for the ${role} role`, async ({ launchDevice }) => {
    const device = await launchDevice(role);

    await expect(device.getText(/^No voyages yet/)).toBeVisible();
    await saveScreenshots(device, `voyages/empty-${role}`);
  });
}

test("offline access ending soon", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  await api.addPassenger(voyage.id, {}, { checkedIn: true });
  const device = await launchDevice("agent");

  await device.setSimulation({ clockOffsetHours: 64 });
  await device.restartApp();

  await expect(device.getText(/^Offline access ends/).first()).toBeVisible();
  await saveScreenshotsInAllSizes(device, "voyages/offline-access-ending");
});

test("long names", async ({ api, launchDevice }) => {
  const name = "Grand Transatlantic Crossing via Iceland and South Greenland";
  const ship = "MS Princess Margaretha of the Northern Isles";
  await api.addVoyage({ name, ship });
  await api.addVoyage({ name, ship, startDate: addCalendarDays(toIsoDate(new Date()), 20) });
  const device = await launchDevice("agent");

  await expect(device.getText(name)).toHaveCount(2);
  await saveScreenshotsInAllSizes(device, "voyages/long-names");
});

test("hundreds of past voyages", async ({ api, launchDevice }) => {
  for (const weekCount of range(2, 302)) {
    await api.addVoyage({ startDate: addCalendarDays(toIsoDate(new Date()), -7 * weekCount) });
  }
  const device = await launchDevice("agent");
  const cards = device.getButton(/^Norwegian Fjords/);

  await expect(cards.first()).toBeVisible();
  await saveScreenshots(device, "voyages/only-past");
  expect(await cards.count()).toBeLessThan(30);
});
