import { noop } from "es-toolkit";
import { Kysely, PostgresDialect, sql } from "kysely";
import { Pool } from "pg";
import type { Logger } from "pino";
import { getErrorMessage } from "@/server/getErrorMessage";
import { createAccountStorage } from "@/server/storage/createAccountStorage";
import { createSearchStorage } from "@/server/storage/createSearchStorage";
import { createSessionStorage } from "@/server/storage/createSessionStorage";
import { createVoyageStorage } from "@/server/storage/createVoyageStorage";
import type { DatabaseSchema } from "@/server/storage/databaseSchema";
import { migrateDatabase } from "@/server/storage/migrateDatabase";
import type { ServerStorage } from "@/server/storage/types";

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the voyage lock of an instance that stopped without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    // With stale statistics, as after an import, compiling a feed query takes longer than running it.
    options: "-c jit=off",
  });
  // An error event without a listener ends the process. A dropped connection emits one on its client,
  // and again on the pool if the client was idle. The pool then replaces the client.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ error }, "PostgreSQL connection lost"));
  });
  pool.on("error", noop);
  return pool;
}

/** Connects to PostgreSQL and applies the pending migrations. */
export async function openPostgresStorage(databaseUrl: string, logger: Logger): Promise<ServerStorage> {
  const dialect = new PostgresDialect({ pool: createPool(databaseUrl, logger) });
  const database = new Kysely<DatabaseSchema>({ dialect });
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw new Error(`Cannot open the database of DATABASE_URL: ${getErrorMessage(error)}`, { cause: error });
  }
  return {
    ...createAccountStorage(database),
    ...createSearchStorage(database),
    ...createSessionStorage(database),
    ...createVoyageStorage(database),
    async checkConnection() {
      await sql`select 1`.execute(database);
    },
    close: () => database.destroy(),
  };
}
