import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { seedGeneratedVoyage } from "@/dev/seed/seedGeneratedVoyage";
import type { Voyage } from "@/domain/schemas/voyage";
import { STORAGE_KINDS } from "@/test/support/api/openTestStorage";
import { buildCheckInChange, buildCreateChange } from "@/test/support/api/pendingChanges";
import { type SignedInClient, signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";

describe.each(STORAGE_KINDS)("on %s", (storage) => {
  let api: TestApi;
  let client: SignedInClient;
  let voyage: Voyage;

  beforeAll(async () => {
    api = await startTestApi({ storage });
    client = await signIn(api.url, "agent");
  });
  afterAll(() => api.close());
  beforeEach(async () => {
    voyage = await api.addVoyage({ startDate: "2027-06-03", endDate: "2027-06-10" });
  });

  async function findListedVoyage() {
    return (await client.listVoyages()).find(({ id }) => id === voyage.id);
  }

  describe("GET /voyages", () => {
    it("counts passengers by status", async () => {
      await api.addPassenger(voyage.id, {}, { checkedIn: true });
      await api.addPassenger(voyage.id, {}, { checked: true, signed: true });
      await api.addPassenger(voyage.id);
      await api.addPassenger(voyage.id, { docExpiry: "2027-06-01" });

      expect((await findListedVoyage()).counts).toEqual({
        total: 4,
        checkedIn: 1,
        green: 2,
        amber: 1,
        red: 1,
      });
    });

    it("does not count a deleted passenger", async () => {
      await api.deletePassenger((await api.addPassenger(voyage.id)).id);

      expect((await findListedVoyage()).counts).toMatchObject({ total: 0, amber: 0 });
    });

    it("counts the statuses that a rules change recalculated", async () => {
      await api.addPassenger(voyage.id, {}, { checked: true, signed: true });

      await api.editVoyage(voyage.id, { rulesText: "No drones." });

      expect((await findListedVoyage()).counts).toMatchObject({ green: 0, amber: 1 });
    });

    it("omits a deleted voyage", async () => {
      await api.deleteVoyage(voyage.id);

      expect(await findListedVoyage()).toBeUndefined();
    });

    it("lists the earliest voyage first", async () => {
      const earliestVoyage = await api.addVoyage({ startDate: "1990-01-01" });

      expect((await client.listVoyages())[0].id).toBe(earliestVoyage.id);
    });
  });

  describe("GET /voyages/:id/passengers", () => {
    it("returns only the passengers changed after since", async () => {
      const { id } = await api.addPassenger(voyage.id);
      await api.addPassenger(voyage.id);
      const { nextCursor } = await client.getPage(voyage.id);

      const editedPassenger = await api.editPassenger(id, { cabin: "9001" });

      expect((await client.getPage(voyage.id, nextCursor)).passengers).toEqual([editedPassenger]);
    });

    it("returns all child records of a changed passenger in the order of application", async () => {
      const passenger = await api.addPassenger(voyage.id, {}, { checked: true, signed: true });
      await client.pushChanges([buildCheckInChange(passenger, { createdAt: "2001-01-01T00:00:00Z" })]);

      const page = await client.getPage(voyage.id, passenger.updatedAt);

      expect(page.documentChecks).toHaveLength(1);
      expect(page.signatures).toHaveLength(1);
      expect(page.auditEntries.map(({ action }) => action)).toEqual([
        "create",
        "documentCheck",
        "signature",
        "checkIn",
      ]);
    });

    it("includes a deleted passenger", async () => {
      const deletedPassenger = await api.deletePassenger((await api.addPassenger(voyage.id)).id);

      expect((await client.getPage(voyage.id)).passengers).toEqual([deletedPassenger]);
    });

    it("splits 1,500 passengers into two pages", async () => {
      const { voyageId, passengers } = await seedGeneratedVoyage(api.storage, { passengerCount: 1500 });

      const firstPage = await client.getPage(voyageId);
      const secondPage = await client.getPage(voyageId, firstPage.nextCursor);

      expect(firstPage).toMatchObject({ passengers: passengers.slice(0, 750), hasMore: true });
      expect(secondPage).toMatchObject({ passengers: passengers.slice(750), hasMore: false });
    });

    it("returns a usable cursor for an empty voyage", async () => {
      const { nextCursor } = await client.getPage(voyage.id);

      const passenger = await api.addPassenger(voyage.id);

      expect((await client.getPage(voyage.id, nextCursor)).passengers).toEqual([passenger]);
    });

    it("repeats since as the cursor of an empty page", async () => {
      const { updatedAt } = await api.addPassenger(voyage.id);

      expect(await client.getPage(voyage.id, updatedAt)).toMatchObject({
        passengers: [],
        nextCursor: updatedAt,
      });
    });

    it("treats an empty since as the start of the feed", async () => {
      const passenger = await api.addPassenger(voyage.id);

      expect((await client.getPage(voyage.id, "")).passengers).toEqual([passenger]);
    });

    it("misses no passenger while pushes run concurrently with polls", async () => {
      const changes = range(60).map((index) => buildCreateChange(voyage.id, { bookingCode: `NF-${index}` }));
      const pushes = changes.map((change) => client.pushChanges([change]));
      const pulledIds = new Set();
      let cursor: string | undefined;

      for (const push of pushes) {
        await push;
        const page = await client.getPage(voyage.id, cursor);
        cursor = page.nextCursor;
        for (const { id } of page.passengers) {
          pulledIds.add(id);
        }
      }

      expect(pulledIds).toEqual(new Set(changes.map(({ entityId }) => entityId)));
    });

    it("returns a deleted voyage", async () => {
      const deletedVoyage = await api.deleteVoyage(voyage.id);

      expect((await client.getPage(voyage.id)).voyage).toEqual(deletedVoyage);
    });

    it.each([
      ["an unknown", randomUUID()],
      ["a malformed", "abc"],
    ])("returns voyageNotFound for %s id", async (_title, voyageId) => {
      const response = await client.http.get(`/voyages/${voyageId}/passengers`);

      expect(response).toMatchObject({ status: 404, body: { error: { code: "voyageNotFound" } } });
    });

    it.each(["0000-01-01T00:00:00.000Z", "9999-12-31T23:59:59.999Z"])("accepts since=%s", async (since) => {
      expect((await client.getPage(voyage.id, since)).nextCursor).toBe(since);
    });

    it.each(["yesterday", "2027-02-30T00:00:00Z"])("rejects since=%s", async (since) => {
      const { body } = await client.http.get(`/voyages/${voyage.id}/passengers`).query({ since }).expect(400);

      expect(body.error).toEqual({ code: "invalidRequest", message: expect.stringMatching(/^since: /) });
    });
  });
});
