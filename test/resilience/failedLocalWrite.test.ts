import { sql } from "@/database/kysely";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let device: TestDevice;

beforeEach(async () => {
  device = await fixture.addSyncedDevice();
});

describe.each([
  ["the passenger update", /into "passengers"/],
  ["the queue insert", /into "queuedChanges"/],
  ["the commit", /^COMMIT/],
  ["the rollback after the commit", /^(COMMIT|ROLLBACK)/],
])("a check-in with a failure of %s", (_description, failingSqlPattern) => {
  let result: PromiseSettledResult<string>;

  beforeEach(async () => {
    device.adapters.databaseFile.failingSqlPattern = failingSqlPattern;
    [result] = await Promise.allSettled([device.checkInPassenger(fixture.passengerId)]);
    device.adapters.databaseFile.failingSqlPattern = null;
  });

  it("throws the storage error", () => {
    expect(result.reason.message).toContain("disk is full");
  });

  it("is not shown as a check-in", async () => {
    expect((await device.getPassenger(fixture.passengerId)).checkedIn).toBe(false);
    expect((await device.findVoyageDetails(fixture.voyageId)).counts.checkedIn).toBe(0);
  });

  it("reaches the server when the agent repeats it", async () => {
    await device.checkInPassenger(fixture.passengerId);

    await device.synchronize();

    expect((await fixture.api.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
  });
});

it("throws the storage error when SQLite has already rolled the transaction back", async () => {
  await device.services.database.write((connection) =>
    sql`CREATE TRIGGER failInsert BEFORE INSERT ON queuedChanges
      BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`.execute(connection)
  );

  await expect(device.checkInPassenger(fixture.passengerId)).rejects.toThrow("disk is full");
});
