import { overrideStatus } from "@/commands/passengerCommands";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let device: TestDevice;

beforeEach(async () => {
  await fixture.api.editPassenger(fixture.passengerId, { docExpiry: "2001-01-01" });
  device = await fixture.addSyncedDevice("supervisor");
  const details = await device.getDetails(fixture.passengerId);
  await overrideStatus(device.services, details, "green", "Approved by the captain");
  await device.checkInPassenger(fixture.passengerId);
});

async function synchronizeAfterUserUpdate(update) {
  await fixture.api.storage.updateUser({ ...fixture.api.users.supervisor, ...update });
  await device.synchronize();
}

describe("a supervisor who becomes an agent with changes pending", () => {
  beforeEach(() => synchronizeAfterUserUpdate({ role: "agent" }));

  it("gets the override rejected", async () => {
    expect(await device.listQueuedChanges()).toMatchObject([
      { change: { payload: { action: "override" } }, lastError: "forbidden" },
    ]);
  });

  it("delivers the check-in for review", async () => {
    expect(await fixture.api.getPassenger(fixture.passengerId)).toMatchObject({
      checkedIn: true,
      status: "red",
    });
  });
});

describe("a supervisor who is deactivated with changes pending", () => {
  beforeEach(() => synchronizeAfterUserUpdate({ active: false }));

  it("leaves the changes pending", async () => {
    expect(await device.getQueueCounts()).toEqual({ pendingCount: 2, rejectedCount: 0 });
  });

  it("stays the author of the check-in that the next user pushes", async () => {
    await device.signIn("agent");

    await device.synchronize();

    const { checkedInBy } = await fixture.api.getPassenger(fixture.passengerId);
    expect(checkedInBy).toBe(fixture.api.users.supervisor.id);
  });
});
