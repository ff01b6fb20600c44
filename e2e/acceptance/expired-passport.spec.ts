import { expect } from "@playwright/test";
import { test } from "@/e2e/support/fixtures";

test("a passenger whose docExpiry is before the voyage endDate is red", async ({ api, launchDevice }) => {
  const year = new Date().getFullYear() + 1;
  const voyage = await api.addVoyage({ startDate: `${year}-06-03`, endDate: `${year}-06-10` });
  const device = await launchDevice("agent");
  await device.openRow(voyage.name);

  await device.pressButton("Add passenger");
  await device.getField("Given names").fill("Matteo");
  await device.getField("Surname").fill("Bianchi");
  await device.getField("Passport expiry").fill(`1 June ${year}`);
  await device.pressButton("Save");

  await expect(device.getText("Document expires before voyage end")).toBeVisible();
  await expect(device.getByRole("img", "Status Red")).toBeVisible();
});
