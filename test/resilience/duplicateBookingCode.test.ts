import { discardChange, retryChange } from "@/commands/rejectedChangeCommands";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { PUSH_ROUTE } from "@/test/support/device/interceptors";
import { addLocalPassenger } from "@/test/support/device/localRecords";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();

describe("the second create of one booking code, with a check-in behind it", () => {
  let firstDevice: TestDevice;
  let device: TestDevice;
  let passengerId: string;
  let changeId: string;

  beforeEach(async () => {
    firstDevice = await fixture.addSyncedDevice("agent");
    device = await fixture.addSyncedDevice("agent");
    await addLocalPassenger(firstDevice.services, fixture.voyageId, { bookingCode: "NF-1" });
    await firstDevice.synchronize();
    const details = await addLocalPassenger(
      device.services,
      fixture.voyageId,
      { bookingCode: "NF-1" },
      { checkedIn: true }
    );
    passengerId = details.passenger.id;
    await device.synchronize();
    changeId = (await device.listQueuedChanges())[0].change.id;
  });

  it("is the only rejected change of the four that stay pending", async () => {
    expect(await device.getQueueCounts()).toEqual({ pendingCount: 4, rejectedCount: 1 });
  });

  it("keeps the check-in visible", async () => {
    expect((await device.findVoyageDetails(fixture.voyageId)).counts.checkedIn).toBe(1);
  });

  it("blocks only the changes of its passenger", async () => {
    await device.checkInPassenger(fixture.passengerId);
    device.transport.clearRequests();

    await device.synchronize();

    expect(device.transport.listRequests(PUSH_ROUTE)).toMatchObject([
      { body: [{ entityId: fixture.passengerId }] },
    ]);
  });

  it("delivers the check-in to the first device after editPassenger", async () => {
    await device.editPassenger(passengerId, { bookingCode: "NF-2" });

    await device.synchronize();
    await firstDevice.synchronize();

    expect(await firstDevice.getPassenger(passengerId)).toMatchObject({
      bookingCode: "NF-2",
      checkedIn: true,
      status: "green",
    });
    expect(await device.listQueuedChanges()).toEqual([]);
  });

  it("keeps the blocked changes when a retry is rejected", async () => {
    await retryChange(device.services, changeId);

    await device.synchronize();

    expect(await device.getQueueCounts()).toEqual({ pendingCount: 4, rejectedCount: 1 });
  });

  it("cannot be discarded by an agent", async () => {
    await expect(discardChange(device.services, changeId)).rejects.toMatchObject({ code: "forbidden" });
  });

  it("is discarded with its blocked changes by a supervisor", async () => {
    await device.signIn("supervisor");

    await discardChange(device.services, changeId);

    expect(await device.listQueuedChanges()).toEqual([]);
    expect((await device.findVoyageDetails(fixture.voyageId)).counts).toMatchObject({
      total: 2,
      checkedIn: 0,
    });
  });
});
