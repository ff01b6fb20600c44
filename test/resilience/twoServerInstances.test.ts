import { chunk } from "es-toolkit";
import { setOpenVoyage } from "@/commands/syncCommands";
import { setUpServerFixture } from "@/test/resilience/setUpServerFixture";

const PASSENGER_COUNT = 60;

const fixture = setUpServerFixture(PASSENGER_COUNT);

async function checkInOneByOne(device, passengers) {
  setOpenVoyage(device.services, fixture.voyageId);
  for (const { id } of passengers) {
    await device.checkInPassenger(id);
    await device.synchronize("openVoyage");
  }
}

async function pullCheckInCount(device) {
  await device.synchronize();
  return (await device.findVoyageDetails(fixture.voyageId)).manifestCounts.checkedIn;
}

it("skips no check-in while four devices sync concurrently through two instances", async () => {
  const servers = await Promise.all([fixture.startServer(), fixture.startServer()]);
  const devices = await Promise.all([...servers, ...servers].map(fixture.addSyncedDevice));
  const passengerGroups = chunk(fixture.passengers, PASSENGER_COUNT / devices.length);

  await Promise.all(devices.map((device, index) => checkInOneByOne(device, passengerGroups[index])));

  expect(await Promise.all(devices.map(pullCheckInCount))).toEqual([60, 60, 60, 60]);
  expect(await fixture.database.runQuery("select summary from voyage_summaries")).toMatchObject([
    { summary: { counts: { checkedIn: 60 } } },
  ]);
});
