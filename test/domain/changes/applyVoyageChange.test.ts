import { buildVoyageChange } from "@/test/domain/changeBuilders";
import { FakeRecordStore } from "@/test/domain/FakeRecordStore";
import {
  buildDocumentCheck,
  buildPassenger,
  buildSignature,
  buildVoyage,
  buildVoyageFields,
} from "@/test/support/builders";

describe("creating a voyage", () => {
  it("starts at rulesVersion 1", async () => {
    const store = new FakeRecordStore({ voyages: [], passengers: [] });
    const fields = buildVoyageFields({ rulesText: "Rules" });

    const { record } = await store.commitChange(buildVoyageChange(fields), { baseVersion: 0 });

    expect(record).toMatchObject({
      ...fields,
      rulesVersion: 1,
      rulesHistory: [{ version: 1, text: "Rules" }],
    });
  });

  it("is rejected when a field is missing", async () => {
    const store = new FakeRecordStore({ voyages: [], passengers: [] });

    const result = store.commitChange(buildVoyageChange({ name: "Baltic" }), { baseVersion: 0 });

    await expect(result).rejects.toMatchObject({ code: "invalidChange" });
  });
});

describe("editing a voyage", () => {
  it("is rejected when endDate is before startDate", async () => {
    const change = buildVoyageChange({ startDate: "2027-06-03", endDate: "2027-06-02" });

    await expect(new FakeRecordStore().commitChange(change)).rejects.toMatchObject({
      code: "invalidDateRange",
    });
  });

  it.each([
    [2, { rulesText: "New rules" }],
    [1, { rulesText: "Old rules\r\n" }],
    [1, { name: "Baltic" }],
  ])("results in rulesVersion %i for %j", async (expected, fields) => {
    const store = new FakeRecordStore({
      voyages: [buildVoyage({ rulesVersion: 1, rulesText: "Old rules" })],
    });

    const { record } = await store.commitChange(buildVoyageChange(fields));

    expect(record.rulesVersion).toBe(expected);
  });

  it("keeps every text in rulesHistory", async () => {
    const store = new FakeRecordStore({ voyages: [buildVoyage({ rulesText: "Old rules" })] });

    const { record } = await store.commitChange(buildVoyageChange({ rulesText: "New rules" }));

    expect(record.rulesHistory).toMatchObject([
      { version: 1, text: "Old rules" },
      { version: 2, text: "New rules" },
    ]);
  });

  it("keeps a field that another device changed after baseVersion", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildVoyageChange({ rulesText: "Rules A" }), { deviceId: "a", baseVersion: 1 });
    const change = buildVoyageChange({ rulesText: "Rules B", name: "Baltic" });

    const result = await store.commitChange(change, { deviceId: "b", baseVersion: 1 });

    expect(result).toMatchObject({
      outcome: "merged",
      record: { rulesText: "Rules A", rulesVersion: 2, name: "Baltic" },
    });
  });
});

describe("a green passenger of an edited voyage", () => {
  function createStore(fields = {}) {
    const passenger = buildPassenger({ status: "green", statusReasons: [], ...fields });
    const comparedValues = { docNumber: passenger.docNumber, birthDate: passenger.birthDate };
    return new FakeRecordStore({
      passengers: [passenger],
      documentChecks: [buildDocumentCheck({ comparedValues })],
      signatures: [buildSignature()],
    });
  }

  it("turns amber when rulesText changes", async () => {
    const { writes } = await createStore().commitChange(buildVoyageChange({ rulesText: "New rules" }));

    expect(writes.passengers).toMatchObject([{ status: "amber", statusReasons: ["signatureStale"] }]);
  });

  it("turns red when endDate moves past docExpiry", async () => {
    const store = createStore({ docExpiry: "2027-06-15" });

    const { writes } = await store.commitChange(buildVoyageChange({ endDate: "2027-06-16" }));

    expect(writes.passengers).toMatchObject([{ status: "red" }]);
  });

  it("becomes a minor when startDate moves before the 18th birthday", async () => {
    const store = createStore({ birthDate: "2009-06-03" });

    const { writes } = await store.commitChange(buildVoyageChange({ startDate: "2027-06-02" }));

    expect(writes.passengers).toMatchObject([{ statusReasons: ["unaccompaniedMinor"] }]);
  });

  it("gets a new version when the status changes", async () => {
    const { writes } = await createStore({ version: 4 }).commitChange(
      buildVoyageChange({ rulesText: "New rules" })
    );

    expect(writes.passengers).toMatchObject([{ version: 5 }]);
  });

  it("stays checked in when the status changes", async () => {
    const store = createStore({ checkedIn: true });

    const { writes } = await store.commitChange(buildVoyageChange({ rulesText: "New rules" }));

    expect(writes.passengers).toMatchObject([{ checkedIn: true, status: "amber" }]);
  });

  it("is not written when the status reasons stay the same", async () => {
    const { writes } = await createStore().commitChange(buildVoyageChange({ endDate: "2027-06-11" }));

    expect(writes.passengers).toEqual([]);
  });
});
