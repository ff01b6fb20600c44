import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { deletePassenger } from "@/commands/passengerCommands";
import { deleteVoyage } from "@/commands/voyageCommands";
import { searchPassengers } from "@/database/queries/search";
import { saveServerVoyage } from "@/database/savePulledRecords";
import { saveServerRecords } from "@/database/writeRecords";
import { buildPassenger, buildVoyage } from "@/test/support/builders";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { addDownloadedVoyage } from "@/test/support/device/localRecords";

const VOYAGE = buildVoyage({ startDate: "2027-06-03" });
const PASSENGER = buildPassenger({ surname: "Åkesson", cabin: "8042", version: 2 });

let device: TestDevice;

function savePassengers(passengers) {
  const records = { passengers, documentChecks: [], signatures: [], auditEntries: [] };
  return device.services.database.write((connection) => saveServerRecords(connection, records));
}

function runSearch(query, serverResults = []) {
  return device.services.database.read((connection) =>
    searchPassengers(connection, { query, today: "2027-06-01", serverResults })
  );
}

function buildServerResult(passengerOverrides = {}, voyage = VOYAGE) {
  return { passenger: { ...PASSENGER, voyageId: voyage.id, ...passengerOverrides }, voyage };
}

function buildResultOfOtherVoyage(startDate, endDate) {
  return buildServerResult({ id: randomUUID() }, buildVoyage({ id: randomUUID(), startDate, endDate }));
}

beforeEach(async () => {
  device = await createOfflineDevice("admin");
  await addDownloadedVoyage(device.services, VOYAGE);
  await savePassengers([PASSENGER]);
});
afterEach(() => device.close());

describe("searchPassengers", () => {
  it.each([
    ["aakesson maja", 1],
    ["14.03.1988", 1],
    ["8042", 0],
    ["%", 0],
  ])("returns for %j %i results of the device", async (query, expectedCount) => {
    expect((await runSearch(query)).results).toHaveLength(expectedCount);
  });

  it("sorts the server's results among the device's", async () => {
    const past = buildResultOfOtherVoyage("2027-05-30", "2027-05-31");
    const current = buildResultOfOtherVoyage("2027-06-01", "2027-06-08");

    const { results } = await runSearch("Åkesson", [current, past]);

    expect(results.map(({ voyage }) => voyage.startDate)).toEqual(["2027-06-01", "2027-06-03", "2027-05-30"]);
  });

  it("keeps an upcoming voyage's passenger when a past voyage exceeds the limit", async () => {
    const pastVoyage = { id: randomUUID(), startDate: "2027-05-01", endDate: "2027-05-08" };
    await addDownloadedVoyage(device.services, pastVoyage);
    await savePassengers(
      range(60).map(() => buildPassenger({ id: randomUUID(), voyageId: pastVoyage.id, surname: "Abara" }))
    );

    const { results, hasMore } = await runSearch("Maja");

    expect([results[0].passenger.id, results.length, hasMore]).toEqual([PASSENGER.id, 50, true]);
  });

  it.each([
    [1, "8042"],
    [3, "9001"],
  ])("shows the higher of version 2 on the device, %i on the server", async (version, expectedCabin) => {
    const { results } = await runSearch("Åkesson", [buildServerResult({ version, cabin: "9001" })]);

    expect(results.map(({ passenger }) => passenger.cabin)).toEqual([expectedCabin]);
  });

  it("prefers an unsynced edit to a higher server version", async () => {
    await device.editPassenger(PASSENGER.id, { cabin: "1001" });

    const { results } = await runSearch("Åkesson", [buildServerResult({ version: 9 })]);

    expect(results.map(({ passenger }) => passenger.cabin)).toEqual(["1001"]);
  });

  it.each([
    ["edit that no longer matches", () => device.editPassenger(PASSENGER.id, { surname: "Berg" })],
    [
      "passenger deletion",
      async () => deletePassenger(device.services, await device.getDetails(PASSENGER.id)),
    ],
    ["voyage deletion", async () => deleteVoyage(device.services, await device.findVoyageDetails(VOYAGE.id))],
  ])("omits a server result after an unsynced %s", async (_, makeChange) => {
    await makeChange();

    expect((await runSearch("Åkesson", [buildServerResult({ version: 9 })])).results).toEqual([]);
  });

  it("omits a server result that matches only an earlier query", async () => {
    const earlierResult = buildServerResult({ id: randomUUID(), surname: "Bergman" });

    expect((await runSearch("Bergs", [earlierResult])).results).toEqual([]);
  });

  it("counts only the downloaded voyages", async () => {
    const listedVoyage = buildVoyage({ id: randomUUID() });
    await device.services.database.write((connection) => saveServerVoyage(connection, listedVoyage));

    expect((await runSearch("")).downloadedVoyageCount).toBe(1);
  });
});
