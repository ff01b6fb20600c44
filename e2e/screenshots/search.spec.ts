import { expect } from "@playwright/test";
import { noop } from "es-toolkit";
import { seedGeneratedVoyage } from "@/dev/seed/seedGeneratedVoyage";
import { addCalendarDays } from "@/domain/dates";
import { test } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";
import { searchAllVoyages } from "@/e2e/support/searchAllVoyages";

const SEARCH_URL_PATTERN = /\/api\/search/;
const RUI_ALMEIDA = { givenNames: "Rui", surname: "Almeida", birthDate: "1971-01-05", docNumber: "CB774190" };

test("results", async ({ api, launchDevice }) => {
  const current = await api.addVoyage({ name: "Norwegian Fjords" });
  const upcoming = await api.addVoyage({
    name: "Baltic Capitals",
    startDate: addCalendarDays(current.startDate, 2),
  });
  await api.addPassenger(current.id, RUI_ALMEIDA, { checkedIn: true });
  await api.addPassenger(upcoming.id, RUI_ALMEIDA);
  const device = await launchDevice("agent");

  await searchAllVoyages(device, "Almeida");
  await expect(device.getText("2 results")).toBeVisible();
  await expect(device.getText("Looking for more…")).toBeHidden();
  await saveScreenshotsInAllSizes(device, "search/results");

  await device.setSimulation({ isAirplaneMode: true });
  await searchAllVoyages(device, "CB774190");
  await expect(device.getText(/Searching only the 2 voyages/)).toBeVisible();
  await saveScreenshots(device, "search/offline");
});

test("more results", async ({ api, launchDevice }) => {
  await seedGeneratedVoyage(api.storage, { passengerCount: 80 });
  const device = await launchDevice("agent");

  await searchAllVoyages(device, "a");

  await expect(device.getText("First 50 results")).toBeVisible();
  await saveScreenshots(device, "search/more-results");
  await device.getText(/^More passengers match/).scrollIntoViewIfNeeded();
  await saveScreenshots(device, "search/more-results-end");
});

test("prompt", async ({ launchDevice }) => {
  const device = await launchDevice("agent");

  await device.openTab("Search");

  await expect(device.getText("Find a passenger")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "search/prompt");
});

test("searching", async ({ api, launchDevice }) => {
  await api.addPassenger((await api.addVoyage()).id, { birthDate: "1988-03-14" });
  const device = await launchDevice("agent");
  await device.page.route(SEARCH_URL_PATTERN, noop);

  await searchAllVoyages(device, "Almeida");
  await expect(device.getText("Searching all voyages…")).toBeVisible();
  await saveScreenshots(device, "search/searching");

  await searchAllVoyages(device, "14 Mar 1988");
  await expect(device.getText("1 result")).toBeVisible();
  await expect(device.getText("The server is slow.")).toBeVisible();
  await saveScreenshots(device, "search/slow-server");
});

test("no results", async ({ api, launchDevice }) => {
  await api.addVoyage();
  const device = await launchDevice("agent");

  await searchAllVoyages(device, "Vogt");
  await expect(device.getText("No passengers found")).toBeVisible();
  await saveScreenshots(device, "search/none");

  const json = { error: { code: "internalError", message: "The request failed" } };
  await device.page.route(SEARCH_URL_PATTERN, (route) => route.fulfill({ status: 500, json }));
  await searchAllVoyages(device, "Lena Vogt");
  await expect(device.getText("Not found on this phone")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "search/server-error");
});

test("long names", async ({ api, launchDevice }) => {
  const voyage = await api.addVoyage({
    name: "Grand Transatlantic Crossing via Iceland and South Greenland",
  });
  const surname = "Fernández de Córdoba y Montemayor";
  await api.addPassenger(
    voyage.id,
    { surname, givenNames: "María de los Ángeles Inmaculada" },
    { checkedIn: true, signed: false }
  );
  await api.addPassenger(voyage.id, {
    surname,
    givenNames: "Tomás",
    docNumber: null,
    docExpiry: "2020-01-01",
  });
  const device = await launchDevice("agent");

  await searchAllVoyages(device, "cordoba");

  await expect(device.getText("2 results")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "search/long-names");
});
