import { QueueNotEmptyError, signOut } from "@/commands/sessionCommands";
import { setUpPendingCheckIn } from "@/test/resilience/setUpPendingCheckIn";
import { FEED_ROUTE, PUSH_ROUTE, stallRequest, VOYAGE_LIST_ROUTE } from "@/test/support/device/interceptors";

const fixture = setUpPendingCheckIn();

function synchronizeUntilRequest(route) {
  const request = fixture.device.transport.interceptNextRequest(route, stallRequest);
  fixture.device.synchronize();
  return request;
}

it("keeps the check-in by rejecting a sign-out during its push", async () => {
  await synchronizeUntilRequest(PUSH_ROUTE);

  await expect(signOut(fixture.device.services)).rejects.toThrow(QueueNotEmptyError);

  await fixture.device.synchronize();
  expect((await fixture.getServerPassenger()).checkedIn).toBe(true);
});

describe.each([
  ["the voyage list", VOYAGE_LIST_ROUTE],
  ["the user", "GET /auth/user"],
  ["the feed", FEED_ROUTE],
])("a sign-out during the pull of %s", (_description, route) => {
  beforeEach(async () => {
    await synchronizeUntilRequest(route);
    const waitingSync = fixture.device.synchronize();
    await signOut(fixture.device.services);
    await waitingSync;
  });

  it("leaves nothing on the device", () => {
    const { databaseFile, secureStore } = fixture.device.adapters;
    expect(databaseFile.exists()).toBe(false);
    expect(secureStore.items.size).toBe(0);
  });

  it("leaves the check-in on the server", async () => {
    expect((await fixture.getServerPassenger()).checkedIn).toBe(true);
  });
});
