import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { DatabaseFile, SecureStore } from "@/adapters/interfaces/storage";
import { wrapSqliteDatabase } from "@/adapters/wrapSqliteDatabase";
import type { Simulation } from "@/dev/simulation";
import { simulationStore } from "@/dev/simulationStore";

const DATABASE_NAME = "pierside-dev.db";
const DATABASE_MARKER_ITEM = "databaseExists";

function throwIfFaulty(fault: Simulation["storageFault"]): void {
  if (simulationStore.getState().storageFault === fault) {
    throw new Error(`Simulated storageFault ${fault}`);
  }
}

/** The real expo-sqlite, without encryption, which its web build lacks. */
export const simulatedDatabaseFile: DatabaseFile = {
  exists: () => localStorage.getItem(DATABASE_MARKER_ITEM) !== null,

  async open() {
    throwIfFaulty("open");
    const connection = wrapSqliteDatabase(await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }));
    // In a private browser window each write that extends a file is slow, so the pages are as large as possible.
    await connection.execute("PRAGMA page_size = 65536", []);
    localStorage.setItem(DATABASE_MARKER_ITEM, "true");
    return {
      close: connection.close,
      execute(sql, parameters) {
        throwIfFaulty(sql === "COMMIT" ? "write" : "read");
        return connection.execute(sql, parameters);
      },
    };
  },

  async delete() {
    if (simulatedDatabaseFile.exists()) {
      await deleteDatabaseAsync(DATABASE_NAME);
      localStorage.removeItem(DATABASE_MARKER_ITEM);
    }
    simulationStore.setState({ storageFault: "none" });
  },
};

export const simulatedSecureStore: SecureStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};
