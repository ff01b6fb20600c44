import { expect } from "@playwright/test";
import { test } from "@/e2e/support/fixtures";
import { saveScreenshots } from "@/e2e/support/saveScreenshots";

test("unknown link", async ({ appUrl, launchDevice }) => {
  const device = await launchDevice("agent");

  await device.page.goto(`${appUrl}/unknown`);

  await expect(device.getText("This link leads nowhere")).toBeVisible();
  await saveScreenshots(device, "app/unknown-link");
});

test("unreadable local data", async ({ launchDevice }) => {
  const device = await launchDevice("agent");
  await device.setSimulation({ storageFault: "open" });

  await device.restartApp();

  await expect(device.getButton("Erase and start again")).toBeVisible();
  await saveScreenshots(device, "app/unreadable-local-data");
});

test("unexpected error", async ({ launchDevice }) => {
  const device = await launchDevice("agent");
  await device.setSimulation({ storageFault: "read" });

  await device.openTab("Settings");

  await expect(device.getText("Something went wrong")).toBeVisible();
  await saveScreenshots(device, "app/unexpected-error");
});
