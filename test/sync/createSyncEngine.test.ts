import { setOpenVoyage } from "@/commands/syncCommands";
import { createVoyage } from "@/commands/voyageCommands";
import { buildVoyageFields } from "@/test/support/builders";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import {
  ANY_ROUTE,
  dropRequest,
  FEED_ROUTE,
  getFeedRoute,
  PUSH_ROUTE,
  respondWithApiError,
  respondWithCaptivePortal,
  VOYAGE_LIST_ROUTE,
} from "@/test/support/device/interceptors";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let device: TestDevice;

beforeEach(async () => {
  device = await fixture.addSyncedDevice("admin");
});

describe("the sync result", () => {
  it.each([
    ["a network error", "offline", dropRequest],
    ["HTML with status 502", "offline", respondWithCaptivePortal(502)],
    ["another service's JSON", "offline", () => ({ status: 200, data: { captive: true } })],
    ["the API's status 500", "failed", respondWithApiError(500)],
  ])("after %s is %s", async (_description, expectedResult, interceptor) => {
    device.transport.interceptRequests(ANY_ROUTE, interceptor);

    await device.synchronize();

    expect(device.services.syncStore.getState().lastResult).toBe(expectedResult);
  });

  it("is failed when only the push gets no response", async () => {
    await device.checkInPassenger(fixture.passengerId);
    device.transport.interceptRequests(PUSH_ROUTE, dropRequest);

    expect(await device.synchronize()).toBe("failed");
  });

  it("stays offline after a poll that sent no request", async () => {
    setOpenVoyage(device.services, await createVoyage(device.services, buildVoyageFields()));
    await fixture.rejectQueuedChanges(device);
    device.transport.isOffline = true;
    await device.synchronize();

    await device.synchronize("openVoyage");

    expect(device.services.syncStore.getState().lastResult).toBe("offline");
  });

  it("keeps the time of the last successful sync across a restart", async () => {
    const { lastSyncAt } = device.services.syncStore.getState();
    device.transport.isOffline = true;
    await device.synchronize();

    await device.restartApp();

    expect(lastSyncAt).not.toBeNull();
    expect(device.services.syncStore.getState().lastSyncAt).toBe(lastSyncAt);
  });
});

describe("crash reports", () => {
  it("include a server failure", async () => {
    device.transport.interceptRequests(ANY_ROUTE, respondWithApiError(500));

    await device.synchronize();

    expect(device.adapters.crashReporter.reports).toMatchObject([{ source: "sync" }]);
  });

  it("exclude a network error", async () => {
    await device.checkInPassenger(fixture.passengerId);
    device.transport.isOffline = true;

    await device.synchronize();

    expect(device.adapters.crashReporter.reports).toEqual([]);
  });
});

describe("a pull", () => {
  it.each([
    ["a network error", dropRequest],
    ["status 500", respondWithApiError(500)],
  ])("follows a push that failed with %s", async (_description, interceptor) => {
    await device.checkInPassenger(fixture.passengerId);
    await fixture.api.editPassenger(fixture.passengerId, { cabin: "9001" });
    device.transport.interceptRequests(PUSH_ROUTE, interceptor);

    await device.synchronize();

    expect((await device.getPassenger(fixture.passengerId)).cabin).toBe("9001");
  });

  it("continues with the other voyages after one feed failed", async () => {
    await fixture.api.addVoyage();
    device.transport.interceptNextRequest(FEED_ROUTE, respondWithApiError(500));

    await device.synchronize();

    expect(new Set(device.transport.listRequests(FEED_ROUTE).map(({ route }) => route)).size).toBe(2);
  });

  it("starts with the open voyage", async () => {
    const openVoyage = await fixture.api.addVoyage();
    setOpenVoyage(device.services, openVoyage.id);

    await device.synchronize();

    expect(device.transport.listRequests(FEED_ROUTE)[0].route).toBe(getFeedRoute(openVoyage.id));
  });

  it("succeeds when the server no longer has a voyage", async () => {
    device.transport.interceptRequests(FEED_ROUTE, respondWithApiError(404, "voyageNotFound"));

    expect(await device.synchronize()).toBe("succeeded");
  });
});

it("runs one sync at a time", async () => {
  await Promise.all([device.synchronize(), device.synchronize()]);

  const routesOfOneSync = [VOYAGE_LIST_ROUTE, "GET /auth/user", getFeedRoute(fixture.voyageId)];
  expect(device.transport.requests.map(({ route }) => route)).toEqual([
    ...routesOfOneSync,
    ...routesOfOneSync,
  ]);
});

it("applies a role change at the next full sync", async () => {
  await fixture.api.storage.updateUser({ ...fixture.api.users.admin, role: "agent" });

  await device.synchronize();

  expect(device.services.sessionManager.getSession().user.role).toBe("agent");
});
