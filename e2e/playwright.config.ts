import { join } from "node:path";
import { defineConfig } from "@playwright/test";
import { findChromium, OUTPUT_DIRECTORY, VIEWPORTS } from "@/e2e/support/settings";

export default defineConfig({
  testMatch: ["acceptance/*.spec.ts", "flows/*.spec.ts"],
  globalSetup: "./support/exportWebApp.ts",
  outputDir: join(OUTPUT_DIRECTORY, "test-results"),
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    viewport: VIEWPORTS.standard,
    locale: "en-GB",
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
  },
});
