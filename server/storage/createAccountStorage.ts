import { sql } from "kysely";
import { createSessionStorage, USER_COLUMNS } from "@/server/storage/createSessionStorage";
import type { Database } from "@/server/storage/databaseSchema";
import type { AccountQueries, AccountStorage } from "@/server/storage/types";

function createAccountQueries(database: Database): AccountQueries {
  return {
    async insertAccount({ user: { displayName, ...columns }, passwordHash }) {
      const insertedRow = await database
        .insertInto("users")
        .values({ ...columns, display_name: displayName, password_hash: passwordHash })
        .onConflict((conflict) => conflict.column("email").doNothing())
        .returning("id")
        .executeTakeFirst();
      return insertedRow !== undefined;
    },

    async findAccount(email) {
      const row = await database
        .selectFrom("users")
        .select([...USER_COLUMNS, "password_hash as passwordHash"])
        .where("email", "=", email)
        .executeTakeFirst();
      if (!row) {
        return null;
      }
      const { passwordHash, ...user } = row;
      return { user, passwordHash };
    },

    listUsers: () => database.selectFrom("users").select(USER_COLUMNS).execute(),

    async updateUser({ id, displayName, ...columns }) {
      await database
        .updateTable("users")
        .set({ ...columns, display_name: displayName })
        .where("id", "=", id)
        .execute();
    },

    async updatePasswordHash(userId, passwordHash) {
      await database
        .updateTable("users")
        .set({ password_hash: passwordHash })
        .where("id", "=", userId)
        .execute();
    },
  };
}

export function createAccountStorage(database: Database): AccountStorage {
  return {
    ...createAccountQueries(database),
    runAccountTransaction: (operation) =>
      database.transaction().execute(async (transaction) => {
        // This mode blocks other writers of the table, and no reader.
        await sql`lock table users in share row exclusive mode`.execute(transaction);
        return operation({ ...createAccountQueries(transaction), ...createSessionStorage(transaction) });
      }),
  };
}
