import { setUpPendingCheckIn } from "@/test/resilience/setUpPendingCheckIn";

const HOUR_MS = 3_600_000;

const fixture = setUpPendingCheckIn();

describe.each([
  ["while the app runs", () => fixture.device.services.sessionManager.checkOfflineAccess()],
  ["while the app is closed", () => fixture.device.restartApp()],
])("the end of the 72 hours %s", (_description, checkOfflineAccess) => {
  beforeEach(async () => {
    fixture.device.adapters.clock.offsetMs = 72 * HOUR_MS;
    await checkOfflineAccess();
  });

  it("keeps the check-in pending while nobody is signed in", async () => {
    await fixture.device.synchronize();

    expect(await fixture.device.getQueueCounts()).toEqual({ pendingCount: 1, rejectedCount: 0 });
  });

  it("lets the next sign-in deliver the check-in", async () => {
    await fixture.device.signIn("supervisor");

    await fixture.device.synchronize();

    expect((await fixture.getServerPassenger()).checkedIn).toBe(true);
  });
});
