import { expect } from "@playwright/test";
import { getPassengerPath } from "@/constants/routes";
import { CURRENT_RULES_TEXT, PREVIOUS_RULES_TEXT } from "@/dev/seed/rulesTexts";
import { test as baseTest } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";
import { drawSignature } from "@/e2e/support/signRules";

const MINOR_FIELDS = { givenNames: "Tuva", birthDate: `${new Date().getFullYear() - 9}-01-01` };

const test = baseTest.extend({
  voyage: async ({ api }, provide) => provide(await api.addVoyage({ rulesText: PREVIOUS_RULES_TEXT })),
  openSignature: ({ api, appUrl, voyage, launchDevice }, provide) =>
    provide(async (fields) => {
      const passenger = await api.addPassenger(voyage.id, fields, { checked: true });
      const device = await launchDevice("agent");
      await device.page.goto(`${appUrl}${getPassengerPath(passenger)}/signature`);
      await expect(device.getText("Sign the boarding rules")).toBeVisible();
      return device;
    }),
});

test("rules text", async ({ openSignature }) => {
  const device = await openSignature();

  await expect(device.getText(/^1. Safety drill/)).toBeVisible();
  await saveScreenshots(device, "signature/rules-text");
});

test("empty pad", async ({ openSignature }) => {
  const device = await openSignature();

  await device.pressButton("Continue");

  await expect(device.getText(/^Sign above the line/)).toBeVisible();
  await saveScreenshotsInAllSizes(device, "signature/empty-pad");
});

test("signed", async ({ openSignature }) => {
  const device = await openSignature();
  await device.pressButton("Continue");

  await drawSignature(device, 130);

  await expect(device.getButton("Accept")).toBeEnabled();
  await saveScreenshots(device, "signature/signed");
});

test("signing for a minor", async ({ openSignature }) => {
  const device = await openSignature({ ...MINOR_FIELDS, notes: "Accompanying adult: Maja Linnea Åkesson" });
  await saveScreenshots(device, "signature/minor-rules-text");

  await device.pressButton("Continue");

  await expect(device.getText("Maja Linnea Åkesson, for Tuva Åkesson")).toBeVisible();
  await saveScreenshots(device, "signature/minor-pad");
});

test("minor without an adult", async ({ openSignature }) => {
  const device = await openSignature(MINOR_FIELDS);

  await expect(device.getText("An adult must sign")).toBeVisible();
  await saveScreenshots(device, "signature/minor-without-adult");
});

test("rules changed", async ({ api, voyage, openSignature }) => {
  const device = await openSignature();

  await api.editVoyage(voyage.id, { rulesText: CURRENT_RULES_TEXT });

  await expect(device.getText("The rules have changed")).toBeVisible();
  await saveScreenshots(device, "signature/rules-changed");
});
