import { randomUUID } from "node:crypto";
import { countBy, range } from "es-toolkit";
import fc from "fast-check";
import { draftDelete, draftPassengerUpsert, draftVoyageUpsert } from "@/dev/seed/changeDrafts";
import { TEST_USERS } from "@/dev/seed/seedTestUsers";
import type { Voyage } from "@/domain/schemas/voyage";
import type { ServerStorage } from "@/server/storage/types";
import { CommitQueue } from "@/server/sync/CommitQueue";
import { pushChanges } from "@/server/sync/pushChanges";
import { createRemoteDevice, type RemoteDevice } from "@/test/support/api/createRemoteDevice";
import { openTestStorage } from "@/test/support/api/openTestStorage";
import {
  buildCheckInChange,
  buildCreateChange,
  buildEditChange,
  completeChange,
} from "@/test/support/api/pendingChanges";

const { agent, admin } = TEST_USERS;

let storage: ServerStorage;
let device: RemoteDevice;
let voyage: Voyage;

beforeAll(async () => {
  storage = await openTestStorage("postgres");
  device = createRemoteDevice(storage);
});
afterAll(() => storage.close());
beforeEach(async () => {
  voyage = await device.addVoyage();
});
afterEach(() => jest.restoreAllMocks());

function pushToNewInstance(changes, sender) {
  return pushChanges({ storage, commitQueue: new CommitQueue(storage) }, changes, sender);
}

function setServerTime(time) {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(time));
}

it("applies a change once when several instances receive it concurrently", async () => {
  const checkIn = buildCheckInChange(await device.addPassenger(voyage.id));

  const responses = await Promise.all(range(4).map(() => pushToNewInstance([checkIn], agent)));

  expect(responses.map(([{ record }]) => record.version)).toEqual([2, 2, 2, 2]);
});

it("increases updatedAt after the server clock goes back", async () => {
  const passenger = await device.addPassenger(voyage.id);
  const edits = ["9001", "9002"].map((cabin) => buildEditChange(passenger, { cabin }));
  setServerTime("2001-01-01T00:00:00Z");

  const results = await pushToNewInstance(edits, agent);

  const incrementsMs = results.map(
    ({ record }) => Date.parse(record.updatedAt) - Date.parse(passenger.updatedAt)
  );
  expect(incrementsMs).toEqual([1, 2]);
});

it.each([
  ["rejected", "2027-06-03T09:59:59Z"],
  ["applied", "2027-06-03T10:00:00Z"],
])("returns %s for birthDate 2027-06-04 at %s", async (outcome, time) => {
  setServerTime(time);

  const results = await pushToNewInstance([buildCreateChange(voyage.id, { birthDate: "2027-06-04" })], agent);

  expect(results).toMatchObject([{ outcome }]);
});

it.each([
  { createdAt: "0000-01-01T00:00:00+23:59" },
  { baseVersion: 2_147_483_647 },
  { deviceId: "constructor" },
])("applies a check-in with %j", async (overrides) => {
  const checkIn = { ...buildCheckInChange(await device.addPassenger(voyage.id)), ...overrides };

  expect(await pushToNewInstance([checkIn], agent)).toMatchObject([{ record: { checkedIn: true } }]);
});

it("restores a passenger whose booking code is truncated at a surrogate pair", async () => {
  const bookingCode = `${"A".repeat(61)}🚢A`;
  const passenger = await device.addPassenger(voyage.id, { bookingCode });
  await device.deletePassenger(passenger.id);
  await device.addPassenger(voyage.id, { bookingCode });

  await pushToNewInstance([buildCheckInChange(passenger)], agent);

  expect(await device.getPassenger(passenger.id)).toMatchObject({ checkedIn: true, deleted: false });
});

const stepArbitrary = fc.record({
  action: fc.constantFrom("create", "edit", "checkIn", "undoCheckIn", "delete", "editVoyage"),
  passengerIndex: fc.nat(2),
  version: fc.nat(4),
  deviceId: fc.constantFrom("device-a", "device-b"),
  bookingCode: fc.constantFrom("A", "B", "A-1"),
  text: fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: "binary-ascii" })),
  endDate: fc.constantFrom("2027-06-10", "2040-01-01"),
});

function buildStepChange(step, voyageId, passengerIds) {
  const { action, passengerIndex, version, deviceId, bookingCode, text, endDate } = step;
  const passenger = { id: passengerIds[passengerIndex], voyageId, version };
  const origin = { authorId: admin.id, deviceId };
  if (action === "editVoyage") {
    return completeChange(draftVoyageUpsert({ id: voyageId, version }, { endDate, rulesText: text }), origin);
  }
  if (action === "delete") {
    return completeChange(draftDelete(passenger), origin);
  }
  const payload = { action, reason: text, fields: { bookingCode, surname: text, docExpiry: "2030-01-01" } };
  return completeChange(draftPassengerUpsert(passenger, payload), origin);
}

async function recountPassengers(voyageId) {
  const items = await storage.listChangedPassengers(voyageId, new Date(0), 100);
  const passengers = items.map(({ passenger }) => passenger).filter(({ deleted }) => !deleted);
  const { green = 0, amber = 0, red = 0 } = countBy(passengers, ({ status }) => status);
  return {
    total: passengers.length,
    checkedIn: passengers.filter(({ checkedIn }) => checkedIn).length,
    green,
    amber,
    red,
  };
}

it("keeps the stored counts equal to a recount after arbitrary batches", async () => {
  const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }), {
    minLength: 1,
    maxLength: 4,
  });

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const { id: voyageId } = await device.addVoyage({ startDate: "2027-06-03" });
      const passengerIds = range(3).map(() => randomUUID());
      for (const steps of batches) {
        await pushToNewInstance(
          steps.map((step) => buildStepChange(step, voyageId, passengerIds)),
          admin
        );
      }

      const { counts } = (await storage.listVoyages()).find(({ id }) => id === voyageId);
      expect(counts).toEqual(await recountPassengers(voyageId));
    }),
    { numRuns: 50, seed: 20_270_603 }
  );
});
