import { randomUUID } from "node:crypto";
import { buildCreateChange, buildEditChange } from "@/test/domain/changeBuilders";
import { FakeRecordStore } from "@/test/domain/FakeRecordStore";
import { buildPassenger } from "@/test/support/builders";

describe("creating a passenger", () => {
  it.each([{ surname: "Berg" }, { givenNames: "Eva" }])(
    "saves an amber record with only %j",
    async (name) => {
      const change = buildCreateChange({ bookingCode: "NF-1", ...name });

      const { record } = await new FakeRecordStore().commitChange(change, { baseVersion: 0 });

      expect(record).toMatchObject({
        ...name,
        id: change.entityId,
        version: 1,
        status: "amber",
        checkedIn: false,
      });
    }
  );

  it("stores an undefined field as null", async () => {
    const change = buildCreateChange({ bookingCode: "NF-1", surname: "Berg", birthDate: undefined });

    const { record } = await new FakeRecordStore().commitChange(change);

    expect(record.birthDate).toBeNull();
  });

  it("is rejected without a name", async () => {
    const change = buildCreateChange({ bookingCode: "NF-1", surname: " " });

    await expect(new FakeRecordStore().commitChange(change)).rejects.toMatchObject({ code: "invalidChange" });
  });

  it("is rejected when birthDate is in the future", async () => {
    const change = buildCreateChange({ bookingCode: "NF-1", surname: "Berg", birthDate: "2027-06-04" });

    const result = new FakeRecordStore().commitChange(change, { today: "2027-06-03" });

    await expect(result).rejects.toMatchObject({ code: "invalidChange" });
  });

  it("accepts a birthDate of today", async () => {
    const change = buildCreateChange({ bookingCode: "NF-1", surname: "Berg", birthDate: "2027-06-03" });

    const { outcome } = await new FakeRecordStore().commitChange(change, { today: "2027-06-03" });

    expect(outcome).toBe("applied");
  });

  it.each(["NF-1", "nf-1"])("is rejected when the bookingCode %s is taken", async (bookingCode) => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ bookingCode: "NF-1" })] });

    const result = store.commitChange(buildCreateChange({ bookingCode, surname: "Berg" }));

    await expect(result).rejects.toMatchObject({ code: "bookingCodeTaken" });
  });

  it("accepts a bookingCode that only another voyage uses", async () => {
    const store = new FakeRecordStore({
      passengers: [buildPassenger({ bookingCode: "NF-1", voyageId: randomUUID() })],
    });

    const { outcome } = await store.commitChange(buildCreateChange({ bookingCode: "NF-1", surname: "Berg" }));

    expect(outcome).toBe("applied");
  });

  it("is rejected when the id exists", async () => {
    const change = buildCreateChange({ bookingCode: "NF-1", surname: "Berg" });

    const result = new FakeRecordStore().commitChange(change, { entityId: buildPassenger().id });

    await expect(result).rejects.toMatchObject({ code: "alreadyExists" });
  });
});

describe("editing a passenger", () => {
  it("lists the changed values in the auditEntry", async () => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ cabin: "8042" })] });

    const { writes } = await store.commitChange(buildEditChange({ cabin: null }));

    expect(writes.auditEntries[0].changedValues).toEqual([
      { field: "cabin", previousValue: "8042", value: null },
    ]);
  });

  it("recalculates the status", async () => {
    const { record } = await new FakeRecordStore().commitChange(buildEditChange({ docExpiry: "2020-01-01" }));

    expect(record.status).toBe("red");
  });

  it.each([{ surname: null, givenNames: null }, { birthDate: "2099-01-01" }])(
    "is rejected for %j",
    async (fields) => {
      const result = new FakeRecordStore().commitChange(buildEditChange(fields));

      await expect(result).rejects.toMatchObject({ code: "invalidChange" });
    }
  );

  it("is rejected when another passenger has the bookingCode", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildCreateChange({ bookingCode: "NF-1", surname: "Berg" }));

    const result = store.commitChange(buildEditChange({ bookingCode: "NF-1" }));

    await expect(result).rejects.toMatchObject({ code: "bookingCodeTaken" });
  });

  it("accepts the passenger's own bookingCode", async () => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ bookingCode: "NF-1" })] });

    const { outcome } = await store.commitChange(buildEditChange({ bookingCode: "NF-1" }));

    expect(outcome).toBe("applied");
  });
});
