import { Kysely, PostgresDialect, sql } from "kysely";
import type { Pool } from "pg";
import type { Logger } from "pino";
import { getErrorMessage } from "@/server/getErrorMessage";
import { createAccountStorage } from "@/server/storage/createAccountStorage";
import { createPool, setCheckoutTimeout } from "@/server/storage/createPool";
import { createSearchStorage } from "@/server/storage/createSearchStorage";
import { createSessionStorage } from "@/server/storage/createSessionStorage";
import { createVoyageStorage } from "@/server/storage/createVoyageStorage";
import type { Database, DatabaseSchema } from "@/server/storage/databaseSchema";
import { migrateDatabase } from "@/server/storage/migrateDatabase";
import type { ServerStorage } from "@/server/storage/types";

/** Far above the duration of the longest transaction, an import of the maximum size. */
const CHECKOUT_TIMEOUT_MS = 120_000;

function createDatabase(pool: Pool): Database {
  return new Kysely<DatabaseSchema>({ dialect: new PostgresDialect({ pool }) });
}

/** Uses a pool without a checkout timeout, because the duration of a migration has no upper limit. */
async function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const database = createDatabase(createPool(databaseUrl, logger));
  try {
    await migrateDatabase(database);
  } catch (error) {
    throw new Error(`Cannot open the database of DATABASE_URL: ${getErrorMessage(error)}`, { cause: error });
  } finally {
    await database.destroy();
  }
}

/** Connects to PostgreSQL and applies the pending migrations. */
export async function openPostgresStorage(databaseUrl: string, logger: Logger): Promise<ServerStorage> {
  await runMigrations(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  setCheckoutTimeout(pool, CHECKOUT_TIMEOUT_MS, logger);
  const database = createDatabase(pool);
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
