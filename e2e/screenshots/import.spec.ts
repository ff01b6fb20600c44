import { expect } from "@playwright/test";
import { range } from "es-toolkit";
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from "@/domain/schemas/passengerImport";
import type { Device } from "@/e2e/support/Device";
import { test as baseTest } from "@/e2e/support/fixtures";
import { chooseImportFile } from "@/e2e/support/importPassengers";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";

const FILE_NAME = "Aurora Bay passengers.csv";
const HEADER =
  "RESERVATION,LAST_NAME,FIRST_NAME,SEX,DOB,POB,CITIZENSHIP,PASSPORT_NO,PASSPORT_EXP,STATEROOM,DINING";
/** The passenger of `buildPassengerFields()`. */
const STORED_ROW = "NF-1001,Åkesson,Maja Linnea,F,14/03/1988,Malmö,SE,AA3018275,09/02/2036,8042,Late";
const NEW_ROW = "NF-1002,Bauer,Jürgen,M,02/11/1959,Köln,DE,C4TR7X21K,03/07/2035,6118,Early";
const LIST_WITH_PROBLEMS = [
  HEADER,
  STORED_ROW.replace("8042", "9110"),
  NEW_ROW,
  "NF-1003,O'Rourke,Siobhán,F,31/06/1974,Cork,IE,PX0041927,01/12/2035,0412,Late",
  "NF-1004,Thornwick,Isolde Mae,F,05/01/2001,,UK,3.82E+07,22/08/2035,,Late",
  "NF-1005,Park,Ji-woo,F,21/09/1992,Busan,Korea,M48210377,17/04/2035,7031,Early",
  "NF-1005,Featherstonehaugh-Cholmondeley,Maximilian Alexander Bartholomew,M,19/02/1990,York,GB,533810462,17/04/2035,7031,Early",
  NEW_ROW,
  "Total,7,,,,,,,,,",
].join("\n");
const RESPONSE_DELAY_MS = 5000;

const test = baseTest.extend<{ device: Device }>({
  device: async ({ api, appUrl, launchDevice }, provide) => {
    const voyage = await api.addVoyage();
    await api.addPassenger(voyage.id, { bookingCode: "NF-1001" });
    const device = await launchDevice("admin");
    await device.page.goto(`${appUrl}/voyages/${voyage.id}/import`);
    await expect(device.getButton("Choose file")).toBeVisible();
    await provide(device);
  },
});

test("choose file", async ({ device }) => {
  await expect(device.getText("Choose a passenger list")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "import/choose-file");
});

test("offline", async ({ device }) => {
  await device.setSimulation({ isAirplaneMode: true });

  await expect(device.getText("Importing needs a connection")).toBeVisible();
  await saveScreenshots(device, "import/offline");
});

const FILE_STATES = [
  { name: "date-order", contents: `${HEADER}\n${NEW_ROW}`, text: "Which date is this?" },
  { name: "preview", contents: LIST_WITH_PROBLEMS, text: "6 passengers to import" },
  { name: "up-to-date", contents: `${HEADER}\n${STORED_ROW}`, text: "The manifest is up to date" },
  { name: "rejected", contents: `${HEADER}\n"${NEW_ROW}`, text: "A quotation mark is left open" },
  { name: "too-large", contents: Buffer.alloc(MAX_IMPORT_BYTES + 1), text: "The file is too large" },
];

for (const { name, contents, text } of FILE_STATES) {
  test(name, async ({ device }) => {
    await chooseImportFile(device, FILE_NAME, contents);

    await expect(device.getText(text)).toBeVisible();
    await saveScreenshotsInAllSizes(device, `import/${name}`);
  });
}

test("largest preview", async ({ device }) => {
  const rows = range(MAX_IMPORT_ROW_COUNT).map((index) => `Bauer,Jürgen,NF-${index + 10_000}`);

  await chooseImportFile(device, FILE_NAME, ["Surname,Given names,Booking code", ...rows].join("\n"));

  await expect(device.getText("20,000 passengers to import")).toBeVisible({ timeout: 60_000 });
  await saveScreenshotsInAllSizes(device, "import/largest-preview");
});

test("updated rows", async ({ device }) => {
  await chooseImportFile(device, FILE_NAME, LIST_WITH_PROBLEMS);

  await device.getByRole("checkbox", "Updated · 1").click();

  await expect(device.getText("Cabin: 9110 (was 8042)")).toBeVisible();
  await saveScreenshots(device, "import/updated-rows");
});

test("columns", async ({ device }) => {
  await chooseImportFile(device, FILE_NAME, LIST_WITH_PROBLEMS);

  await device.pressButton(/10 columns recognised/);

  await expect(device.getText("Ignored")).toBeVisible();
  await saveScreenshots(device, "import/columns");
});

test("importing", async ({ api, device }) => {
  await chooseImportFile(device, FILE_NAME, LIST_WITH_PROBLEMS);
  await expect(device.getButton("Import 6")).toBeVisible();
  api.setFaults({ delayMs: RESPONSE_DELAY_MS });

  await device.pressButton("Import 6");

  await expect(device.getText("Importing passengers")).toBeVisible();
  await saveScreenshots(device, "import/importing");
});

test("connection lost", async ({ device }) => {
  await chooseImportFile(device, FILE_NAME, LIST_WITH_PROBLEMS);
  await expect(device.getButton("Import 6")).toBeVisible();
  await device.setSimulation({ isAirplaneMode: true });

  await device.pressButton("Import 6");

  await expect(device.getText("The import was not confirmed")).toBeVisible();
  await saveScreenshots(device, "import/connection-lost");
});

test("done", async ({ device }) => {
  await chooseImportFile(device, FILE_NAME, LIST_WITH_PROBLEMS);

  await device.pressButton("Import 6");

  await expect(device.getText("6 passengers imported")).toBeVisible();
  await saveScreenshots(device, "import/done");
});
