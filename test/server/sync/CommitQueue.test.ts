import { noop } from "es-toolkit";
import { createMemoryStorage } from "@/dev/api/createMemoryStorage";
import { TEST_USERS } from "@/dev/seed/seedTestUsers";
import { CommitQueue } from "@/server/sync/CommitQueue";
import { createRemoteDevice } from "@/test/support/api/createRemoteDevice";
import { buildCreateChange } from "@/test/support/api/pendingChanges";

async function setUpQueue() {
  const storage = createMemoryStorage();
  const voyage = await createRemoteDevice(storage).addVoyage();
  const queue = new CommitQueue(storage);
  const users = { author: TEST_USERS.agent, sender: TEST_USERS.agent };

  async function createPassengers(bookingCodes) {
    const changes = bookingCodes.map((bookingCode) => buildCreateChange(voyage.id, { bookingCode }));
    const results = await queue.commitBatch(changes.map((change) => ({ change, ...users })));
    return results.map(({ record }) => record.bookingCode);
  }

  return { createPassengers, runTransaction: jest.spyOn(storage, "runVoyageTransaction") };
}

afterEach(() => jest.useRealTimers());

it("commits the batches that arrive during a transaction in one further transaction", async () => {
  const { createPassengers, runTransaction } = await setUpQueue();

  await Promise.all([["A"], ["B"], ["C"], ["D"]].map(createPassengers));

  expect(runTransaction).toHaveBeenCalledTimes(2);
});

it("returns only its own results to each batch", async () => {
  const { createPassengers } = await setUpQueue();
  const batches = [["A"], ["B", "C"], ["D"]];

  expect(await Promise.all(batches.map(createPassengers))).toEqual(batches);
});

it("commits the next batch after a failed transaction", async () => {
  const { createPassengers, runTransaction } = await setUpQueue();
  runTransaction.mockRejectedValueOnce(new Error("Connection lost"));

  const results = await Promise.allSettled([["A"], ["B"]].map(createPassengers));

  expect(results).toMatchObject([{ reason: new Error("Connection lost") }, { value: ["B"] }]);
});

it("commits the next batch after a transaction that never ends", async () => {
  const { createPassengers, runTransaction } = await setUpQueue();
  runTransaction.mockReturnValueOnce(new Promise(noop));
  jest.useFakeTimers();

  const results = Promise.allSettled([["A"], ["B"]].map(createPassengers));
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await results).toMatchObject([{ status: "rejected" }, { value: ["B"] }]);
});
