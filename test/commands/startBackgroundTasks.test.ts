import { signOut, switchUser } from "@/commands/sessionCommands";
import { forceSync, setOpenVoyage } from "@/commands/syncCommands";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import {
  FEED_ROUTE,
  getFeedRoute,
  stallRequest,
  VOYAGE_LIST_ROUTE,
} from "@/test/support/device/interceptors";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const HOUR_MS = 3_600_000;

const fixture = setUpSyncFixture();
let device: TestDevice;

beforeEach(async () => {
  device = await fixture.addDevice();
  device.startBackgroundTasks();
  await waitUntilIdle();
  device.transport.clearRequests();
});

function waitUntilIdle() {
  return device.services.syncScheduler.waitUntilIdle();
}

async function isCheckedInOnServer() {
  return (await fixture.api.getPassenger(fixture.passengerId)).checkedIn;
}

function returnToForeground() {
  device.adapters.appState.emitEvent(false);
  device.adapters.appState.emitEvent(true);
}

it("pushes immediately after a write", async () => {
  await device.checkInPassenger(fixture.passengerId);

  await waitUntilIdle();

  expect(await isCheckedInOnServer()).toBe(true);
});

it("pulls a voyage immediately when it is opened", async () => {
  setOpenVoyage(device.services, fixture.voyageId);

  await waitUntilIdle();

  expect(device.transport.requests).toMatchObject([{ route: getFeedRoute(fixture.voyageId) }]);
});

describe.each([
  ["reconnecting", () => device.adapters.network.emitEvent()],
  ["returning to the foreground", returnToForeground],
  ["forceSync", () => forceSync(device.services)],
])("%s", (_description, triggerSync) => {
  it("pushes without waiting for the backoff delay", async () => {
    device.transport.isOffline = true;
    await device.checkInPassenger(fixture.passengerId);
    await waitUntilIdle();
    device.transport.isOffline = false;

    triggerSync();
    await waitUntilIdle();

    expect(await isCheckedInOnServer()).toBe(true);
  });

  it("cancels a stalled request", async () => {
    const feedRequest = device.transport.interceptNextRequest(FEED_ROUTE, stallRequest);
    const stalledSync = device.synchronize();
    await feedRequest;

    triggerSync();

    expect(await stalledSync).toBe("cancelled");
  });
});

it("resolves forceSync after its own sync when a poll is in progress", async () => {
  const newVoyage = await fixture.api.addVoyage();
  setOpenVoyage(device.services, fixture.voyageId);

  await forceSync(device.services);

  expect(await device.findVoyageDetails(newVoyage.id)).toMatchObject({ downloadState: "complete" });
});

it.each([
  ["in the background", () => device.adapters.appState.emitEvent(false)],
  ["without a session", () => switchUser(device.services)],
])("does not sync %s", async (_description, enterState) => {
  await enterState();

  device.adapters.network.emitEvent();
  await waitUntilIdle();

  expect(device.transport.listRequests(VOYAGE_LIST_ROUTE)).toEqual([]);
});

it("downloads again at the sign-in after a sign-out", async () => {
  await signOut(device.services);

  await device.signIn("supervisor");
  await waitUntilIdle();

  expect((await device.findVoyageDetails(fixture.voyageId)).manifestCounts.total).toBe(1);
});

it("clears the scanned passport when the session ends", async () => {
  device.services.scanStore.setState({ scannedPassport: { passengerId: fixture.passengerId } });

  await switchUser(device.services);

  expect(device.services.scanStore.getState().scannedPassport).toBeNull();
});

it("ends a session older than 72 hours on the return to the foreground", async () => {
  device.adapters.clock.offsetMs = 73 * HOUR_MS;
  const sessionState = new Promise((resolve) => device.services.sessionStore.subscribe(resolve));

  returnToForeground();

  expect((await sessionState).endReason).toBe("offlineAccessExpired");
});

it("ends a session older than 72 hours within a minute in the foreground", async () => {
  const offlineDevice = await createOfflineDevice();
  jest.useFakeTimers();
  offlineDevice.startBackgroundTasks();
  offlineDevice.adapters.clock.offsetMs = 73 * HOUR_MS;

  await jest.advanceTimersByTimeAsync(60_000);
  await offlineDevice.close();
  jest.useRealTimers();

  expect(offlineDevice.services.sessionStore.getState().endReason).toBe("offlineAccessExpired");
});
