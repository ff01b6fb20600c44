import { comparePassport } from "@/domain/documents/comparePassport";
import {
  buildDocumentCheckChange,
  buildEditChange,
  buildSignatureChange,
} from "@/test/domain/changeBuilders";
import { FakeRecordStore } from "@/test/domain/FakeRecordStore";
import { buildDocumentCheck, buildPassenger, buildSignature } from "@/test/support/builders";

describe("a matching document check", () => {
  it("fills only the blank fields from the passport", async () => {
    const store = new FakeRecordStore({
      passengers: [buildPassenger({ surname: "Åkesson", docNumber: null })],
    });
    const passportFields = { surname: "AAKESSON", docNumber: "AA3018275" };

    const { record } = await store.commitChange(buildDocumentCheckChange({ passportFields }));

    expect(record).toMatchObject({ surname: "Åkesson", docNumber: "AA3018275" });
  });

  it("counts for the values that it filled", async () => {
    const passenger = buildPassenger({ docNumber: null });
    const store = new FakeRecordStore({ passengers: [passenger], signatures: [buildSignature()] });
    const comparison = comparePassport(passenger, { docNumber: "BB7654321", birthDate: passenger.birthDate });

    const { record } = await store.commitChange(buildDocumentCheckChange(comparison));

    expect(record.status).toBe("green");
  });

  it("exposes an expired passport by replacing docExpiry", async () => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ docExpiry: "2036-02-09" })] });

    const { record } = await store.commitChange(
      buildDocumentCheckChange({ passportFields: { docExpiry: "2026-02-09" } })
    );

    expect(record).toMatchObject({ docExpiry: "2026-02-09", status: "red" });
  });

  it("lists the replaced docExpiry in the auditEntry", async () => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ docExpiry: "2036-02-09" })] });

    const { writes } = await store.commitChange(
      buildDocumentCheckChange({ passportFields: { docExpiry: "2026-02-09" } })
    );

    expect(writes.auditEntries[0].changedValues).toEqual([
      { field: "docExpiry", previousValue: "2036-02-09", value: "2026-02-09" },
    ]);
  });

  it("keeps the passport's docExpiry against a concurrent edit", async () => {
    const store = new FakeRecordStore();
    await store.commitChange(buildDocumentCheckChange({ passportFields: { docExpiry: "2026-02-09" } }));

    const { record } = await store.commitChange(buildEditChange({ docExpiry: "2040-01-01" }), {
      deviceId: "b",
      baseVersion: 1,
    });

    expect(record.docExpiry).toBe("2026-02-09");
  });

  it("copies nothing after another device changed docNumber", async () => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ sex: null })] });
    await store.commitChange(buildEditChange({ docNumber: "BB7654321" }), { deviceId: "b" });

    const { record } = await store.commitChange(buildDocumentCheckChange({ passportFields: { sex: "F" } }));

    expect(record.sex).toBeNull();
  });
});

describe("a mismatching document check", () => {
  it("changes no field", async () => {
    const store = new FakeRecordStore({
      passengers: [buildPassenger({ sex: null, docExpiry: "2036-02-09" })],
    });
    const passportFields = { sex: "M", docExpiry: "2030-01-01" };

    const { record } = await store.commitChange(
      buildDocumentCheckChange({ result: "mismatch", passportFields })
    );

    expect(record).toMatchObject({ sex: null, docExpiry: "2036-02-09" });
  });

  it.each([
    ["red", "another device that had not seen it", { deviceId: "b", baseVersion: 1 }],
    ["green", "another device that had seen it", { deviceId: "b", baseVersion: 2 }],
    ["green", "the same device", { deviceId: "a", baseVersion: 1 }],
  ])("results in %s after a match from %s", async (expected, _, header) => {
    const store = new FakeRecordStore({ signatures: [buildSignature()] });
    await store.commitChange(buildDocumentCheckChange({ result: "mismatch" }), { deviceId: "a" });

    const { record } = await store.commitChange(buildDocumentCheckChange({ result: "match" }), header);

    expect(record.status).toBe(expected);
  });

  it("stays red from a chip when an MRZ match then fills the blank docNumber", async () => {
    const passenger = buildPassenger({ docNumber: null });
    const store = new FakeRecordStore({ passengers: [passenger] });
    const comparison = comparePassport(passenger, { docNumber: "BB7654321", birthDate: passenger.birthDate });
    await store.commitChange(
      buildDocumentCheckChange({
        ...comparison,
        method: "nfc",
        result: "mismatch",
        mismatchFields: ["chipSignature"],
      })
    );

    const { record } = await store.commitChange(buildDocumentCheckChange({ ...comparison, method: "mrz" }));

    expect(record.status).toBe("red");
  });
});

describe("a signature", () => {
  it("turns a passenger green whose only reason was the missing signature", async () => {
    const store = new FakeRecordStore({ documentChecks: [buildDocumentCheck()] });

    const { record } = await store.commitChange(buildSignatureChange());

    expect(record.status).toBe("green");
  });

  it.each([
    ["Eva Berg", "2015-07-04"],
    [null, "1988-03-14"],
  ])("has the signerName %s for an accompanied passenger born on %s", async (signerName, birthDate) => {
    const store = new FakeRecordStore({
      passengers: [buildPassenger({ birthDate, notes: "Accompanied by Eva Berg" })],
    });

    const { writes } = await store.commitChange(buildSignatureChange());

    expect(writes.signatures).toMatchObject([{ signerName }]);
  });
});

describe("a reused entityId", () => {
  it.each([
    ["document check", buildDocumentCheckChange],
    ["signature", buildSignatureChange],
  ])("is rejected for a %s", async (_, buildChange) => {
    const store = new FakeRecordStore();
    const firstChange = buildChange();
    await store.commitChange(firstChange);

    const result = store.commitChange(buildChange(), { entityId: firstChange.entityId });

    await expect(result).rejects.toMatchObject({ code: "alreadyExists" });
  });
});
