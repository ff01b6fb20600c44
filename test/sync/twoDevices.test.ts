import { range } from "es-toolkit";
import { deletePassenger, editPassenger, undoCheckIn } from "@/commands/passengerCommands";
import { setOpenVoyage } from "@/commands/syncCommands";
import { createVoyage, deleteVoyage } from "@/commands/voyageCommands";
import { buildVoyageFields } from "@/test/support/builders";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { addLocalPassenger } from "@/test/support/device/localRecords";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let deviceA: TestDevice;
let deviceB: TestDevice;

beforeEach(async () => {
  deviceA = await fixture.addSyncedDevice("agent");
  deviceB = await fixture.addSyncedDevice("admin");
});

async function synchronizeInOrder(...devices) {
  for (const device of devices) {
    await device.synchronize();
  }
}

it("delivers three offline check-ins after a restart", async () => {
  const passengers = await Promise.all(range(3).map(() => fixture.addGreenPassenger()));
  await deviceA.synchronize();
  deviceA.transport.isOffline = true;
  for (const { id } of passengers) {
    await deviceA.checkInPassenger(id);
    await deviceA.synchronize();
  }
  await deviceA.restartApp();
  expect((await deviceA.getQueueCounts()).pendingCount).toBe(3);

  deviceA.transport.isOffline = false;
  await synchronizeInOrder(deviceA, deviceB);

  expect((await deviceA.getQueueCounts()).pendingCount).toBe(0);
  expect((await deviceB.findVoyageDetails(fixture.voyageId)).counts.checkedIn).toBe(3);
});

it("merges a check-in with a concurrent cabin edit", async () => {
  await deviceA.editPassenger(fixture.passengerId, { cabin: "9001" });
  await deviceB.checkInPassenger(fixture.passengerId);

  await synchronizeInOrder(deviceA, deviceB, deviceA);

  const serverPassenger = await fixture.api.getPassenger(fixture.passengerId);
  expect(serverPassenger).toMatchObject({ cabin: "9001", checkedIn: true });
  expect(await deviceA.getPassenger(fixture.passengerId)).toEqual(serverPassenger);
  expect(await deviceB.getPassenger(fixture.passengerId)).toEqual(serverPassenger);
});

it("records the kept value of a conflicting edit in a merged audit entry", async () => {
  await deviceA.editPassenger(fixture.passengerId, { cabin: "9001" });
  await deviceB.editPassenger(fixture.passengerId, { cabin: "9002" });

  await synchronizeInOrder(deviceA, deviceB);

  const { auditEntries } = await deviceB.getDetails(fixture.passengerId);
  expect(auditEntries.at(-1)).toMatchObject({
    merged: true,
    keptValues: [{ field: "cabin", value: "9001", requestedValue: "9002" }],
  });
});

it("keeps a value that was pulled after the edit form opened", async () => {
  const formDetails = await deviceA.getDetails(fixture.passengerId);
  await deviceB.editPassenger(fixture.passengerId, { cabin: "9002" });
  await synchronizeInOrder(deviceB, deviceA);

  await editPassenger(deviceA.services, formDetails, { cabin: "9001" });
  await deviceA.synchronize();

  expect((await fixture.api.getPassenger(fixture.passengerId)).cabin).toBe("9002");
});

it("keeps a check-in that the author of an undo had not seen", async () => {
  await deviceA.checkInPassenger(fixture.passengerId);
  await undoCheckIn(deviceA.services, await deviceA.getDetails(fixture.passengerId), "Wrong passenger");
  await deviceB.checkInPassenger(fixture.passengerId);

  await synchronizeInOrder(deviceB, deviceA);

  expect((await deviceA.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
});

describe.each([
  ["passenger", async () => deletePassenger(deviceB.services, await deviceB.getDetails(fixture.passengerId))],
  ["voyage", async () => deleteVoyage(deviceB.services, await deviceB.findVoyageDetails(fixture.voyageId))],
])("a check-in concurrent with the deletion of its %s", (_entity, deleteRecord) => {
  it.each([
    ["first", () => [deviceA, deviceB, deviceA]],
    ["second", () => [deviceB, deviceA, deviceB]],
  ])("is visible on both devices when it arrives %s", async (_order, listDevices) => {
    await deviceA.checkInPassenger(fixture.passengerId);
    await deleteRecord();

    await synchronizeInOrder(...listDevices());

    expect(await deviceA.findVoyageDetails(fixture.voyageId)).toMatchObject({ counts: { checkedIn: 1 } });
    expect(await deviceB.findVoyageDetails(fixture.voyageId)).toMatchObject({ counts: { checkedIn: 1 } });
  });
});

it("delivers a check-in of a voyage that was created offline", async () => {
  const voyageId = await createVoyage(deviceB.services, buildVoyageFields());
  const { passenger } = await addLocalPassenger(deviceB.services, voyageId, {}, { checkedIn: true });
  setOpenVoyage(deviceA.services, voyageId);

  await synchronizeInOrder(deviceB, deviceA);

  expect(await deviceA.getPassenger(passenger.id)).toMatchObject({ checkedIn: true, status: "green" });
  expect(await deviceB.listQueuedChanges()).toEqual([]);
});
