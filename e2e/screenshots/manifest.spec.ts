import { expect } from "@playwright/test";
import { noop } from "es-toolkit";
import { BOARDING_VOYAGE_NAME } from "@/dev/seed/buildVoyagePlans";
import { addCalendarDays, toIsoDate } from "@/domain/dates";
import { test } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";

/** Too far ahead to be downloaded automatically. */
const DISTANT_START_DATE = addCalendarDays(toIsoDate(new Date()), 30);

test.describe("with the seeded voyages", () => {
  test.use({ apiOptions: { seed: true } });

  test("list", async ({ launchDevice }) => {
    const device = await launchDevice("agent");

    await device.openRow(BOARDING_VOYAGE_NAME);

    await expect(device.getButton(/Status Green/).first()).toBeVisible();
    await saveScreenshotsInAllSizes(device, "manifest/list");

    await device.page.getByTestId("manifest-list").hover();
    await expect(async () => {
      await device.page.mouse.wheel(0, 2000);
      await expect(device.getButton(/^[D-Z].*Status/).first()).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [100] });
    await saveScreenshots(device, "manifest/scrolled");

    await device.getField("Search passengers").fill("an");

    await expect(device.getButton(/^A.*Status/).first()).toBeVisible();
    await saveScreenshots(device, "manifest/search");
  });

  test("filtered", async ({ launchDevice }) => {
    const device = await launchDevice("agent");
    await device.openRow(BOARDING_VOYAGE_NAME);

    await device.pressButton("Filters");
    await device.getByRole("checkbox", "To do").click();
    await device.getByRole("checkbox", "Stop").click();
    await device.getByRole("radio", "No").click();
    await saveScreenshotsInAllSizes(device, "manifest/filter-sheet");
    await device.pressButton(/^Show \d+ passengers/);

    await expect(device.getText(/passengers · To do or Stop · Not checked in/)).toBeVisible();
    await saveScreenshots(device, "manifest/filtered");
  });

  test("partly downloaded", async ({ launchDevice }) => {
    const device = await launchDevice("agent");
    await device.page.route(/\/passengers\?since=/, noop);

    await device.openRow("Baltic Capitals");

    await expect(device.getText("Still downloading")).toBeVisible();
    await saveScreenshots(device, "manifest/partly-downloaded");
  });
});

test("downloading", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage({ startDate: DISTANT_START_DATE });
  await api.addPassenger(voyage.id);
  const device = await launchDevice("agent");
  await device.page.route("**/api/voyages/*/passengers", noop);

  await device.openRow(voyage.name);

  await expect(device.getText("Downloading passengers")).toBeVisible();
  await saveScreenshots(device, "manifest/downloading");
});

test("offline without a download", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage({ startDate: DISTANT_START_DATE });
  const device = await launchDevice("agent");
  await device.setSimulation({ isAirplaneMode: true });

  await device.openRow(voyage.name);

  await expect(device.getText("Not downloaded yet")).toBeVisible();
  await saveScreenshots(device, "manifest/not-downloaded");
});

test("no results", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  await api.addPassenger(voyage.id);
  const device = await launchDevice("agent");
  await device.openRow(voyage.name);

  await device.getField("Search passengers").fill("Okonkwo");

  await expect(device.getText("No passengers match")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "manifest/no-results");
});

test("empty", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage({ name: "Iceland Circle", ship: "MS Polar Tern" });
  const device = await launchDevice("admin");

  await device.openRow(voyage.name);

  await expect(device.getText("Add or scan the first passenger")).toBeVisible();
  await saveScreenshots(device, "manifest/empty");
});

test("deleted on another device", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  const device = await launchDevice("agent");
  await device.openRow(voyage.name);

  await api.deleteVoyage(voyage.id);

  await expect(device.getText("This voyage is no longer available")).toBeVisible();
  await saveScreenshots(device, "manifest/voyage-deleted");
});
