import { addHours } from "date-fns/addHours";
import { setUpPendingCheckIn } from "@/test/resilience/setUpPendingCheckIn";
import { dropResponse, REFRESH_ROUTE } from "@/test/support/device/interceptors";

const fixture = setUpPendingCheckIn();

describe("a lost refresh response", () => {
  beforeEach(async () => {
    await fixture.api.storage.deleteExpiredTokens(addHours(Date.now(), 2));
    const restoreNetwork = fixture.device.transport.interceptRequests(REFRESH_ROUTE, dropResponse);
    await fixture.device.synchronize();
    restoreNetwork();
  });

  it("leaves the check-in pending", async () => {
    expect(await fixture.device.getQueueCounts()).toEqual({ pendingCount: 1, rejectedCount: 0 });
  });

  it("lets the next sync deliver the check-in without a sign-in", async () => {
    await fixture.device.synchronize();

    expect((await fixture.getServerPassenger()).checkedIn).toBe(true);
  });
});
