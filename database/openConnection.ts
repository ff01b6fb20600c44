import { hex } from "@scure/base";
import type { Migration } from "kysely";
import type { CoreAdapters } from "@/adapters/interfaces/adapters";
import { createSqliteDialect } from "@/database/createSqliteDialect";
import { Kysely, Migrator } from "@/database/kysely";
import { createTables } from "@/database/migrations/0001-create-tables";
import type { Connection, DatabaseSchema } from "@/database/schema";

export const ENCRYPTION_KEY_ITEM = "databaseKey";
const ENCRYPTION_KEY_BYTE_COUNT = 32;

/** Append only: a released migration has already run on devices. */
const MIGRATIONS: Record<string, Migration> = { "0001-create-tables": createTables };

export type DatabaseAdapters = Pick<CoreAdapters, "databaseFile" | "random" | "secureStore">;

/** Creates a key only together with a new database, because a new key cannot open an existing one. */
async function getEncryptionKey({ databaseFile, random, secureStore }: DatabaseAdapters): Promise<string> {
  if (!databaseFile.exists()) {
    await secureStore.setItem(
      ENCRYPTION_KEY_ITEM,
      hex.encode(random.getRandomBytes(ENCRYPTION_KEY_BYTE_COUNT))
    );
  }
  const encryptionKey = await secureStore.getItem(ENCRYPTION_KEY_ITEM);
  if (encryptionKey === null) {
    throw new Error(`The secure store has no item ${ENCRYPTION_KEY_ITEM} for the existing database`);
  }
  return encryptionKey;
}

/** Opens the encrypted database and applies the pending migrations. */
export async function openConnection(adapters: DatabaseAdapters): Promise<Connection> {
  const encryptionKey = await getEncryptionKey(adapters);
  const dialect = createSqliteDialect(async () => {
    const sqlite = await adapters.databaseFile.open(encryptionKey);
    await sqlite.execute("PRAGMA foreign_keys = ON", []);
    return sqlite;
  });
  const connection = new Kysely<DatabaseSchema>({ dialect });

  const migrator = new Migrator({
    db: connection,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await connection.destroy();
    throw error;
  }
  return connection;
}
