import type { DatabaseConnection, Dialect, Driver } from "kysely";
import type { SqliteConnection, SqliteValue } from "@/adapters/interfaces/storage";
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "@/database/kysely";

/** SQLite rolls a transaction back by itself after some errors, such as a full disk. */
const ALREADY_ROLLED_BACK_MESSAGE = "no transaction is active";

type OpenSqlite = () => Promise<SqliteConnection>;

/** Makes Kysely run migrations in a transaction, so that an interrupted migration leaves no partial schema. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function createDriver(openSqlite: OpenSqlite): Driver {
  let sqlite: SqliteConnection | null = null;

  async function getSqlite(): Promise<SqliteConnection> {
    sqlite ??= await openSqlite();
    return sqlite;
  }

  async function closeSqlite(): Promise<void> {
    const openedSqlite = sqlite;
    sqlite = null;
    await openedSqlite?.close();
  }

  const connection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: await (await getSqlite()).execute(sql, parameters as SqliteValue[]),
    }),
    streamQuery: () => {
      throw new Error("The SQLite driver does not support streamQuery");
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await (await getSqlite()).execute(sql, []);
  }

  /** Closing discards a transaction that cannot be rolled back, whose writes later reads would otherwise see. */
  async function rollbackTransaction(): Promise<void> {
    try {
      await executeStatement("ROLLBACK");
    } catch (error) {
      if (!String(error).includes(ALREADY_ROLLED_BACK_MESSAGE)) {
        await closeSqlite();
      }
    }
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement("BEGIN IMMEDIATE"),
    commitTransaction: () => executeStatement("COMMIT"),
    rollbackTransaction,
    destroy: closeSqlite,
  };
}

/** Returns a dialect over one connection, which opens on demand. `LocalDatabase` serializes its use. */
export function createSqliteDialect(openSqlite: OpenSqlite): Dialect {
  return {
    createAdapter: () => new TransactionalSqliteAdapter(),
    createDriver: () => createDriver(openSqlite),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
