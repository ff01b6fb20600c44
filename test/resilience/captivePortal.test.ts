import { setUpPendingCheckIn } from "@/test/resilience/setUpPendingCheckIn";
import { ANY_ROUTE, REFRESH_ROUTE, respondWithCaptivePortal } from "@/test/support/device/interceptors";

const fixture = setUpPendingCheckIn();

describe.each([200, 401, 403])("a captive portal that answers with HTML of status %i", (status) => {
  let removePortal: () => void;

  beforeEach(async () => {
    removePortal = fixture.device.transport.interceptRequests(ANY_ROUTE, respondWithCaptivePortal(status));
    await fixture.device.synchronize();
  });

  it("makes the device offline", () => {
    expect(fixture.device.services.syncStore.getState().lastResult).toBe("offline");
  });

  it("causes no token refresh", () => {
    expect(fixture.device.transport.listRequests(REFRESH_ROUTE)).toEqual([]);
  });

  it("leaves the check-in pending", async () => {
    expect(await fixture.device.listQueuedChanges()).toMatchObject([
      { state: "pending", attempts: 1, lastError: null },
    ]);
  });

  it("delays the check-in only until the portal is gone", async () => {
    removePortal();

    await fixture.device.synchronize();

    expect((await fixture.getServerPassenger()).checkedIn).toBe(true);
  });
});
