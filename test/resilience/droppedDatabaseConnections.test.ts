import { SERVER_APPLICATION_NAME, setUpServerFixture } from "@/test/resilience/setUpServerFixture";
import type { TestDevice } from "@/test/support/device/createTestDevice";

const fixture = setUpServerFixture();
let device: TestDevice;

beforeEach(async () => {
  device = await fixture.addSyncedDevice(await fixture.startServer());
  await device.checkInPassenger(fixture.passengers[0].id);
});

function dropServerConnections() {
  return fixture.database.runQuery(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = '${SERVER_APPLICATION_NAME}'
  `);
}

it("stores a check-in after the idle connections are dropped", async () => {
  expect(await dropServerConnections()).not.toEqual([]);

  // The first push can get a connection that the pool has not removed yet.
  await device.synchronize();
  await device.synchronize();

  expect(await fixture.countCheckInEntries()).toBe(1);
});

it("stores a check-in once after the connection of its transaction is dropped", async () => {
  await fixture.interruptPush(device, dropServerConnections);
  expect(await device.listQueuedChanges()).toMatchObject([{ state: "pending", attempts: 1 }]);

  await device.synchronize();

  expect(await fixture.countCheckInEntries()).toBe(1);
});
