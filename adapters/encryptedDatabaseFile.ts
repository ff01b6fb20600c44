import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { DatabaseFile } from "@/adapters/interfaces/storage";
import { wrapSqliteDatabase } from "@/adapters/wrapSqliteDatabase";

const DATABASE_NAME = "pierside.db";
/** expo-sqlite's default directory. It holds only this database and its journal files. */
const databaseDirectory = new Directory(Paths.document, "SQLite");

async function unlockDatabase(database: SQLiteDatabase, encryptionKey: string): Promise<void> {
  await database.execAsync(`PRAGMA key = "x'${encryptionKey}'"`);
  if ((await database.getFirstAsync("PRAGMA cipher_version")) === null) {
    throw new Error("PRAGMA cipher_version returned no row; build expo-sqlite with useSQLCipher");
  }
  // A committed check-in must survive a power loss.
  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON");
}

export const encryptedDatabaseFile: DatabaseFile = {
  exists: () => new File(databaseDirectory, DATABASE_NAME).exists,

  async open(encryptionKey) {
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    try {
      await unlockDatabase(database, encryptionKey);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return wrapSqliteDatabase(database);
  },

  // deleteDatabaseAsync would leave the -wal and -shm files.
  delete() {
    if (databaseDirectory.exists) {
      databaseDirectory.delete();
    }
    return Promise.resolve();
  },
};
