import { noop } from "es-toolkit";
import { getQueueCounts } from "@/database/changeQueue";
import { createLocalDatabase, type LocalDatabase } from "@/database/createLocalDatabase";
import { getDeviceState, saveLastSyncTime } from "@/database/deviceState";
import { ENCRYPTION_KEY_ITEM } from "@/database/openConnection";
import { createFakeCoreAdapters, type FakeCoreAdapters } from "@/test/support/device/createFakeCoreAdapters";

const SYNC_TIME = "2027-06-03T10:00:00.000Z";

let adapters: FakeCoreAdapters;
let database: LocalDatabase;

beforeEach(() => {
  adapters = createFakeCoreAdapters();
  database = createLocalDatabase(adapters);
});

function writeSyncTime() {
  return database.write((connection) => saveLastSyncTime(connection, SYNC_TIME));
}

function writeSyncTimeThenFail() {
  return database.write(async (connection) => {
    await saveLastSyncTime(connection, SYNC_TIME);
    throw new Error("Simulated failure");
  });
}

function readAfterRestart() {
  return createLocalDatabase(adapters).read(getDeviceState);
}

function getStoredKey() {
  return adapters.secureStore.items.get(ENCRYPTION_KEY_ITEM);
}

describe("transactions", () => {
  it("hide an uncommitted write from a concurrent read", async () => {
    const [, read] = await Promise.allSettled([writeSyncTimeThenFail(), database.read(getDeviceState)]);

    expect(read.value.lastSyncAt).toBeNull();
  });

  it("roll back when the commit fails", async () => {
    await database.read(getDeviceState);
    adapters.databaseFile.failingSqlPattern = /^COMMIT/;

    await expect(writeSyncTime()).rejects.toThrow("disk is full");

    expect((await database.read(getDeviceState)).lastSyncAt).toBeNull();
  });

  it("notify the subscribers only after a commit", async () => {
    const onChange = jest.fn();
    database.subscribe(onChange);

    await Promise.allSettled([writeSyncTimeThenFail(), database.read(getDeviceState), writeSyncTime()]);

    expect(onChange).toHaveBeenCalledTimes(1);
  });
});

describe("the encryption key", () => {
  it("has 256 bits", async () => {
    await database.read(getDeviceState);

    expect(getStoredKey()).toMatch(/^[0-9a-f]{64}$/);
  });

  it("opens the same database after a restart", async () => {
    const { deviceId } = await database.read(getDeviceState);

    expect((await readAfterRestart()).deviceId).toBe(deviceId);
  });

  it("survives an attempt to open with a locked secure store", async () => {
    await writeSyncTime();
    const restartedDatabase = createLocalDatabase(adapters);
    adapters.secureStore.isLocked = true;
    await expect(restartedDatabase.read(getDeviceState)).rejects.toThrow();

    adapters.secureStore.isLocked = false;

    expect((await restartedDatabase.read(getDeviceState)).lastSyncAt).toBe(SYNC_TIME);
  });

  it("is replaced after a reinstall", async () => {
    await writeSyncTime();
    const previousKey = getStoredKey();
    await adapters.databaseFile.delete();

    await readAfterRestart();

    expect(getStoredKey()).not.toBe(previousKey);
  });
});

describe("a failed migration", () => {
  beforeEach(async () => {
    adapters.databaseFile.failingSqlPattern = /CREATE TABLE queuedChanges/;
    await database.read(getDeviceState).catch(noop);
    adapters.databaseFile.failingSqlPattern = null;
  });

  it("leaves no partial schema", async () => {
    const sqlite = await adapters.databaseFile.open(getStoredKey());

    const rows = await sqlite.execute("SELECT name FROM sqlite_schema WHERE tbl_name NOT LIKE 'kysely%'", []);

    expect(rows).toEqual([]);
  });

  it("runs again at the next operation", async () => {
    expect(await database.read(getQueueCounts)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  });
});
