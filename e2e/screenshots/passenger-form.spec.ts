import { expect } from "@playwright/test";
import { getPassengerPath } from "@/constants/routes";
import type { PassengerFields } from "@/domain/schemas/passenger";
import type { Device } from "@/e2e/support/Device";
import { test as baseTest } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";

const PASSENGER_FIELDS: Partial<PassengerFields> = {
  givenNames: "Matteo",
  surname: "Bianchi",
  sex: "M",
  birthDate: "1964-08-22",
  placeOfBirth: "Genoa",
  nationality: "ITA",
  docNumber: "YB5520914",
  docIssuer: "ITA",
};

interface Fixtures {
  /** Opens the form of a passenger who shares a cabin with two adults. */
  openEditForm: (fields?: Partial<PassengerFields>, focusedField?: string) => Promise<Device>;
}

const test = baseTest.extend<Fixtures>({
  openEditForm: ({ api, appUrl, launchDevice }, provide) =>
    provide(async (fields = {}, focusedField = "") => {
      const voyage = await api.addVoyage();
      await api.addPassenger(voyage.id, { givenNames: "Giulia", surname: "Bianchi" });
      await api.addPassenger(voyage.id, { givenNames: "Lorenzo", surname: "Bianchi" });
      const passenger = await api.addPassenger(voyage.id, { ...PASSENGER_FIELDS, ...fields });
      const device = await launchDevice("agent");
      await device.page.goto(`${appUrl}${getPassengerPath(passenger)}/edit?field=${focusedField}`);
      await expect(device.getField("Surname")).toBeVisible();
      return device;
    }),
});

test("new", async ({ api, appUrl, launchDevice }) => {
  const voyage = await api.addVoyage();
  const device = await launchDevice("agent");

  await device.page.goto(`${appUrl}/voyages/${voyage.id}/passengers/new`);

  await expect(device.getField("Given names")).toBeFocused();
  await saveScreenshotsInAllSizes(device, "passenger-form/new");
  await device.getField("Notes").scrollIntoViewIfNeeded();
  await saveScreenshots(device, "passenger-form/new-scrolled");
});

test("focused on a missing field", async ({ openEditForm }) => {
  const device = await openEditForm({ placeOfBirth: null }, "placeOfBirth");

  await expect(device.getField("Place of birth")).toBeFocused();
  await saveScreenshotsInAllSizes(device, "passenger-form/missing-field");
  await device.getField("Place of birth").fill("Genoa");
  await expect(device.getText("Needed to board")).toBeHidden();
  await saveScreenshots(device, "passenger-form/complete");
});

test("focused on the sex field", async ({ openEditForm }) => {
  const device = await openEditForm({ sex: null }, "sex");

  await expect(device.getField("Sex")).toHaveCSS("border-top-width", "2px");
  await saveScreenshots(device, "passenger-form/missing-sex");
});

test("focused on a country field", async ({ openEditForm }) => {
  const device = await openEditForm({ docIssuer: null }, "docIssuer");

  await expect(device.getField("Issued by")).toHaveCSS("border-top-width", "2px");
  await expect(device.getField("Issued by")).toBeInViewport({ ratio: 1 });
  await saveScreenshots(device, "passenger-form/missing-country");
});

test("minor", async ({ openEditForm }) => {
  const birthDate = `${new Date().getFullYear() - 9}-01-20`;
  const device = await openEditForm({ birthDate }, "accompanyingAdult");

  await expect(device.getField("Accompanying adult")).toBeFocused();
  await expect(device.getText("Giulia Bianchi")).toBeInViewport();
  await saveScreenshots(device, "passenger-form/minor");
});

test("invalid", async ({ openEditForm }) => {
  const device = await openEditForm();
  await device.getField("Date of birth").fill("03/04/1988");
  await device.getField("Passport number").fill("YB55209140");

  await device.pressButton("Save");

  await expect(device.getField("Date of birth")).toBeFocused();
  await saveScreenshots(device, "passenger-form/invalid");
});

test("unsaved changes", async ({ openEditForm }) => {
  const device = await openEditForm();
  await device.getField("Place of birth").fill("Turin");

  await device.pressButton("Close");

  await expect(device.getText("Discard your changes?")).toBeVisible();
  await saveScreenshots(device, "passenger-form/unsaved-changes");
});

test("country picker", async ({ openEditForm }) => {
  const device = await openEditForm();

  await device.pressButton("Nationality");

  await expect(device.getField("Search countries")).toBeFocused();
  await saveScreenshots(device, "passenger-form/country-picker");
  await device.getField("Search countries").fill("Atlantis");
  await saveScreenshots(device, "passenger-form/country-picker-empty");
});
