import { expect } from "@playwright/test";
import { test } from "@/e2e/support/fixtures";
import { signRules } from "@/e2e/support/signRules";

test("a signature enables the check-in of a passenger who lacks only that", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  await api.addPassenger(voyage.id, { givenNames: "Maja", surname: "Åkesson" }, { checked: true });
  const device = await launchDevice("agent");
  await device.openRow(voyage.name);
  await device.openRow("Åkesson, Maja");
  await expect(device.getByRole("img", "Status Amber")).toBeVisible();
  await expect(device.getButton("Check in")).toBeDisabled();

  await signRules(device);

  await expect(device.getByRole("img", "Status Green")).toBeVisible();
  await device.pressButton("Check in");
  await expect(device.getByRole("heading", "Maja is checked in")).toBeVisible();
});
