import type { Database } from "@/server/storage/databaseSchema";
import type { AccountStorage } from "@/server/storage/types";

export const USER_COLUMNS = ["id", "email", "display_name as displayName", "role", "active"] as const;

export function createAccountStorage(database: Database): AccountStorage {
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
  };
}
