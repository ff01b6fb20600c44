import {
  buildCheckInChange,
  buildDocumentCheckChange,
  buildEditChange,
  buildUndoChange,
} from "@/test/domain/changeBuilders";
import { FakeRecordStore } from "@/test/domain/FakeRecordStore";
import { buildDocumentCheck, buildStaffUser } from "@/test/support/builders";

describe("a check-in", () => {
  it("records its author with the device's time", async () => {
    const author = { id: "user-1", displayName: "Eva Berg" };
    const createdAt = "2027-06-03T10:30:00.000Z";

    const { record } = await new FakeRecordStore().commitChange(buildCheckInChange(), {
      author,
      sender: buildStaffUser(),
      createdAt,
    });

    expect(record).toMatchObject({ checkedIn: true, checkedInAt: createdAt, checkedInBy: "user-1" });
  });

  it("is not rejected for a red status", async () => {
    const store = new FakeRecordStore({ documentChecks: [buildDocumentCheck({ result: "mismatch" })] });

    const { record } = await store.commitChange(buildCheckInChange());

    expect(record).toMatchObject({ checkedIn: true, status: "red" });
  });

  it("records a status other than green in the auditEntry", async () => {
    const store = new FakeRecordStore({ documentChecks: [buildDocumentCheck({ result: "mismatch" })] });

    const { writes } = await store.commitChange(buildCheckInChange());

    expect(writes.auditEntries).toMatchObject([{ action: "checkIn", status: "red" }]);
  });

  it("is preserved when the status turns red", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildCheckInChange());

    const { record } = await store.commitChange(buildDocumentCheckChange({ result: "mismatch" }));

    expect(record).toMatchObject({ checkedIn: true, status: "red" });
  });
});

describe("two check-ins of one passenger", () => {
  const firstArrival = {
    deviceId: "a",
    author: { id: "user-1", displayName: "Eva Berg" },
    createdAt: "2027-06-03T11:00:00.000Z",
  };
  const secondArrival = {
    deviceId: "b",
    author: { id: "user-2", displayName: "Omar Haddad" },
    createdAt: "2027-06-03T09:00:00.000Z",
  };

  it("keep the details of the first to arrive", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildCheckInChange(), firstArrival);

    const { record } = await store.commitChange(buildCheckInChange(), secondArrival);

    expect(record).toMatchObject({
      checkedInAt: firstArrival.createdAt,
      checkedInBy: "user-1",
      checkedInByName: "Eva Berg",
    });
  });

  it("each get an auditEntry", async () => {
    const store = new FakeRecordStore();

    await store.commitChange(buildCheckInChange(), firstArrival);
    await store.commitChange(buildCheckInChange(), secondArrival);

    expect(store.records.auditEntries).toMatchObject([
      { action: "checkIn", byUser: "user-1" },
      { action: "checkIn", byUser: "user-2" },
    ]);
  });
});

describe("an undo after device a checked the passenger in at version 2", () => {
  let store: FakeRecordStore;

  beforeEach(async () => {
    store = new FakeRecordStore();
    await store.commitChange(buildCheckInChange(), { deviceId: "a", baseVersion: 1 });
  });

  it.each([
    { deviceId: "a", baseVersion: 1 },
    { deviceId: "b", baseVersion: 2 },
  ])("applies from device $deviceId with baseVersion $baseVersion", async (header) => {
    const { record } = await store.commitChange(buildUndoChange(), header);

    expect(record).toMatchObject({ checkedIn: false, checkedInAt: null, checkedInBy: null });
  });

  it("writes its reason to the auditEntry", async () => {
    const { writes } = await store.commitChange(buildUndoChange("Left the ship"));

    expect(writes.auditEntries).toMatchObject([{ action: "undoCheckIn", detail: "Left the ship" }]);
  });

  it("does not apply from a device that had not seen the check-in", async () => {
    await store.commitChange(buildCheckInChange(), { deviceId: "b", baseVersion: 1 });

    const result = await store.commitChange(buildUndoChange(), { deviceId: "b", baseVersion: 1 });

    expect(result).toMatchObject({ outcome: "merged", record: { checkedIn: true } });
  });

  it("does not apply when another device's second check-in is newer than its baseVersion", async () => {
    await store.commitChange(buildCheckInChange(), { deviceId: "b", baseVersion: 1 });

    const { record } = await store.commitChange(buildUndoChange(), { deviceId: "a", baseVersion: 2 });

    expect(record.checkedIn).toBe(true);
  });

  it("lists the kept check-in in the auditEntry", async () => {
    const { writes } = await store.commitChange(buildUndoChange(), { deviceId: "b", baseVersion: 1 });

    expect(writes.auditEntries[0].keptValues).toEqual([
      { field: "checkedIn", value: true, requestedValue: false },
    ]);
  });

  it("applies despite another device's concurrent edit", async () => {
    await store.commitChange(buildEditChange({ cabin: "9001" }), { deviceId: "b", baseVersion: 2 });

    const { record } = await store.commitChange(buildUndoChange(), { deviceId: "a", baseVersion: 2 });

    expect(record.checkedIn).toBe(false);
  });

  it("does not suppress a concurrent check-in that arrives later", async () => {
    await store.commitChange(buildUndoChange(), { deviceId: "a", baseVersion: 2 });

    const { record } = await store.commitChange(buildCheckInChange(), { deviceId: "b", baseVersion: 1 });

    expect(record.checkedIn).toBe(true);
  });
});
