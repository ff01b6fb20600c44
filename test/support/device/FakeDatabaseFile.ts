import { setImmediate } from "node:timers/promises";
import { attempt } from "es-toolkit";
import initSqlJs, { type Database } from "sql.js";
import type { DatabaseFile, SqliteConnection, SqliteValue } from "@/adapters/interfaces/storage";

function executeStatement<Row>(database: Database, sql: string, parameters: SqliteValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. Committed data survives `close`, and opens only with the key that created it. */
export class FakeDatabaseFile implements DatabaseFile {
  /** Statements that match fail as if the disk were full. */
  failingSqlPattern: RegExp | null = null;
  /** Lets the event loop run before each statement, as the native module does. */
  isAsynchronous = false;
  private contents: { database: Database; encryptionKey: string } | null = null;

  exists(): boolean {
    return this.contents !== null;
  }

  async open(encryptionKey: string): Promise<SqliteConnection> {
    const sqlJs = await initSqlJs();
    this.contents ??= { database: new sqlJs.Database(), encryptionKey };
    if (this.contents.encryptionKey !== encryptionKey) {
      throw new Error("file is not a database");
    }
    const { database } = this.contents;
    return {
      execute: async (sql, parameters) => {
        if (this.isAsynchronous) {
          await setImmediate();
        }
        if (this.failingSqlPattern?.test(sql)) {
          throw new Error("database or disk is full");
        }
        return executeStatement(database, sql, parameters);
      },
      close() {
        // Closing a connection discards its transaction. The statement fails if there is none.
        attempt(() => database.run("ROLLBACK"));
        return Promise.resolve();
      },
    };
  }

  delete(): Promise<void> {
    this.contents?.database.close();
    this.contents = null;
    return Promise.resolve();
  }
}
