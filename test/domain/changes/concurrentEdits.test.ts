import {
  buildCheckInChange,
  buildDocumentCheckChange,
  buildEditChange,
  buildSignatureChange,
} from "@/test/domain/changeBuilders";
import { FakeRecordStore } from "@/test/domain/FakeRecordStore";

describe("a change after device a set the cabin to 9001 in version 2", () => {
  let store: FakeRecordStore;

  beforeEach(async () => {
    store = new FakeRecordStore();
    await store.commitChange(buildEditChange({ cabin: "9001" }), { deviceId: "a", baseVersion: 1 });
  });

  it("keeps the stored cabin against another device's concurrent edit", async () => {
    const result = await store.commitChange(buildEditChange({ cabin: "9002" }), {
      deviceId: "b",
      baseVersion: 1,
    });

    expect(result).toMatchObject({ outcome: "merged", record: { cabin: "9001" } });
  });

  it("keeps the stored cabin against a later device clock", async () => {
    const header = { deviceId: "b", baseVersion: 1, createdAt: "2099-01-01T00:00:00.000Z" };

    const { record } = await store.commitChange(buildEditChange({ cabin: "9002" }), header);

    expect(record.cabin).toBe("9001");
  });

  it("keeps the stored cabin against a second concurrent edit", async () => {
    const header = { deviceId: "b", baseVersion: 1 };
    await store.commitChange(buildEditChange({ cabin: "9002" }), header);

    const { record } = await store.commitChange(buildEditChange({ cabin: "9003" }), header);

    expect(record.cabin).toBe("9001");
  });

  it("applies the other fields of a conflicting edit", async () => {
    const change = buildEditChange({ cabin: "9002", notes: "Nut allergy" });

    const { record } = await store.commitChange(change, { deviceId: "b", baseVersion: 1 });

    expect(record.notes).toBe("Nut allergy");
  });

  it("lists the kept values in the auditEntry", async () => {
    const change = buildEditChange({ cabin: "9002", notes: "Nut allergy" });

    const { writes } = await store.commitChange(change, { deviceId: "b", baseVersion: 1 });

    expect(writes.auditEntries).toMatchObject([
      { merged: true, keptValues: [{ field: "cabin", value: "9001", requestedValue: "9002" }] },
    ]);
  });

  it("merges another device's concurrent check-in", async () => {
    const result = await store.commitChange(buildCheckInChange(), { deviceId: "b", baseVersion: 1 });

    expect(result).toMatchObject({ outcome: "merged", record: { cabin: "9001", checkedIn: true } });
  });

  it("applies the edit of another device that had version 2", async () => {
    const result = await store.commitChange(buildEditChange({ cabin: "9002" }), {
      deviceId: "b",
      baseVersion: 2,
    });

    expect(result).toMatchObject({ outcome: "applied", record: { cabin: "9002" } });
  });

  it("never conflicts with the same device's earlier change", async () => {
    const result = await store.commitChange(buildEditChange({ cabin: "9002" }), {
      deviceId: "a",
      baseVersion: 1,
    });

    expect(result).toMatchObject({ outcome: "applied", record: { cabin: "9002" } });
  });
});

describe("the status after concurrent changes", () => {
  it("is recalculated from the changes of both devices", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildDocumentCheckChange(), { deviceId: "a", baseVersion: 1 });

    const { record } = await store.commitChange(buildSignatureChange(), { deviceId: "b", baseVersion: 1 });

    expect(record.status).toBe("green");
  });
});
