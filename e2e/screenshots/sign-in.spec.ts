import { expect } from "@playwright/test";
import { TEST_LOGINS } from "@/dev/testLogins";
import { test } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";

test("empty", async ({ launchDevice }) => {
  const device = await launchDevice();

  await expect(device.getText("Staff sign-in")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "sign-in/empty");
});

test("busy", async ({ api, launchDevice }) => {
  const device = await launchDevice();
  api.setFaults({ delayMs: 10_000 });

  await device.submitSignIn(TEST_LOGINS.agent);

  await expect(device.getButton("Sign in")).toBeDisabled();
  await saveScreenshots(device, "sign-in/busy");
});

test("wrong password", async ({ launchDevice }) => {
  const device = await launchDevice();

  await device.submitSignIn({ ...TEST_LOGINS.agent, password: "incorrect" });

  await expect(device.getText("Wrong e-mail or password")).toBeVisible();
  await saveScreenshots(device, "sign-in/wrong-password");
});

test("server unreachable", async ({ launchDevice }) => {
  const device = await launchDevice();
  await device.setSimulation({ isAirplaneMode: true });

  await device.submitSignIn(TEST_LOGINS.agent);

  await expect(device.getText(/can’t be reached/).first()).toBeVisible();
  await saveScreenshots(device, "sign-in/server-unreachable");
});

test("too many attempts", async ({ launchDevice }) => {
  const device = await launchDevice();
  const json = { error: { code: "tooManyAttempts", message: "" } };
  await device.page.route("**/auth/login", (route) => route.fulfill({ status: 429, json }));

  await device.submitSignIn(TEST_LOGINS.agent);

  await expect(device.getText(/Too many attempts/).first()).toBeVisible();
  await saveScreenshots(device, "sign-in/too-many-attempts");
});
