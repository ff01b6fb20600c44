import { defineConfig } from "@playwright/test";
import baseConfig from "@/e2e/playwright.config";

export default defineConfig(baseConfig, {
  testMatch: "screenshots/*.spec.ts",
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
});
