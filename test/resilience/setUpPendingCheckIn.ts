import type { Passenger } from "@/domain/schemas/passenger";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { type SyncFixture, setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

interface PendingCheckInFixture extends SyncFixture {
  /** An agent's device that has checked in `passengerId` and has not pushed it. */
  device: TestDevice;
  getServerPassenger(): Promise<Passenger>;
}

export function setUpPendingCheckIn(): PendingCheckInFixture {
  const fixture = setUpSyncFixture() as PendingCheckInFixture;
  fixture.getServerPassenger = () => fixture.api.getPassenger(fixture.passengerId);

  beforeEach(async () => {
    fixture.device = await fixture.addSyncedDevice("agent");
    await fixture.device.checkInPassenger(fixture.passengerId);
  });
  return fixture;
}
