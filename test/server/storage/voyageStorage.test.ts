import { randomUUID } from "node:crypto";
import { delay, range } from "es-toolkit";
import type { Voyage } from "@/domain/schemas/voyage";
import type { ServerStorage } from "@/server/storage/types";
import { openTestStorage, STORAGE_KINDS } from "@/test/support/api/openTestStorage";
import { buildDocumentCheck, buildPassenger, buildSignature, buildVoyage } from "@/test/support/builders";

const SUMMARY = {
  counts: { total: 6, checkedIn: 1, green: 3, amber: 2, red: 1 },
  lastUpdatedAt: "2027-06-03T10:00:00.000Z",
};
const NO_WRITES = {
  passengers: [],
  documentChecks: [],
  signatures: [],
  auditEntries: [],
  appliedChanges: [],
};

describe.each(STORAGE_KINDS)("%s storage", (kind) => {
  let storage: ServerStorage;
  let voyage: Voyage;

  beforeAll(async () => {
    storage = await openTestStorage(kind);
  });
  afterAll(() => storage.close());
  beforeEach(() => {
    voyage = buildVoyage({ id: randomUUID() });
  });

  function buildWrites(overrides = {}) {
    return { ...NO_WRITES, voyages: [voyage], summary: SUMMARY, ...overrides };
  }

  function writeRecords(overrides = {}) {
    return storage.runVoyageTransaction(voyage.id, (transaction) =>
      transaction.writeRecords(buildWrites(overrides))
    );
  }

  function findRecords(keys, voyageId = voyage.id) {
    return storage.runVoyageTransaction(voyageId, (transaction) => transaction.findRecords(keys));
  }

  function buildVoyagePassenger(overrides = {}) {
    return buildPassenger({ id: randomUUID(), voyageId: voyage.id, bookingCode: randomUUID(), ...overrides });
  }

  it("lists a voyage with its stored counts", async () => {
    await writeRecords();

    expect(await storage.listVoyages()).toContainEqual({ ...voyage, counts: SUMMARY.counts });
  });

  it("finds nothing in a voyage that does not exist", async () => {
    const result = await findRecords({
      changeIds: [randomUUID()],
      passengerIds: [randomUUID()],
      bookingCodes: ["A"],
    });

    expect(result).toEqual({
      voyage: null,
      summary: null,
      appliedChanges: [],
      aggregates: [],
      takenBookingCodes: [],
    });
  });

  it("returns a passenger's child records in the order of writing", async () => {
    const passenger = buildVoyagePassenger();
    const documentChecks = range(6).map(() => buildDocumentCheck({ passengerId: passenger.id }));
    const signatures = range(6).map(() => buildSignature({ passengerId: passenger.id }));
    await writeRecords({ passengers: [passenger], documentChecks: documentChecks.slice(0, 3), signatures });
    await writeRecords({ passengers: [passenger], documentChecks: documentChecks.slice(3) });

    const { aggregates } = await findRecords({ passengerIds: [passenger.id] });

    expect(aggregates).toEqual([{ passenger, documentChecks, signatures }]);
  });

  it("finds a passenger of another voyage", async () => {
    const passenger = buildVoyagePassenger();
    await writeRecords({ passengers: [passenger] });

    const { aggregates } = await findRecords({ passengerIds: [passenger.id] }, randomUUID());

    expect(aggregates).toMatchObject([{ passenger }]);
  });

  it("finds an applied change of another voyage", async () => {
    const appliedChange = { id: randomUUID(), recordId: voyage.id, outcome: "merged" };
    await writeRecords({ appliedChanges: [appliedChange] });

    const { appliedChanges } = await findRecords({ changeIds: [appliedChange.id] }, randomUUID());

    expect(appliedChanges).toEqual([appliedChange]);
  });

  it("does not count the booking code of a deleted passenger as taken", async () => {
    const passengers = [
      buildVoyagePassenger({ bookingCode: "A" }),
      buildVoyagePassenger({ bookingCode: "B", deleted: true }),
    ];
    await writeRecords({ passengers });

    const { takenBookingCodes } = await findRecords({ bookingCodes: ["A", "B"] });

    expect(takenBookingCodes).toEqual(["A"]);
  });

  it("does not count a booking code of another voyage as taken", async () => {
    await writeRecords({ passengers: [buildVoyagePassenger({ bookingCode: "A" })] });

    const { takenBookingCodes } = await findRecords({ bookingCodes: ["A"] }, randomUUID());

    expect(takenBookingCodes).toEqual([]);
  });

  it.each(["NULL", "O'BRIEN; --", '{"A",\\}', "\\u0000", "🚢 山田"])(
    "stores the text %s unchanged",
    async (text) => {
      const passenger = buildVoyagePassenger({ bookingCode: text, surname: text });
      await writeRecords({ passengers: [passenger] });

      const result = await findRecords({ passengerIds: [passenger.id], bookingCodes: [text] });

      expect(result).toMatchObject({ aggregates: [{ passenger }], takenBookingCodes: [text] });
    }
  );

  it("includes a deleted passenger in the aggregates of the voyage", async () => {
    const passenger = buildVoyagePassenger({ deleted: true });
    await writeRecords({ passengers: [passenger] });

    const aggregates = await storage.runVoyageTransaction(voyage.id, (transaction) =>
      transaction.listPassengerAggregates()
    );

    expect(aggregates).toEqual([{ passenger, documentChecks: [], signatures: [] }]);
  });

  it("lists the earliest passengers changed strictly after since", async () => {
    const passengers = [4, 1, 3, 2].map((ms) =>
      buildVoyagePassenger({ updatedAt: new Date(ms).toISOString() })
    );
    await writeRecords({ passengers });

    const items = await storage.listChangedPassengers(voyage.id, new Date(1), 2);

    expect(items.map(({ passenger }) => Date.parse(passenger.updatedAt))).toEqual([2, 3]);
  });

  it("stores nothing when the operation throws", async () => {
    const failedTransaction = storage.runVoyageTransaction(voyage.id, async (transaction) => {
      await transaction.writeRecords(buildWrites());
      throw new Error("Simulated failure");
    });

    await expect(failedTransaction).rejects.toThrow("Simulated failure");
    expect(await storage.findVoyage(voyage.id)).toBeNull();
  });

  it("hides writes until the transaction commits", async () => {
    const visibleVoyage = await storage.runVoyageTransaction(voyage.id, async (transaction) => {
      await transaction.writeRecords(buildWrites());
      return storage.findVoyage(voyage.id);
    });

    expect(visibleVoyage).toBeNull();
  });

  it("serializes transactions on a voyage that does not exist yet", async () => {
    async function incrementVersion(transaction) {
      const version = (await transaction.findRecords({})).voyage?.version ?? 0;
      await delay(10);
      await transaction.writeRecords(buildWrites({ voyages: [{ ...voyage, version: version + 1 }] }));
    }

    await Promise.all(range(5).map(() => storage.runVoyageTransaction(voyage.id, incrementVersion)));

    expect(await storage.findVoyage(voyage.id)).toMatchObject({ version: 5 });
  });
});
