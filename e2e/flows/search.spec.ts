import { expect } from "@playwright/test";
import { addCalendarDays, toIsoDate } from "@/domain/dates";
import { test } from "@/e2e/support/fixtures";
import { searchAllVoyages } from "@/e2e/support/searchAllVoyages";
import type { TestApi } from "@/test/support/api/startTestApi";

const RESULT_NAME = /^Almeida, Rui/;

/** The voyage starts too late for an automatic download. */
async function addPassengerOfLaterVoyage(api: TestApi): Promise<void> {
  const voyage = await api.addVoyage({ startDate: addCalendarDays(toIsoDate(new Date()), 30) });
  await api.addPassenger(voyage.id, { givenNames: "Rui", surname: "Almeida", placeOfBirth: "Porto" });
}

test("a result from a voyage that is not downloaded opens", async ({ api, launchDevice }) => {
  await addPassengerOfLaterVoyage(api);
  const device = await launchDevice("agent");
  await searchAllVoyages(device, "almeida");

  await device.pressButton(RESULT_NAME);
  await expect(device.getText("Porto")).toBeVisible();

  await device.pressButton("Back");
  await expect(device.getButton(RESULT_NAME)).toBeVisible();
});

test("a result from a voyage that was created after the last sync opens", async ({ api, launchDevice }) => {
  const device = await launchDevice("agent");
  await addPassengerOfLaterVoyage(api);
  await searchAllVoyages(device, "almeida");

  await device.pressButton(RESULT_NAME);

  await expect(device.getText("Porto")).toBeVisible();
});

test("a result that is pressed offline opens after the reconnection", async ({ api, launchDevice }) => {
  await addPassengerOfLaterVoyage(api);
  const device = await launchDevice("agent");
  await searchAllVoyages(device, "almeida");
  await expect(device.getButton(RESULT_NAME)).toBeVisible();

  await device.setSimulation({ isAirplaneMode: true });
  await device.pressButton(RESULT_NAME);
  await expect(device.getText("Not downloaded yet")).toBeVisible();

  await device.setSimulation({ isAirplaneMode: false });
  await expect(device.getText("Porto")).toBeVisible();
});
