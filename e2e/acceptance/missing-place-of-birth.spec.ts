import { expect } from "@playwright/test";
import { test } from "@/e2e/support/fixtures";

test("a missing place of birth in the review opens the form at that field", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  await api.addPassenger(voyage.id, { givenNames: "Matteo", surname: "Bianchi", placeOfBirth: null });
  const device = await launchDevice("supervisor");
  await device.openRow(voyage.name);

  await device.pressButton("1 missing data");

  await expect(device.getText("1 passenger · 1 field")).toBeVisible();
  await expect(device.getText("Bianchi, Matteo")).toBeVisible();
  await device.getText("Place of birth").click();
  await expect(device.getByRole("heading", "Edit passenger")).toBeVisible();
  await expect(device.getField("Place of birth")).toBeFocused();
});
