import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import appConfig from "@/app.config";
import { Device } from "@/e2e/support/Device";
import { test } from "@/e2e/support/fixtures";
import { saveScreenshots } from "@/e2e/support/saveScreenshots";

// The operating system draws the splash screen, so this page reproduces it from the same configuration.
test("splash", async ({ page }) => {
  const [, { image, imageWidth, backgroundColor }] = appConfig.plugins.find(
    ([name]) => name === "expo-splash-screen"
  );

  await page.setContent(`
    <body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${backgroundColor}">
      <img width="${imageWidth}" src="data:image/png;base64,${readFileSync(image, "base64")}">
    </body>`);

  await expect(page.getByRole("img")).toBeVisible();
  await saveScreenshots(new Device(page), "app/splash");
});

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

  // Both run in one task, because a background query that fails in between would remove the tab.
  await device.getByRole("tab", "Settings").evaluate((tab) => {
    window.setSimulation({ storageFault: "read" });
    tab.click();
  });

  await expect(device.getText("Something went wrong")).toBeVisible();
  await saveScreenshots(device, "app/unexpected-error");
});
