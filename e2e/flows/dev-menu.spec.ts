import { expect } from "@playwright/test";
import { test } from "@/e2e/support/fixtures";

async function openDevMenu(device) {
  await device.setSimulation({ isMenuHidden: false });
  await device.pressButton("Open the dev menu");
}

test("signs in with a test login", async ({ launchDevice }) => {
  const device = await launchDevice();
  await openDevMenu(device);

  await device.pressButton(/Sign in as supervisor/);

  await expect(device.getByRole("heading", "Voyages")).toBeVisible();
});

test("turns on airplane mode", async ({ api, launchDevice }) => {
  await api.addVoyage({ name: "Norwegian Fjords" });
  const device = await launchDevice("agent");
  await device.openRow("Norwegian Fjords");
  await openDevMenu(device);

  await device.getByRole("radio", "Device").click();
  await device.getByRole("checkbox", "Airplane mode").click();

  await expect(device.getButton("Sync details: Offline")).toBeVisible();
});
