import { expect } from "@playwright/test";
import { BOARDING_VOYAGE_NAME } from "@/dev/seed/buildVoyagePlans";
import { BLANK_PASSENGER_FIELDS } from "@/domain/schemas/passenger";
import { test } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";

test.describe("with the seeded voyages", () => {
  test.use({ apiOptions: { seed: true } });

  test("list", async ({ launchDevice }) => {
    const device = await launchDevice("supervisor");
    await device.openRow(BOARDING_VOYAGE_NAME);

    await device.pressButton(/missing data$/);

    await expect(device.getButton(/: add for/).first()).toBeVisible();
    await saveScreenshotsInAllSizes(device, "missing-data/list");

    const toggle = device.getByRole("checkbox", /^Passport expiry/);
    await toggle.click();

    await expect(toggle).toBeChecked();
    await saveScreenshots(device, "missing-data/filtered");
  });
});

test("from a blank record to nothing missing", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage();
  await api.addPassenger(voyage.id);
  const surname = "Wolfeschlegelsteinhausenbergerdorff-Montgomery de la Fuente";
  const passenger = await api.addPassenger(voyage.id, { ...BLANK_PASSENGER_FIELDS, surname });
  const device = await launchDevice("supervisor");
  await device.openRow(voyage.name);
  await device.pressButton("1 missing data");
  await expect(device.getButton(/^Sex: add/)).toBeVisible();
  await saveScreenshotsInAllSizes(device, "missing-data/blank-record");

  await device.getByRole("checkbox", "Place of birth 1").click();
  await api.editPassenger(passenger.id, { placeOfBirth: "Hamburg" });

  await expect(device.getText("Place of birth: all filled in")).toBeVisible();
  await saveScreenshots(device, "missing-data/filter-complete");

  await api.deletePassenger(passenger.id);

  await expect(device.getText("Nothing is missing")).toBeVisible();
  await saveScreenshots(device, "missing-data/nothing-missing");
});
