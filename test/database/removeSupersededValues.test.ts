import { overrideStatus, undoCheckIn } from "@/commands/passengerCommands";
import { discardChange, retryChange } from "@/commands/rejectedChangeCommands";
import { saveSignature } from "@/commands/saveSignature";
import { editVoyage } from "@/commands/voyageCommands";
import { buildStrokes } from "@/test/support/builders";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { ANY_ROUTE, dropResponse, FEED_ROUTE, PUSH_ROUTE } from "@/test/support/device/interceptors";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let device: TestDevice;

beforeEach(async () => {
  device = await fixture.addSyncedDevice("supervisor");
});

function getDetails() {
  return device.getDetails(fixture.passengerId);
}

describe("a rejected undo before an applied check-in", () => {
  let undoId: string;

  beforeEach(async () => {
    await device.checkInPassenger(fixture.passengerId);
    await device.synchronize();
    await undoCheckIn(device.services, await getDetails(), "Left the ship");
    undoId = await fixture.rejectQueuedChanges(device);
    await device.checkInPassenger(fixture.passengerId);
  });

  it.each([
    ["the push response", FEED_ROUTE],
    ["the feed", PUSH_ROUTE],
  ])("cannot revert the check-in that only %s confirmed", async (_description, failingRoute) => {
    device.transport.interceptNextRequest(failingRoute, dropResponse);
    await device.synchronize();

    await retryChange(device.services, undoId);
    await device.synchronize();

    expect((await fixture.api.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
  });

  it("cannot revert the check-in that nothing confirmed", async () => {
    const restoreNetwork = device.transport.interceptRequests(ANY_ROUTE, dropResponse);
    await device.synchronize();
    restoreNetwork();

    await retryChange(device.services, undoId);
    await device.synchronize();

    expect((await fixture.api.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
  });

  it("does not hide the check-in", async () => {
    await device.synchronize();

    expect((await getDetails()).passenger.checkedIn).toBe(true);
  });
});

it("drops a rejected green override after an applied red one", async () => {
  await overrideStatus(device.services, await getDetails(), "green", "Approved by the captain");
  await fixture.rejectQueuedChanges(device);

  await overrideStatus(device.services, await getDetails(), "red", "Held by port security");
  await device.synchronize();

  expect((await getDetails()).passenger.status).toBe("red");
});

it("keeps the fields of a rejected edit that no later edit assigns", async () => {
  await fixture.addGreenPassenger({ bookingCode: "NF-1" });
  await device.editPassenger(fixture.passengerId, { bookingCode: "NF-1", cabin: "9001" });
  await device.editPassenger(fixture.passengerId, { cabin: "9002" });

  await device.synchronize();

  const [{ change }] = await device.listQueuedChanges();
  expect(change.payload.fields).toEqual({ bookingCode: "NF-1" });
});

it("keeps a rejected check-in after an applied edit", async () => {
  await device.checkInPassenger(fixture.passengerId);
  await fixture.rejectQueuedChanges(device);

  await device.editPassenger(fixture.passengerId, { cabin: "9001" });
  await device.synchronize();

  expect(await device.listQueuedChanges()).toMatchObject([{ change: { payload: { action: "checkIn" } } }]);
});

it("keeps a rejected check-in whose undo is discarded", async () => {
  await device.checkInPassenger(fixture.passengerId);
  await fixture.rejectQueuedChanges(device);
  await undoCheckIn(device.services, await getDetails(), "Left the ship");
  await fixture.rejectQueuedChanges(device);

  await discardChange(device.services, (await device.listQueuedChanges()).at(-1).change.id);

  expect((await getDetails()).passenger.checkedIn).toBe(true);
});

it("keeps a rejected check-in after the check-in of another passenger", async () => {
  const otherPassenger = await fixture.addGreenPassenger();
  await device.checkInPassenger(fixture.passengerId);
  await fixture.rejectQueuedChanges(device);

  await device.checkInPassenger(otherPassenger.id);
  await device.synchronize();

  expect(await device.listQueuedChanges()).toMatchObject([{ passengerId: fixture.passengerId }]);
});

it("keeps a rejected signature after an applied check-in", async () => {
  await saveSignature(device.services, await getDetails(), buildStrokes());
  await fixture.rejectQueuedChanges(device);

  await device.checkInPassenger(fixture.passengerId);
  await device.synchronize();

  expect(await device.listQueuedChanges()).toMatchObject([{ change: { entity: "signature" } }]);
});

it("drops a rejected voyage edit after an applied edit of the same field", async () => {
  await device.signIn("admin");
  await editVoyage(device.services, await device.findVoyageDetails(fixture.voyageId), { name: "Baltic" });
  await fixture.rejectQueuedChanges(device);

  await editVoyage(device.services, await device.findVoyageDetails(fixture.voyageId), { name: "Adriatic" });
  await device.synchronize();

  expect((await device.findVoyageDetails(fixture.voyageId)).voyage.name).toBe("Adriatic");
});
