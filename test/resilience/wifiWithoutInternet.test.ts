import { setUpPendingCheckIn } from "@/test/resilience/setUpPendingCheckIn";
import { PUSH_ROUTE } from "@/test/support/device/interceptors";

const fixture = setUpPendingCheckIn();

describe("a Wi-Fi connection that does not reach the API", () => {
  beforeEach(async () => {
    const { device } = fixture;
    device.transport.isOffline = true;
    device.startBackgroundTasks();
    device.adapters.network.emitEvent();
    await device.services.syncScheduler.waitUntilIdle();
  });

  it("leaves the device offline", () => {
    expect(fixture.device.services.syncStore.getState().lastResult).toBe("offline");
  });

  it("delivers the check-in when the uplink returns without a network event", async () => {
    const { transport, services } = fixture.device;

    transport.isOffline = false;
    await transport.interceptNextRequest(PUSH_ROUTE, (_request, forwardRequest) => forwardRequest());
    await services.syncScheduler.waitUntilIdle();

    expect((await fixture.getServerPassenger()).checkedIn).toBe(true);
  });
});
