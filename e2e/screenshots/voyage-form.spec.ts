import { expect } from "@playwright/test";
import { CURRENT_RULES_TEXT, PREVIOUS_RULES_TEXT } from "@/dev/seed/rulesTexts";
import { addCalendarDays } from "@/domain/dates";
import type { Device } from "@/e2e/support/Device";
import { test } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";

async function selectMenuAction(device: Device, action: string) {
  await device.openRow("Norwegian Fjords");
  await device.pressButton("Manage voyage");
  await device.pressButton(action);
}

test("new", async ({ launchDevice }) => {
  const device = await launchDevice("admin");

  await device.pressButton("Create a voyage");

  await expect(device.getField("Name")).toBeFocused();
  await saveScreenshotsInAllSizes(device, "voyage-form/new");
});

test("invalid", async ({ launchDevice }) => {
  const device = await launchDevice("admin");
  await device.pressButton("New voyage");
  await device.getField("Name").fill("Baltic Capitals");
  await device.getField("Start date").fill("14 Jun 2031");
  await device.getField("End date").fill("4 Jun 2031");

  await device.pressButton("Create voyage");
  await expect(device.getText("The voyage cannot end before it starts")).toBeVisible();
  await saveScreenshots(device, "voyage-form/invalid");

  await device.pressButton("Close");
  await expect(device.getText("Discard your changes?")).toBeVisible();
  await saveScreenshots(device, "voyage-form/unsaved-changes");
});

test.describe("with the seeded voyages", () => {
  test.use({ apiOptions: { seed: true } });

  test("edit", async ({ launchDevice }) => {
    test.slow();
    const device = await launchDevice("admin");
    await expect(device.getButton(/^Norwegian Fjords.*Ready offline/)).toBeVisible();
    await saveScreenshotsInAllSizes(device, "voyages/list-admin");

    await device.openRow("Norwegian Fjords");
    await expect(device.getButton("Scan")).toBeVisible();
    await saveScreenshotsInAllSizes(device, "voyage-form/menu-button");

    await device.pressButton("Manage voyage");
    await expect(device.getText(/^Cannot be deleted/)).toBeVisible();
    await saveScreenshotsInAllSizes(device, "voyage-form/deletion-blocked");

    await device.pressButton("Edit voyage");
    await expect(device.getField("Boarding rules")).toHaveValue(CURRENT_RULES_TEXT);
    await saveScreenshotsInAllSizes(device, "voyage-form/edit");

    await device.getField("Boarding rules").fill(PREVIOUS_RULES_TEXT);
    await device.pressButton("Save");
    await expect(device.getText(/signatures will no longer count/)).toBeVisible();
    await saveScreenshots(device, "voyage-form/rules-change-warning");
  });
});

test("not downloaded", async ({ api, launchDevice }) => {
  await api.addVoyage({ startDate: "2099-06-03", rulesText: CURRENT_RULES_TEXT });
  const device = await launchDevice("admin");
  await device.setSimulation({ isAirplaneMode: true });

  await selectMenuAction(device, "Edit voyage");

  await expect(device.getText("Connect to change the rules.")).toBeVisible();
  await saveScreenshots(device, "voyage-form/not-downloaded");
});

test("deletion confirmation", async ({ api, launchDevice }) => {
  await api.addPassenger((await api.addVoyage()).id);
  const device = await launchDevice("admin");

  await selectMenuAction(device, "Delete voyage");

  await expect(device.getText("Delete Norwegian Fjords?")).toBeVisible();
  await saveScreenshots(device, "voyage-form/deletion-confirmation");
});

test("rejected edit", async ({ api, launchDevice }) => {
  const { id, startDate } = await api.addVoyage();
  const device = await launchDevice("admin");
  await device.setSimulation({ isAirplaneMode: true });
  await selectMenuAction(device, "Edit voyage");
  await device.getField("End date").fill(addCalendarDays(startDate, 1));
  await device.pressButton("Save");
  await api.editVoyage(id, { startDate: addCalendarDays(startDate, 2) });
  await device.setSimulation({ isAirplaneMode: false });

  await device.pressButton("Sync details: 1 refused");

  await expect(device.getButton("Fix")).toBeVisible();
  await saveScreenshots(device, "voyage-form/rejected-edit");
});
