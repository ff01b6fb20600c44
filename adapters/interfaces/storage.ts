export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows. */
  execute<Row>(sql: string, parameters: SqliteValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  exists(): boolean;
  /** Opens or creates the database with `encryptionKey`, which is 64 hexadecimal digits. */
  open(encryptionKey: string): Promise<SqliteConnection>;
  /** Deletes the closed database and its journal files, if they exist. */
  delete(): Promise<void>;
}

export interface SecureStore {
  /** Resolves to `null` only for an absent item. Rejects if the store is unavailable, as on a locked device. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Files outside the encrypted database that can contain passenger data. */
export interface TemporaryFiles {
  deleteAll(): void;
}
