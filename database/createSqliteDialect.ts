import type { DatabaseConnection, Dialect, Driver } from "kysely";
import type { SqliteConnection, SqliteValue } from "@/adapters/interfaces/storage";
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "@/database/kysely";

/** Makes Kysely run migrations in a transaction, so that an interrupted migration leaves no partial schema. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function createDriver(sqlite: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: await sqlite.execute(sql, parameters as SqliteValue[]),
    }),
    streamQuery: () => {
      throw new Error("The SQLite driver does not support streamQuery");
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await sqlite.execute(sql, []);
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement("BEGIN IMMEDIATE"),
    commitTransaction: () => executeStatement("COMMIT"),
    rollbackTransaction: () => executeStatement("ROLLBACK"),
    destroy: () => sqlite.close(),
  };
}

/** Returns a dialect over one connection. `LocalDatabase` serializes its use. */
export function createSqliteDialect(sqlite: SqliteConnection): Dialect {
  return {
    createAdapter: () => new TransactionalSqliteAdapter(),
    createDriver: () => createDriver(sqlite),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
