import { expect } from "@playwright/test";
import { range } from "es-toolkit";
import { test } from "@/e2e/support/fixtures";
import { VIEWPORTS } from "@/e2e/support/settings";

async function openMissingField({ api, launchDevice }, label) {
  const voyage = await api.addVoyage();
  await api.addPassenger(voyage.id, { sex: null, nationality: null, docNumber: null, docExpiry: null });
  const device = await launchDevice("supervisor");
  await device.page.setViewportSize(VIEWPORTS.small);
  await device.openRow(voyage.name);
  await device.pressButton("1 missing data");
  await device.pressButton(new RegExp(`^${label}: add`));
  return device.getField(label);
}

for (const label of ["Passport number", "Passport expiry"]) {
  test(`${label} opens in view with the keyboard focus`, async ({ api, launchDevice }) => {
    const field = await openMissingField({ api, launchDevice }, label);

    await expect(field).toBeInViewport({ ratio: 1 });
    await expect(field).toBeFocused();
  });
}

for (const label of ["Nationality", "Sex"]) {
  test(`${label} opens in view with the focus border`, async ({ api, launchDevice }) => {
    const field = await openMissingField({ api, launchDevice }, label);

    await expect(field).toBeInViewport({ ratio: 1 });
    await expect(field).toHaveCSS("border-top-width", "2px");
  });
}

test("saving returns to the same position in the list", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  for (const number of range(100, 220)) {
    await api.addPassenger(voyage.id, { givenNames: "Ada", surname: `Berg ${number}`, placeOfBirth: null });
  }
  const device = await launchDevice("supervisor");
  await device.openRow(voyage.name);
  await device.pressButton("120 missing data");
  const previousName = device.getText("Berg 199, Ada");
  const fieldButton = device.getButton("Place of birth: add for Ada Berg 200");
  await device.page.getByTestId("missing-data-list").hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, 200);
    await expect(device.getText("Berg 201, Ada")).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await fieldButton.hover();
  const position = await previousName.boundingBox();

  await fieldButton.click();
  await device.getField("Place of birth").fill("Oslo");
  await device.pressButton(/^Save/);

  await expect(device.getText("119 passengers · 119 fields")).toBeVisible();
  await expect(fieldButton).toBeHidden();
  await expect.poll(() => previousName.boundingBox()).toEqual(position);
});
