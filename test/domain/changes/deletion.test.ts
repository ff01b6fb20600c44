import {
  buildCheckInChange,
  buildCreateChange,
  buildDeleteChange,
  buildDocumentCheckChange,
  buildEditChange,
  buildOverrideChange,
  buildSignatureChange,
  buildVoyageDeleteChange,
} from "@/test/domain/changeBuilders";
import { FakeRecordStore } from "@/test/domain/FakeRecordStore";
import { buildPassenger } from "@/test/support/builders";

const CONCURRENT_DEVICE = { deviceId: "b", baseVersion: 1 };

describe("deleting a passenger", () => {
  it("marks the record as deleted", async () => {
    const { record } = await new FakeRecordStore().commitChange(buildDeleteChange());

    expect(record.deleted).toBe(true);
  });

  it("is rejected after a concurrent check-in", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildCheckInChange(), CONCURRENT_DEVICE);

    await expect(store.commitChange(buildDeleteChange())).rejects.toMatchObject({
      code: "passengerCheckedIn",
    });
  });

  it("is reverted by a concurrent check-in that arrives later", async () => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ bookingCode: "NF-7" })] });
    await store.commitChange(buildDeleteChange());

    const result = await store.commitChange(buildCheckInChange(), CONCURRENT_DEVICE);

    expect(result).toMatchObject({
      outcome: "merged",
      record: { deleted: false, checkedIn: true, bookingCode: "NF-7" },
    });
  });

  it("is reverted with the first free suffix when the bookingCode is now taken", async () => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ bookingCode: "NF-7" })] });
    await store.commitChange(buildDeleteChange());
    await store.commitChange(buildCreateChange({ bookingCode: "NF-7", surname: "Berg" }));
    await store.commitChange(buildCreateChange({ bookingCode: "NF-7-1", surname: "Lind" }));

    const { record } = await store.commitChange(buildCheckInChange(), CONCURRENT_DEVICE);

    expect(record.bookingCode).toBe("NF-7-2");
  });

  it.each([
    ["an edit", buildEditChange({ cabin: "9001" }), { cabin: "9001" }],
    ["an override", buildOverrideChange("red"), { override: "red" }],
    ["a document check", buildDocumentCheckChange(), { statusReasons: ["signatureMissing"] }],
    ["a signature", buildSignatureChange(), { statusReasons: ["documentNotChecked"] }],
  ])("lets %s apply without restoring the record", async (_, change, expected) => {
    const store = new FakeRecordStore();
    await store.commitChange(buildDeleteChange());

    const { record } = await store.commitChange(change, CONCURRENT_DEVICE);

    expect(record).toMatchObject({ ...expected, deleted: true });
  });
});

describe("deleting a voyage", () => {
  it("marks the record as deleted when no passenger is checked in", async () => {
    const { record } = await new FakeRecordStore().commitChange(buildVoyageDeleteChange());

    expect(record.deleted).toBe(true);
  });

  it("is rejected after a concurrent check-in", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildCheckInChange(), CONCURRENT_DEVICE);

    await expect(store.commitChange(buildVoyageDeleteChange())).rejects.toMatchObject({
      code: "voyageHasCheckIns",
    });
  });

  it("is reverted by a concurrent check-in that arrives later", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildVoyageDeleteChange());

    const result = await store.commitChange(buildCheckInChange(), CONCURRENT_DEVICE);

    expect(result).toMatchObject({
      outcome: "merged",
      writes: { voyages: [{ deleted: false, version: 3 }] },
    });
  });

  it("is not reverted by a concurrent passenger edit", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildVoyageDeleteChange());

    await store.commitChange(buildEditChange({ cabin: "9001" }), CONCURRENT_DEVICE);

    expect(store.records.voyages).toMatchObject([{ deleted: true }]);
  });

  it("is rejected for an unknown voyage", async () => {
    const store = new FakeRecordStore({ voyages: [] });

    await expect(store.commitChange(buildVoyageDeleteChange())).rejects.toMatchObject({
      code: "voyageNotFound",
    });
  });
});
