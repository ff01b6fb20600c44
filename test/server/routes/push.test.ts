import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { draftDocumentCheck, draftSignature, draftVoyageUpsert } from "@/dev/seed/changeDrafts";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Voyage } from "@/domain/schemas/voyage";
import { STORAGE_KINDS } from "@/test/support/api/openTestStorage";
import {
  buildCheckInChange,
  buildCreateChange,
  buildEditChange,
  completeChange,
} from "@/test/support/api/pendingChanges";
import { type SignedInClient, signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";
import { buildDocumentCheck, buildSignature, buildVoyageFields } from "@/test/support/builders";

/** Returns the rejection code of each rejected result, and the outcome of each other one. */
function listOutcomes(results) {
  return results.map(({ outcome, reason }) => reason?.code ?? outcome);
}

describe.each(STORAGE_KINDS)("POST /sync/push on %s", (storage) => {
  let api: TestApi;
  let client: SignedInClient;
  let voyage: Voyage;
  let passenger: Passenger;

  beforeAll(async () => {
    api = await startTestApi({ storage });
    client = await signIn(api.url, "admin");
  });
  afterAll(() => api.close());
  beforeEach(async () => {
    voyage = await api.addVoyage({ startDate: "2027-06-03" });
    passenger = await api.addPassenger(voyage.id, { bookingCode: "NF-1", cabin: "8042" });
  });

  function buildVoyageChange(record, fields) {
    return completeChange(draftVoyageUpsert(record, fields), { authorId: api.users.admin.id });
  }

  describe("batches", () => {
    it("applies each change to the result of the previous one", async () => {
      const reference = { id: randomUUID(), voyageId: randomUUID(), version: 0 };
      const { id: passengerId, voyageId } = reference;

      await client.pushChanges([
        buildVoyageChange({ id: voyageId, version: 0 }, buildVoyageFields()),
        buildCreateChange(voyageId, {}, passengerId),
        completeChange(draftDocumentCheck(reference, randomUUID(), buildDocumentCheck({ passengerId }))),
        completeChange(draftSignature(reference, randomUUID(), buildSignature({ passengerId }))),
        buildCheckInChange(reference),
      ]);

      expect(await api.getPassenger(passengerId)).toMatchObject({
        version: 4,
        status: "green",
        checkedIn: true,
      });
    });

    it("applies the changes around a rejected one", async () => {
      const results = await client.pushChanges([
        buildEditChange(passenger, { cabin: "9001" }),
        buildEditChange(passenger, { cabin: "9002", givenNames: null, surname: null }),
        buildCheckInChange(passenger),
      ]);

      expect(listOutcomes(results)).toEqual(["applied", "invalidChange", "applied"]);
      expect(await api.getPassenger(passenger.id)).toMatchObject({ cabin: "9001", checkedIn: true });
    });

    it("rejects each malformed change at its own index", async () => {
      const checkIn = buildCheckInChange(passenger);

      const results = await client.pushChanges([null, checkIn, { id: "abc" }]);

      expect(results).toMatchObject([
        { id: null, reason: { code: "invalidChange" } },
        { id: checkIn.id, outcome: "applied" },
        { id: "abc", reason: { code: "invalidChange", message: expect.stringMatching(/^entity: /) } },
      ]);
    });

    it("keeps the order of changes to alternating voyages", async () => {
      const results = await client.pushChanges([
        buildCreateChange(voyage.id, { bookingCode: "NF-2" }),
        buildCreateChange(randomUUID()),
        buildCreateChange(voyage.id, { bookingCode: "NF-2" }),
      ]);

      expect(listOutcomes(results)).toEqual(["applied", "voyageNotFound", "bookingCodeTaken"]);
    });

    it("recalculates a passenger that the same batch edited before a voyage change", async () => {
      await client.pushChanges([
        buildEditChange(passenger, { docExpiry: "2027-06-15" }),
        buildVoyageChange(voyage, { endDate: "2027-06-20" }),
      ]);

      expect(await api.getPassenger(passenger.id)).toMatchObject({ docExpiry: "2027-06-15", status: "red" });
    });

    it("applies nothing from a batch of 201 changes", async () => {
      const changes = range(201).map(() => buildCheckInChange(passenger));

      const { body } = await client.http.post("/sync/push").send(changes).expect(400);

      expect(body.error).toEqual({ code: "invalidRequest", message: "Expected at most 200 changes" });
      expect(await api.getPassenger(passenger.id)).toEqual(passenger);
    });
  });

  describe("replays", () => {
    it("returns the first outcome with the current record", async () => {
      await api.editPassenger(passenger.id, { cabin: "9001" });
      const checkIn = buildCheckInChange(passenger);
      await client.pushChanges([checkIn]);
      const currentRecord = await api.editPassenger(passenger.id, { cabin: "9002" });

      const results = await client.pushChanges([checkIn]);

      expect(results).toEqual([{ id: checkIn.id, outcome: "merged", record: currentRecord }]);
    });

    it("returns the current voyage for a voyage change", async () => {
      const change = buildVoyageChange(voyage, { name: "First name" });
      await client.pushChanges([change]);
      const currentRecord = await api.editVoyage(voyage.id, { name: "Second name" });

      expect(await client.pushChanges([change])).toEqual([
        { id: change.id, outcome: "applied", record: currentRecord },
      ]);
    });

    it("applies a change once when a batch contains it twice", async () => {
      const checkIn = buildCheckInChange(passenger);

      const results = await client.pushChanges([checkIn, checkIn]);

      expect(results.map(({ record }) => record.version)).toEqual([2, 2]);
    });

    it("applies a change once when concurrent requests contain it", async () => {
      const checkIn = buildCheckInChange(passenger);

      const responses = await Promise.all(range(4).map(() => client.pushChanges([checkIn])));

      expect(responses.map(([{ record }]) => record.version)).toEqual([2, 2, 2, 2]);
    });

    it("applies a rejected change when it is retried after its cause is removed", async () => {
      const creation = buildCreateChange(voyage.id, { bookingCode: "NF-1" });
      const firstResults = await client.pushChanges([creation]);
      await api.deletePassenger(passenger.id);

      const secondResults = await client.pushChanges([creation]);

      expect(listOutcomes([...firstResults, ...secondResults])).toEqual(["bookingCodeTaken", "applied"]);
    });
  });

  describe("uniqueness", () => {
    it("applies only one of two concurrent creations with the same booking code", async () => {
      const changes = ["nf-2", "NF-2"].map((bookingCode) => buildCreateChange(voyage.id, { bookingCode }));

      const responses = await Promise.all(changes.map((change) => client.pushChanges([change])));

      expect(listOutcomes(responses.flat()).sort()).toEqual(["applied", "bookingCodeTaken"]);
    });

    it.each(["id", "entityId"])(
      "applies only one of two concurrent creations with the same %s in different voyages",
      async (key) => {
        const sharedId = randomUUID();
        const voyages = [voyage, await api.addVoyage()];
        const changes = voyages.map(({ id }) => ({ ...buildCreateChange(id), [key]: sharedId }));

        const responses = await Promise.all(changes.map((change) => client.pushChanges([change])));

        expect(listOutcomes(responses.flat()).sort()).toEqual(["alreadyExists", "applied"]);
      }
    );

    it("lets one batch exchange two booking codes", async () => {
      const otherPassenger = await api.addPassenger(voyage.id, { bookingCode: "NF-2" });

      const results = await client.pushChanges([
        buildEditChange(passenger, { bookingCode: "TEMPORARY" }),
        buildEditChange(otherPassenger, { bookingCode: "NF-1" }),
        buildEditChange(passenger, { bookingCode: "NF-2" }),
      ]);

      expect(listOutcomes(results)).toEqual(["applied", "applied", "applied"]);
    });
  });

  describe("merges", () => {
    it("keeps a field that another device changed after baseVersion", async () => {
      await api.editPassenger(passenger.id, { cabin: "9001" });

      const [result] = await client.pushChanges([
        buildEditChange(passenger, { cabin: "9002", notes: "Nut allergy" }),
      ]);

      expect(result).toMatchObject({ outcome: "merged", record: { cabin: "9001", notes: "Nut allergy" } });
    });

    it("restores a deleted passenger for a check-in under the first free booking code", async () => {
      await api.deletePassenger(passenger.id);
      await api.addPassenger(voyage.id, { bookingCode: "NF-1" });

      await client.pushChanges([
        buildCreateChange(voyage.id, { bookingCode: "NF-1-1" }),
        buildCheckInChange(passenger),
      ]);

      expect(await api.getPassenger(passenger.id)).toMatchObject({
        deleted: false,
        checkedIn: true,
        bookingCode: "NF-1-2",
      });
    });

    it("restores a deleted voyage for a check-in", async () => {
      await api.deleteVoyage(voyage.id);

      await client.pushChanges([buildCheckInChange(passenger)]);

      expect((await client.listVoyages()).map(({ id }) => id)).toContain(voyage.id);
    });
  });
});
