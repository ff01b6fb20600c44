import { type Migration, Migrator } from "kysely";
import type { Database } from "@/server/storage/databaseSchema";
import { createInitialSchema } from "@/server/storage/migrations/createInitialSchema";

/** Applied in the order of their keys. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  "0001_create_initial_schema": { up: createInitialSchema },
};

/** Applies the pending migrations in one transaction. Kysely's advisory lock serializes concurrent callers. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
