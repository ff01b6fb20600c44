import { type Browser, test as baseTest, expect } from "@playwright/test";
import type { RequestHandler } from "express";
import { SIMULATION_ITEM } from "@/dev/simulation";
import { TEST_LOGINS } from "@/dev/testLogins";
import type { Role } from "@/domain/schemas/staffUser";
import { Device } from "@/e2e/support/Device";
import { serveWebApp } from "@/e2e/support/serveWebApp";
import { startTestApi, type TestApi, type TestApiOptions } from "@/test/support/api/startTestApi";

/** Chromium logs each failed request, and the dev entry logs each simulated storage fault. */
const EXPECTED_LOG_PATTERN = /Failed to load resource|Simulated storageFault/;
const INITIAL_SIMULATION = {
  name: SIMULATION_ITEM,
  value: JSON.stringify({ state: { isMenuHidden: true }, version: 0 }),
};

interface Fixtures {
  /** Set it with `test.use({ apiOptions })`. */
  apiOptions: TestApiOptions;
  api: TestApi;
  /** Answers the app's requests under `API_PATH`. */
  apiHandler: RequestHandler;
  appUrl: string;
  /** Launches a new device. With a `role`, it signs in and waits for the first sync. */
  launchDevice: (role?: Role) => Promise<Device>;
}

async function openDevice(browser: Browser, appUrl: string, loggedErrors: string[]): Promise<Device> {
  const storageState = { cookies: [], origins: [{ origin: appUrl, localStorage: [INITIAL_SIMULATION] }] };
  const page = await (await browser.newContext({ storageState })).newPage();
  page.on("pageerror", (error) => loggedErrors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (message.type() === "error" || message.type() === "warning") {
      loggedErrors.push(message.text());
    }
  });
  await page.goto(appUrl);
  return new Device(page);
}

/** Gives each test its own API and devices, and fails it if the app logs an error or a warning. */
export const test = baseTest.extend<Fixtures>({
  apiOptions: [{}, { option: true }],

  api: async ({ apiOptions }, provide) => {
    const api = await startTestApi(apiOptions);
    await provide(api);
    await api.close();
  },

  apiHandler: ({ api }, provide) => provide(api.app),

  appUrl: async ({ apiHandler }, provide) => {
    const server = await serveWebApp(apiHandler);
    await provide(server.url);
    await server.close(0);
  },

  launchDevice: async ({ browser, appUrl }, provide) => {
    const devices: Device[] = [];
    const loggedErrors: string[] = [];
    await provide(async (role) => {
      const device = await openDevice(browser, appUrl, loggedErrors);
      devices.push(device);
      if (role) {
        await device.submitSignIn(TEST_LOGINS[role]);
        await device.waitUntilSynced();
      }
      return device;
    });
    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(loggedErrors.filter((text) => !EXPECTED_LOG_PATTERN.test(text))).toEqual([]);
  },
});
