import { Mutex } from "async-mutex";
import type { Unsubscribe } from "@/adapters/interfaces/system";
import { type DatabaseAdapters, ENCRYPTION_KEY_ITEM, openConnection } from "@/database/openConnection";
import type { Connection } from "@/database/schema";

export type DatabaseOperation<Result> = (connection: Connection) => Promise<Result>;

/** The device's database. It opens on first use and runs one operation at a time. */
export interface LocalDatabase {
  read<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, and notifies the subscribers after the commit. */
  write<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  subscribe(onChange: () => void): Unsubscribe;
  /**
   * Deletes the file and its key, unless `assertPrecondition` throws. No write can run between
   * the precondition and the deletion. The next operation creates an empty database, so the
   * subscribers, which would read, are not notified.
   */
  destroy(assertPrecondition?: DatabaseOperation<void>): Promise<void>;
}

export function createLocalDatabase(adapters: DatabaseAdapters): LocalDatabase {
  const mutex = new Mutex();
  const subscribers = new Set<() => void>();
  let connection: Connection | null = null;

  async function getConnection(): Promise<Connection> {
    connection ??= await openConnection(adapters);
    return connection;
  }

  function notifySubscribers(): void {
    for (const onChange of subscribers) {
      onChange();
    }
  }

  function read<Result>(operation: DatabaseOperation<Result>): Promise<Result> {
    return mutex.runExclusive(async () => operation(await getConnection()));
  }

  async function write<Result>(operation: DatabaseOperation<Result>): Promise<Result> {
    const result = await read((openedConnection) => openedConnection.transaction().execute(operation));
    notifySubscribers();
    return result;
  }

  function subscribe(onChange: () => void): Unsubscribe {
    subscribers.add(onChange);
    return () => subscribers.delete(onChange);
  }

  function destroy(assertPrecondition?: DatabaseOperation<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (assertPrecondition) {
        await assertPrecondition(await getConnection());
      }
      await connection?.destroy();
      connection = null;
      await adapters.databaseFile.delete();
      await adapters.secureStore.removeItem(ENCRYPTION_KEY_ITEM);
    });
  }

  return { read, write, subscribe, destroy };
}
