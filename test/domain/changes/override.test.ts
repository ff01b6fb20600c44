import {
  buildDocumentCheckChange,
  buildEditChange,
  buildOverrideChange,
  buildVoyageChange,
} from "@/test/domain/changeBuilders";
import { FakeRecordStore } from "@/test/domain/FakeRecordStore";
import { buildDocumentCheck, buildPassenger, buildSignature } from "@/test/support/builders";

describe("an override", () => {
  it("turns a chip mismatch green while its reason stays listed", async () => {
    const store = new FakeRecordStore({
      documentChecks: [buildDocumentCheck({ method: "nfc", result: "mismatch" })],
      signatures: [buildSignature()],
    });

    const { record } = await store.commitChange(buildOverrideChange("green", ["documentMismatch"]));

    expect(record).toMatchObject({ status: "green", statusReasons: ["documentMismatch"] });
  });

  it("turns a green passenger red", async () => {
    const store = new FakeRecordStore({
      documentChecks: [buildDocumentCheck()],
      signatures: [buildSignature()],
    });

    const { record } = await store.commitChange(buildOverrideChange("red"));

    expect(record.status).toBe("red");
  });

  it("stores the supervisor's reason with the reason codes", async () => {
    const change = buildOverrideChange("green", ["signatureMissing"], "Signed on paper");

    const { record } = await new FakeRecordStore().commitChange(change);

    expect(record).toMatchObject({
      overrideReason: "Signed on paper",
      overriddenReasonCodes: ["signatureMissing"],
    });
  });

  it("writes its reason to the auditEntry", async () => {
    const { writes } = await new FakeRecordStore().commitChange(
      buildOverrideChange("red", [], "Held by security")
    );

    expect(writes.auditEntries).toMatchObject([{ action: "override", detail: "Held by security" }]);
  });

  it("restores the calculated status when it is removed", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildOverrideChange("green", ["signatureMissing"]));

    const { record } = await store.commitChange(buildOverrideChange("none"));

    expect(record).toMatchObject({
      status: "amber",
      override: "none",
      overrideReason: null,
      overriddenReasonCodes: [],
    });
  });

  it("does not replace another device's concurrent override", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildOverrideChange("red", [], "Held by security"), { deviceId: "a" });

    const { record } = await store.commitChange(buildOverrideChange("green"), {
      deviceId: "b",
      baseVersion: 1,
    });

    expect(record).toMatchObject({ status: "red", overrideReason: "Held by security" });
  });

  it("does not hide a concurrent mismatch that arrived first", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildDocumentCheckChange({ result: "mismatch" }), { deviceId: "b" });

    const { record } = await store.commitChange(buildOverrideChange("green", ["documentNotChecked"]));

    expect(record).toMatchObject({ status: "red", override: "none" });
  });

  it("is removed when a voyage edit adds a red reason", async () => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ docExpiry: "2027-06-15" })] });
    await store.commitChange(buildOverrideChange("green", ["signatureMissing"]));

    const { writes } = await store.commitChange(buildVoyageChange({ endDate: "2027-06-20" }));

    expect(writes).toMatchObject({
      passengers: [{ status: "red", override: "none" }],
      auditEntries: [{ action: "overrideRemoved" }],
    });
  });
});

describe("a green override of an expired document", () => {
  let store: FakeRecordStore;

  beforeEach(async () => {
    store = new FakeRecordStore({ passengers: [buildPassenger({ docExpiry: "2020-01-01" })] });
    await store.commitChange(buildOverrideChange("green", ["documentExpiresBeforeVoyageEnd"]));
  });

  it("is removed by another red reason", async () => {
    const { record } = await store.commitChange(buildDocumentCheckChange({ result: "mismatch" }));

    expect(record).toMatchObject({ status: "red", override: "none" });
  });

  it("gets an auditEntry for its removal", async () => {
    const { writes } = await store.commitChange(buildDocumentCheckChange({ result: "mismatch" }));

    expect(writes.auditEntries).toMatchObject([{ action: "documentCheck" }, { action: "overrideRemoved" }]);
  });

  it("stays removed after the other red reason is resolved", async () => {
    await store.commitChange(buildDocumentCheckChange({ result: "mismatch" }));

    const { record } = await store.commitChange(buildDocumentCheckChange({ result: "match" }));

    expect(record.status).toBe("red");
  });

  it("is not removed by a new amber reason", async () => {
    const { record } = await store.commitChange(buildEditChange({ placeOfBirth: null }));

    expect(record.status).toBe("green");
  });
});
