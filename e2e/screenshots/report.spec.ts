import { expect } from "@playwright/test";
import { BOARDING_VOYAGE_NAME } from "@/dev/seed/buildVoyagePlans";
import { addCalendarDays, toIsoDate } from "@/domain/dates";
import { test } from "@/e2e/support/fixtures";
import { waitForPreview } from "@/e2e/support/reports";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";

test.describe("with the seeded voyages", () => {
  test.use({ apiOptions: { seed: true } });

  test("voyage report", async ({ launchDevice }) => {
    const device = await launchDevice("supervisor");
    await device.openRow(BOARDING_VOYAGE_NAME);
    await device.pressButton("Report");
    await expect(device.getButton("Voyage report")).toBeVisible();
    await saveScreenshotsInAllSizes(device, "report/choice");

    await device.pressButton("Voyage report");

    await waitForPreview(device);
    await saveScreenshotsInAllSizes(device, "report/voyage-preview");

    await device.page.getByTitle("PDF preview").hover();
    await device.page.mouse.wheel(0, 2000);

    await expect(device.getText(/^Page [2-9] of/)).toBeVisible();
    await saveScreenshots(device, "report/voyage-preview-scrolled");

    await device.pressButton("Share PDF");

    await expect(device.getButton("Done")).toBeInViewport({ ratio: 1 });
    await saveScreenshots(device, "report/share-sheet");
  });

  test("passenger PDF", async ({ launchDevice }) => {
    const device = await launchDevice("supervisor");
    await device.openRow(BOARDING_VOYAGE_NAME);
    await device.pressButton("Report");

    await device.pressButton("Guest PDF");

    await expect(device.getButton(/^Abara, Chidi/)).toBeVisible();
    await saveScreenshotsInAllSizes(device, "report/passenger-picker");

    await device.getField("Search passengers").fill("Qxzj");

    await expect(device.getText("No passengers match.")).toBeVisible();
    await saveScreenshots(device, "report/no-results");

    await device.getField("Search passengers").fill("Abara");
    await device.openRow("Abara, Chidi");

    await waitForPreview(device);
    await saveScreenshotsInAllSizes(device, "report/passenger-preview");
  });
});

test("generating", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  await api.addPassenger(voyage.id);
  const device = await launchDevice("supervisor");
  await device.openRow(voyage.name);
  await device.pressButton("Report");
  await expect(device.getButton("Voyage report")).toBeVisible();
  await device.page.clock.pauseAt(Date.now() + 10_000);

  await device.pressButton("Voyage report");

  await expect(device.getText("Making the PDF")).toBeVisible();
  await saveScreenshots(device, "report/generating");
});

test("failed", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  await api.addPassenger(voyage.id);
  const device = await launchDevice("supervisor");
  await device.openRow(voyage.name);
  await device.pressButton("Report");
  await device.setSimulation({ storageFault: "write" });

  await device.pressButton("Voyage report");

  await expect(device.getButton("Try again")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "report/failed");
});

test("not downloaded", async ({ api, appUrl, launchDevice }) => {
  const voyage = await api.addVoyage({ startDate: addCalendarDays(toIsoDate(new Date()), 30) });
  const device = await launchDevice("supervisor");
  await device.setSimulation({ isAirplaneMode: true });

  await device.page.goto(`${appUrl}/voyages/${voyage.id}/report`);

  await expect(device.getText("Not downloaded yet")).toBeVisible();
  await saveScreenshots(device, "report/not-downloaded");
});
