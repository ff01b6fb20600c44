import { noop } from "es-toolkit";
import { Kysely, PostgresDialect, sql } from "kysely";
import type { Pool } from "pg";
import { createPool, setCheckoutTimeout } from "@/server/storage/createPool";
import { createTestDatabase, type TestDatabase } from "@/test/support/api/createTestDatabase";
import { SILENT_LOGGER } from "@/test/support/api/openTestStorage";

const TIMEOUT_MS = 1000;

let testDatabase: TestDatabase;
let pool: Pool;
let database: Kysely<unknown>;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  jest.useFakeTimers({ doNotFake: ["nextTick"] });
  pool = createPool(testDatabase.url, SILENT_LOGGER);
  setCheckoutTimeout(pool, TIMEOUT_MS, SILENT_LOGGER);
  database = new Kysely({ dialect: new PostgresDialect({ pool }) });
});

afterEach(async () => {
  await database.destroy();
  jest.useRealTimers();
  await testDatabase.drop();
});

function runStalledTransaction() {
  return database.transaction().execute(async (transaction) => {
    await Promise.all([
      sql`select pg_sleep(600)`.execute(transaction),
      jest.advanceTimersByTimeAsync(TIMEOUT_MS),
    ]);
  });
}

async function getBackendId() {
  return (await sql`select pg_backend_pid() as id`.execute(database)).rows[0].id;
}

it("fails a transaction that exceeds the checkout timeout", async () => {
  await expect(runStalledTransaction()).rejects.toThrow("not queryable");
});

it("frees the slot of a connection that exceeds the checkout timeout", async () => {
  await runStalledTransaction().catch(noop);

  expect(pool.totalCount).toBe(0);
});

it("keeps a connection that is released before the checkout timeout", async () => {
  const backendId = await getBackendId();

  jest.advanceTimersByTime(TIMEOUT_MS);

  expect(await getBackendId()).toBe(backendId);
});
