import { expect } from "@playwright/test";
import { TEST_LOGINS } from "@/dev/testLogins";
import { test } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";

async function addPassengerOffline(device) {
  await device.setSimulation({ isAirplaneMode: true });
  await device.openRow("Norwegian Fjords");
  await device.pressButton(/^Add/);
  await device.getField("Given names").fill("Lena");
  await device.getField("Surname").fill("Vogt");
  await device.getField("Booking code").fill("NF-20417");
  await device.pressButton("Save");
  await expect(device.getButton("Check in")).toBeVisible();
}

test("synced", async ({ launchDevice }) => {
  const device = await launchDevice("supervisor");

  await device.openTab("Settings");
  await expect(device.getText("No changes pending")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "settings/synced");

  await device.pressButton(/Appearance/);
  await saveScreenshots(device, "settings/appearance");
});

for (const [label, name] of [
  ["Switch user", "switch-user"],
  ["Clear local data", "clear-local-data"],
  ["Sign out", "sign-out"],
]) {
  test(`${name} confirmation`, async ({ launchDevice }) => {
    const device = await launchDevice("agent");
    await device.openTab("Settings");

    await device.openRow(label);

    await expect(device.getByRole("alertdialog")).toBeVisible();
    await saveScreenshots(device, `settings/${name}-confirmation`);
  });
}

test("pending", async ({ api, launchDevice }) => {
  await api.addVoyage();
  const device = await launchDevice("agent");
  await addPassengerOffline(device);
  await device.restartApp();

  await device.pressButton("Sync details: Offline · 1 pending");
  await saveScreenshots(device, "settings/sync-details");
  await device.pressButton("Back");
  await device.openTab("Settings");
  await saveScreenshots(device, "settings/pending");

  await device.openRow("Sign out");
  await expect(device.getText("Sync before you sign out")).toBeVisible();
  await saveScreenshots(device, "settings/sign-out-blocked");
});

test("rejected change", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  const device = await launchDevice("supervisor");
  await addPassengerOffline(device);
  await api.addPassenger(voyage.id, { bookingCode: "NF-20417" });
  await device.setSimulation({ isAirplaneMode: false });
  await device.restartApp();

  await device.openTab("Settings");

  await expect(device.getText("Lena Vogt could not be added")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "settings/rejected-change");
});

test("offline access expired with a pending change", async ({ api, launchDevice }) => {
  await api.addVoyage();
  const device = await launchDevice("agent");
  await addPassengerOffline(device);
  await device.setSimulation({ clockOffsetHours: 73 });

  // The app checks its offline access when it returns to the foreground.
  await device.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  await expect(device.getText(/Your 72 hours are over. 1 change is safe/)).toBeVisible();
  await saveScreenshots(device, "sign-in/offline-access-expired");
});

test("administrator", async ({ launchDevice }) => {
  const device = await launchDevice("admin");

  await device.openTab("Settings");

  await expect(device.getText("Staff accounts")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "settings/administrator");
});

test("change password", async ({ launchDevice }) => {
  const device = await launchDevice("agent");
  await device.openTab("Settings");
  await device.openRow("Change password");
  await saveScreenshotsInAllSizes(device, "settings/change-password");

  await device.getField("Current password").fill("wrong password");
  await device.getField("New password").fill("second password");
  await device.getField("Repeat new password").fill("second password");
  await device.pressButton("Save password");
  await expect(device.getText("This is not your current password")).toBeVisible();
  await saveScreenshots(device, "settings/change-password-rejected");

  await device.getField("Current password").fill(TEST_LOGINS.agent.password);
  await device.pressButton("Save password");
  await expect(device.getText("Password changed")).toBeVisible();
  await saveScreenshots(device, "settings/change-password-done");
});
