import { expect } from "@playwright/test";
import { test } from "@/e2e/support/fixtures";

async function openRedPassenger(api, launchDevice, role) {
  const voyage = await api.addVoyage();
  const { surname } = await api.addPassenger(
    voyage.id,
    { docExpiry: "2020-01-01" },
    { checked: true, signed: true }
  );
  const device = await launchDevice(role);
  await device.openRow(voyage.name);
  await device.openRow(surname);
  await device.getByRole("img", "Status Red").waitFor();
  return device;
}

test("the override is hidden from an agent", async ({ api, launchDevice }) => {
  const device = await openRedPassenger(api, launchDevice, "agent");

  await device.pressButton("More actions");

  await expect(device.getText("Undo check-in")).toBeVisible();
  await expect(device.getText("Override status")).toHaveCount(0);
});

test("a supervisor overrides with a reason of 10 characters", async ({ api, launchDevice }) => {
  const device = await openRedPassenger(api, launchDevice, "supervisor");

  await device.pressButton("Override status");
  await device.getField("Reason").fill("ID card ok");
  await device.pressButton("Save override");

  await expect(device.getByRole("img", "Status Green")).toBeVisible();
  await expect(device.getByRole("listitem").first()).toContainText(
    /Override: boarding allowed.*Noor Sandvik.*Reason: ID card ok/
  );
});
