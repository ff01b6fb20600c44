import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { noop } from "es-toolkit";
import { TEST_LOGINS } from "@/dev/testLogins";
import type { Device } from "@/e2e/support/Device";
import { test as baseTest } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";
import { buildStaffUser } from "@/test/support/builders";

const LONG_NAME = "María de los Ángeles Fernández de Córdoba y Álvarez-Quiñones";
const OTHER_USERS = [
  { displayName: "Amara Okafor", email: "amara.okafor@pierside.test" },
  { displayName: LONG_NAME, email: "maria.fernandez.de.cordoba.alvarez@pierside.test" },
  { displayName: "Tomas Berg", email: "tomas.berg@pierside.test", active: false },
];

/** `device` is an administrator's, on the Settings tab. */
const test = baseTest.extend<{ device: Device }>({
  device: async ({ api, launchDevice }, provide) => {
    for (const fields of OTHER_USERS) {
      await api.storage.insertAccount({
        user: buildStaffUser({ id: randomUUID(), ...fields }),
        passwordHash: "",
      });
    }
    const device = await launchDevice("admin");
    await device.openTab("Settings");
    await provide(device);
  },
});

async function openAccount(device: Device, displayName: string) {
  await device.openRow("Staff accounts");
  await device.openRow(displayName);
  await expect(device.getButton("Edit account")).toBeVisible();
}

test("list", async ({ device }) => {
  await device.openRow("Staff accounts");
  await expect(device.getText("5 active")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "staff/list");

  await device.setSimulation({ isAirplaneMode: true });
  await expect(device.getText(/Connect to change accounts/)).toBeVisible();
  await saveScreenshots(device, "staff/connection-lost");
});

test("loading", async ({ device }) => {
  await device.page.route("**/api/staff", noop);

  await device.openRow("Staff accounts");

  await expect(device.getText("Loading accounts…")).toBeVisible();
  await saveScreenshots(device, "staff/loading");
});

test("offline", async ({ device }) => {
  await device.setSimulation({ isAirplaneMode: true });

  await device.openRow("Staff accounts");

  await expect(device.getButton("Try again")).toBeVisible();
  await saveScreenshots(device, "staff/offline");
});

test("new account", async ({ device }) => {
  await device.openRow("Staff accounts");
  await device.pressButton("Add staff member");
  await saveScreenshotsInAllSizes(device, "staff/new");

  await device.getField("Name").fill("Jonas Lind");
  await device.getField("E-mail").fill(TEST_LOGINS.agent.email);
  await device.getField("Password").fill("first password");
  await device.pressButton("Add account");
  await expect(device.getText("This e-mail address already has an account")).toBeVisible();
  await saveScreenshots(device, "staff/email-taken");
});

test("active account", async ({ device }) => {
  await openAccount(device, "Noor Sandvik");
  await saveScreenshots(device, "staff/account");

  await device.pressButton("Edit account");
  await saveScreenshots(device, "staff/edit");
  await device.pressButton("Close");

  await device.pressButton("Reset password");
  await saveScreenshots(device, "staff/reset-password");
  await device.pressButton("Close");

  await device.pressButton("Deactivate account");
  await expect(device.getText("Deactivate Noor Sandvik?")).toBeVisible();
  await saveScreenshots(device, "staff/deactivation-confirmation");
});

for (const [name, displayName] of [
  ["deactivated", "Tomas Berg"],
  ["last-administrator", "Marta Keller"],
  ["long-name", LONG_NAME],
]) {
  test(name, async ({ device }) => {
    await openAccount(device, displayName);

    await saveScreenshotsInAllSizes(device, `staff/${name}`);
  });
}
