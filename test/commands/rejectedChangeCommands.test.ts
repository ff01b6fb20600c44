import { createPassenger } from "@/commands/passengerCommands";
import { discardChange, retryChange } from "@/commands/rejectedChangeCommands";
import { createVoyage } from "@/commands/voyageCommands";
import { listRejectedChanges } from "@/database/queries/rejectedChanges";
import type { Passenger } from "@/domain/schemas/passenger";
import { buildVoyageFields } from "@/test/support/builders";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { PUSH_ROUTE } from "@/test/support/device/interceptors";
import { addLocalPassenger } from "@/test/support/device/localRecords";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let device: TestDevice;

beforeEach(async () => {
  device = await fixture.addSyncedDevice("agent");
});

function readRejectedChanges() {
  return device.services.database.read(listRejectedChanges);
}

describe("a rejected edit", () => {
  let changeId: string;

  beforeEach(async () => {
    await fixture.addGreenPassenger({ bookingCode: "NF-1" });
    await device.editPassenger(fixture.passengerId, { bookingCode: "NF-1", cabin: "9001" });
    await device.synchronize();
    changeId = (await readRejectedChanges())[0].change.id;
  });

  it("stays listed with its code after a restart", async () => {
    await device.restartApp();

    expect(await readRejectedChanges()).toMatchObject([
      { lastError: "bookingCodeTaken", passenger: { cabin: "9001" }, includesCheckIn: false },
    ]);
  });

  it("is not pushed again automatically", async () => {
    await device.synchronize();

    expect(device.transport.listRequests(PUSH_ROUTE)).toHaveLength(1);
  });

  it("does not block a check-in of the same passenger", async () => {
    await device.checkInPassenger(fixture.passengerId);

    await device.synchronize();

    expect((await fixture.api.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
  });

  it("is resubmitted with its other fields by editPassenger", async () => {
    await device.editPassenger(fixture.passengerId, { bookingCode: "NF-2" });

    await device.synchronize();

    expect(await fixture.api.getPassenger(fixture.passengerId)).toMatchObject({
      bookingCode: "NF-2",
      cabin: "9001",
    });
    expect(await device.listQueuedChanges()).toEqual([]);
  });

  it("is replaced by the server's copy when discarded", async () => {
    await discardChange(device.services, changeId);

    expect(await device.getPassenger(fixture.passengerId)).toEqual(
      await fixture.api.getPassenger(fixture.passengerId)
    );
  });

  it("is discarded without the pending check-in behind it", async () => {
    await device.checkInPassenger(fixture.passengerId);

    await discardChange(device.services, changeId);

    expect(await device.getPassenger(fixture.passengerId)).toMatchObject({ cabin: "8042", checkedIn: true });
  });
});

describe("a rejected check-in", () => {
  let changeId: string;

  beforeEach(async () => {
    await device.checkInPassenger(fixture.passengerId);
    changeId = await fixture.rejectQueuedChanges(device);
  });

  it("reaches the server after retryChange", async () => {
    await retryChange(device.services, changeId);

    await device.synchronize();

    expect((await fixture.api.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
  });

  it("cannot be discarded by an agent", async () => {
    await expect(discardChange(device.services, changeId)).rejects.toMatchObject({ code: "forbidden" });

    expect((await device.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
  });

  it.each(["supervisor", "admin"])("can be discarded by role %s", async (role) => {
    await device.signIn(role);

    await discardChange(device.services, changeId);

    const { passenger, auditEntries } = await device.getDetails(fixture.passengerId);
    expect(passenger.checkedIn).toBe(false);
    expect(auditEntries.map(({ id }) => id)).not.toContain(changeId);
  });

  it("is not discarded once it is pending again", async () => {
    await device.signIn("supervisor");
    await retryChange(device.services, changeId);

    await discardChange(device.services, changeId);

    expect(await device.getQueueCounts()).toEqual({ pendingCount: 1, rejectedCount: 0 });
  });
});

it("retries a rejected create with the values of the edit that it blocks", async () => {
  await fixture.addGreenPassenger({ bookingCode: "NF-1" });
  const passengerId = await createPassenger(device.services, fixture.voyageId, {
    bookingCode: "NF-1",
    surname: "Sari",
  });
  const correctedFields = { bookingCode: "NF-2", surname: null, givenNames: "Sari" };
  await device.editPassenger(passengerId, correctedFields);
  await device.synchronize();

  await retryChange(device.services, (await readRejectedChanges())[0].change.id);
  await device.synchronize();

  expect(await fixture.api.getPassenger(passengerId)).toMatchObject(correctedFields);
});

describe("a voyage create that an agent pushed", () => {
  let voyageId: string;
  let passenger: Passenger;
  let changeId: string;

  beforeEach(async () => {
    await device.signIn("admin");
    voyageId = await createVoyage(device.services, buildVoyageFields());
    await device.signIn("agent");
    ({ passenger } = await addLocalPassenger(device.services, voyageId, {}, { checkedIn: true }));
    await device.synchronize();
    changeId = (await readRejectedChanges())[0].change.id;
  });

  it("blocks the changes of its passengers", async () => {
    expect(await readRejectedChanges()).toMatchObject([{ lastError: "forbidden", includesCheckIn: true }]);
  });

  it("delivers them after an administrator's retry", async () => {
    await device.signIn("admin");

    await retryChange(device.services, changeId);
    await device.synchronize();

    expect((await fixture.api.getPassenger(passenger.id)).checkedIn).toBe(true);
  });

  it("removes the voyage when discarded", async () => {
    await device.signIn("admin");

    await discardChange(device.services, changeId);

    expect(await device.findVoyageDetails(voyageId)).toBeNull();
  });
});
