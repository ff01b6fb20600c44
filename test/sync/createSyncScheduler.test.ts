import { delay, range, windowed } from "es-toolkit";
import { createSyncStore, type SyncResult, type SyncStore } from "@/store/syncStore";
import { createSyncScheduler, type SyncScheduler } from "@/sync/createSyncScheduler";

let syncs: { scope: string; second: number }[];
let syncStore: SyncStore;
let scheduler: SyncScheduler;
let result: SyncResult;
let syncDurationMs: number;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  syncs = [];
  result = "succeeded";
  syncDurationMs = 0;
  const syncEngine = {
    cancelSync: jest.fn(),
    async synchronize(scope) {
      syncs.push({ scope, second: Date.now() / 1000 });
      if (syncDurationMs > 0) {
        await delay(syncDurationMs);
      }
      return result;
    },
  };
  syncStore = createSyncStore();
  scheduler = createSyncScheduler(syncEngine, syncStore);
});

afterEach(() => {
  jest.useRealTimers();
});

function advanceSeconds(secondCount) {
  return jest.advanceTimersByTimeAsync(secondCount * 1000);
}

function listStartSeconds(scope) {
  return syncs.filter((sync) => !scope || sync.scope === scope).map(({ second }) => second);
}

describe("intervals", () => {
  it("syncs everything every 30 s without an open voyage", async () => {
    scheduler.start();

    await advanceSeconds(61);

    expect(syncs).toEqual([0, 30, 60].map((second) => ({ scope: "all", second })));
  });

  it("polls the open voyage every 2 s", async () => {
    syncStore.setState({ openVoyageId: "voyage" });
    scheduler.start();

    await advanceSeconds(7);

    expect(listStartSeconds("openVoyage")).toEqual([2, 4, 6]);
  });

  it("syncs everything every 30 s with an open voyage", async () => {
    syncStore.setState({ openVoyageId: "voyage" });
    scheduler.start();

    await advanceSeconds(61);

    expect(listStartSeconds("all")).toEqual([0, 30, 60]);
  });

  it("does not postpone the full sync for continuous writes", async () => {
    syncStore.setState({ openVoyageId: "voyage" });
    scheduler.start();

    for (const _index of range(31)) {
      await advanceSeconds(1);
      scheduler.requestSync();
    }

    expect(listStartSeconds("all")).toEqual([0, 30]);
  });
});

describe("requests", () => {
  it("start a sync immediately", async () => {
    scheduler.start();
    await advanceSeconds(5);

    scheduler.requestSync();

    expect(listStartSeconds()).toEqual([0, 5]);
  });

  it("during a sync cause one sync directly after it", async () => {
    syncDurationMs = 3000;
    scheduler.start();

    scheduler.requestSync();
    scheduler.requestSync();
    await advanceSeconds(20);

    expect(listStartSeconds()).toEqual([0, 3]);
  });

  it("have no effect while the scheduler is stopped", async () => {
    scheduler.requestSync();
    scheduler.requestFullSync();

    await advanceSeconds(60);

    expect(syncs).toEqual([]);
  });
});

describe("backoff", () => {
  it.each(["offline", "failed"])("doubles from 1 s to 5 minutes while the result is %s", async (failure) => {
    result = failure;
    syncStore.setState({ openVoyageId: "voyage" });
    scheduler.start();

    await advanceSeconds(1200);

    const delays = windowed(listStartSeconds(), 2).map(([previous, next]) => next - previous);
    expect(delays).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it("ends with the first success", async () => {
    result = "offline";
    syncStore.setState({ openVoyageId: "voyage" });
    scheduler.start();
    await advanceSeconds(4);

    result = "succeeded";
    await advanceSeconds(8);

    expect(listStartSeconds()).toEqual([0, 1, 3, 7, 9, 11]);
  });

  it("restarts at 1 s after requestFullSync", async () => {
    result = "offline";
    scheduler.start();
    await advanceSeconds(100);
    syncs = [];

    scheduler.requestFullSync();
    await advanceSeconds(4);

    expect(listStartSeconds()).toEqual([100, 101, 103]);
  });

  it("does not grow with the number of writes", async () => {
    result = "offline";
    scheduler.start();
    for (const _index of range(10)) {
      await scheduler.waitUntilIdle();
      scheduler.requestSync();
    }

    await advanceSeconds(1);

    expect(listStartSeconds().at(-1)).toBe(1);
  });
});

describe("stop", () => {
  it("during a sync schedules no further one", async () => {
    syncDurationMs = 3000;
    scheduler.start();

    scheduler.stop();
    await advanceSeconds(120);

    expect(listStartSeconds()).toEqual([0]);
  });

  it("followed by start during a sync leaves one schedule", async () => {
    syncDurationMs = 3000;
    scheduler.start();

    scheduler.stop();
    scheduler.start();
    await advanceSeconds(40);

    expect(listStartSeconds()).toEqual([0, 3, 36]);
  });
});
