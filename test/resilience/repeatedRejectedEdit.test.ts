import type { TestDevice } from "@/test/support/device/createTestDevice";
import { dropRequest, dropResponse, PUSH_ROUTE } from "@/test/support/device/interceptors";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();

describe("an edit to a taken booking code, with a later cabin edit behind it", () => {
  let device: TestDevice;
  let freeBookingCode: () => Promise<unknown>;

  beforeEach(async () => {
    device = await fixture.addSyncedDevice();
    const { id } = await fixture.addGreenPassenger({ bookingCode: "NF-1" });
    freeBookingCode = () => fixture.api.deletePassenger(id);
    await device.editPassenger(fixture.passengerId, { bookingCode: "NF-1", cabin: "9001" });
    await device.editPassenger(fixture.passengerId, { cabin: "9002" });
    await device.checkInPassenger(fixture.passengerId);
  });

  it("keeps the later cabin when the device repeats the push after the code is freed", async () => {
    device.transport.interceptNextRequest(PUSH_ROUTE, (request, forwardRequest) => {
      device.transport.isOffline = true;
      return dropResponse(request, forwardRequest);
    });
    await device.synchronize();
    await freeBookingCode();

    device.transport.isOffline = false;
    await device.synchronize();

    expect(await fixture.api.getPassenger(fixture.passengerId)).toMatchObject({
      bookingCode: "NF-1",
      cabin: "9002",
    });
  });

  describe("when the network delivers a delayed copy after the code is freed", () => {
    beforeEach(async () => {
      let deliverDelayedCopy: () => Promise<unknown>;
      device.transport.interceptNextRequest(PUSH_ROUTE, (_request, forwardRequest) => {
        deliverDelayedCopy = forwardRequest;
        return dropRequest();
      });
      await device.synchronize();
      await device.synchronize();
      await freeBookingCode();
      await deliverDelayedCopy();
      await device.synchronize();
    });

    it("keeps the check-in", async () => {
      expect((await device.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
    });

    it("records the overwritten cabin in an audit entry", async () => {
      const { auditEntries } = await device.getDetails(fixture.passengerId);

      expect(auditEntries.at(-1).changedValues).toContainEqual({
        field: "cabin",
        previousValue: "9002",
        value: "9001",
      });
    });
  });
});
