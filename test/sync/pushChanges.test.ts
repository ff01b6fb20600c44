import { range } from "es-toolkit";
import { undoCheckIn } from "@/commands/passengerCommands";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import {
  ANY_ROUTE,
  dropRequest,
  dropResponse,
  PUSH_ROUTE,
  respondWithApiError,
} from "@/test/support/device/interceptors";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let device: TestDevice;

beforeEach(async () => {
  device = await fixture.addSyncedDevice();
});

async function queueCabinEdits(editCount) {
  for (const index of range(editCount)) {
    await device.editPassenger(fixture.passengerId, { cabin: `C${index + 1}` });
  }
}

function listBatchSizes() {
  return device.transport.listRequests(PUSH_ROUTE).map(({ body }) => body.length);
}

function failPushesWith(isFailingChange) {
  return device.transport.interceptRequests(PUSH_ROUTE, (request, forwardRequest) =>
    request.body.some(isFailingChange) ? respondWithApiError(500)() : forwardRequest()
  );
}

async function synchronizeRepeatedly(syncCount) {
  for (const _index of range(syncCount)) {
    await device.synchronize();
  }
}

describe("batches", () => {
  it("sends at most 200 changes in one request", async () => {
    await queueCabinEdits(201);

    await device.synchronize();

    expect(listBatchSizes()).toEqual([200, 1]);
  });

  it("sends the changes in queue order", async () => {
    await queueCabinEdits(3);

    await device.synchronize();

    const [{ body }] = device.transport.listRequests(PUSH_ROUTE);
    expect(body.map(({ payload }) => payload.fields.cabin)).toEqual(["C1", "C2", "C3"]);
  });

  it("splits a batch whose JSON exceeds 256 KB", async () => {
    for (const index of range(130)) {
      await device.editPassenger(fixture.passengerId, { notes: String(index).padEnd(2000, "x") });
    }

    await device.synchronize();

    expect(listBatchSizes()).toHaveLength(2);
  });

  it("sends no request for an empty queue", async () => {
    await device.synchronize();

    expect(listBatchSizes()).toEqual([]);
  });

  it.each(["attempts", "lastError"])("keeps %s on the device", async (member) => {
    await device.checkInPassenger(fixture.passengerId);

    await device.synchronize();

    expect(device.transport.listRequests(PUSH_ROUTE)[0].body[0]).not.toHaveProperty(member);
  });

  it("drains the queue over a link that drops every batch above 5 changes", async () => {
    await queueCabinEdits(20);
    device.transport.interceptRequests(PUSH_ROUTE, (request, forwardRequest) =>
      request.body.length > 5 ? dropRequest() : forwardRequest()
    );

    await synchronizeRepeatedly(6);

    expect((await fixture.api.getPassenger(fixture.passengerId)).cabin).toBe("C20");
  });
});

describe("a failed push", () => {
  it.each([
    ["a network error", dropRequest],
    ["status 408", respondWithApiError(408)],
    ["status 429", respondWithApiError(429)],
    ["status 500", respondWithApiError(500)],
    ["status 503", respondWithApiError(503)],
    ["a response without its result", () => ({ status: 200, data: [] })],
  ])("keeps the change pending with one attempt after %s", async (_description, interceptor) => {
    await device.checkInPassenger(fixture.passengerId);
    device.transport.interceptRequests(PUSH_ROUTE, interceptor);

    await device.synchronize();

    expect(await device.listQueuedChanges()).toMatchObject([
      { state: "pending", attempts: 1, lastError: null },
    ]);
  });

  it("stores lastError after a 4xx response", async () => {
    await device.checkInPassenger(fixture.passengerId);
    device.transport.interceptRequests(PUSH_ROUTE, respondWithApiError(403, "forbidden"));

    await device.synchronize();

    expect(await device.listQueuedChanges()).toMatchObject([{ state: "rejected", lastError: "forbidden" }]);
  });

  it("applies a change once when it is repeated after a lost response", async () => {
    await device.checkInPassenger(fixture.passengerId);
    const restoreNetwork = device.transport.interceptRequests(ANY_ROUTE, dropResponse);
    await device.synchronize();
    restoreNetwork();

    await device.synchronize();

    const { auditEntries } = await device.getDetails(fixture.passengerId);
    expect(listBatchSizes()).toEqual([1, 1]);
    expect(auditEntries.filter(({ action }) => action === "checkIn")).toHaveLength(1);
  });

  it("pushes again a check-in that the server accepted but lost", async () => {
    await device.checkInPassenger(fixture.passengerId);
    const record = await device.getPassenger(fixture.passengerId);
    device.transport.interceptNextRequest(PUSH_ROUTE, ({ body }) => ({
      status: 200,
      data: [{ id: body[0].id, outcome: "applied", record }],
    }));

    await synchronizeRepeatedly(2);

    expect((await fixture.api.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
  });
});

it("keeps a check-in when an earlier undo arrives late, after a 4xx response to its retry", async () => {
  await device.checkInPassenger(fixture.passengerId);
  await device.synchronize();
  await undoCheckIn(device.services, await device.getDetails(fixture.passengerId), "Left the ship");
  let deliverDelayedUndo: () => Promise<unknown>;
  device.transport.interceptNextRequest(PUSH_ROUTE, (_request, forwardRequest) => {
    deliverDelayedUndo = forwardRequest;
    return dropRequest();
  });
  device.transport.interceptNextRequest(PUSH_ROUTE, respondWithApiError(400));
  await synchronizeRepeatedly(2);
  await device.checkInPassenger(fixture.passengerId);
  await device.synchronize();

  await deliverDelayedUndo();

  expect((await fixture.api.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
});

describe("a change on which the server always fails", () => {
  const isEdit = ({ payload }) => payload.action === "edit";

  it("does not block the check-in of another passenger", async () => {
    const otherPassenger = await fixture.addGreenPassenger();
    await device.synchronize();
    await queueCabinEdits(1);
    await device.checkInPassenger(otherPassenger.id);
    failPushesWith(isEdit);

    await synchronizeRepeatedly(5);

    expect((await fixture.api.getPassenger(otherPassenger.id)).checkedIn).toBe(true);
  });

  it("keeps the later changes of its passenger in order", async () => {
    await queueCabinEdits(1);
    await device.checkInPassenger(fixture.passengerId);
    failPushesWith(isEdit);

    await synchronizeRepeatedly(6);

    expect(await device.getQueueCounts()).toEqual({ pendingCount: 2, rejectedCount: 0 });
  });
});
