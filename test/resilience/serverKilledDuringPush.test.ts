import { setUpServerFixture } from "@/test/resilience/setUpServerFixture";
import { dropRequest, PUSH_ROUTE } from "@/test/support/device/interceptors";

const fixture = setUpServerFixture();

function killBeforeCommit(device, server) {
  return fixture.interruptPush(device, () => server.stop("SIGKILL"));
}

function killAfterCommit(device, server) {
  device.transport.interceptNextRequest(PUSH_ROUTE, async (_request, forwardRequest) => {
    await forwardRequest();
    await server.stop("SIGKILL");
    return dropRequest();
  });
  return device.synchronize();
}

it.each([
  ["before", killBeforeCommit],
  ["after", killAfterCommit],
])("stores a check-in once when the server is killed %s its commit", async (_time, killDuringPush) => {
  const server = await fixture.startServer();
  const device = await fixture.addSyncedDevice(server);
  await device.checkInPassenger(fixture.passengers[0].id);
  await killDuringPush(device, server);
  expect((await device.getQueueCounts()).pendingCount).toBe(1);

  device.transport.baseUrl = (await fixture.startServer()).url;
  await device.synchronize();

  expect(await device.listQueuedChanges()).toEqual([]);
  expect(await fixture.countCheckInEntries()).toBe(1);
});
