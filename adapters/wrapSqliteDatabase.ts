import type { SQLiteDatabase } from "expo-sqlite";
import type { SqliteConnection } from "@/adapters/interfaces/storage";

export function wrapSqliteDatabase(database: SQLiteDatabase): SqliteConnection {
  return {
    execute: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
