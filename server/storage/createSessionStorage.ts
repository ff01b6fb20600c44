import type { StaffUser } from "@/domain/schemas/staffUser";
import type { Database } from "@/server/storage/databaseSchema";
import type { SessionRenewal, SessionStorage } from "@/server/storage/types";

export const USER_COLUMNS = ["id", "email", "display_name as displayName", "role", "active"] as const;

async function renewSession(
  transaction: Database,
  renewal: SessionRenewal,
  now: Date
): Promise<StaffUser | null> {
  const user = await transaction
    .updateTable("sessions")
    .from("users")
    .set({ expires_at: renewal.sessionExpiresAt })
    .whereRef("users.id", "=", "sessions.user_id")
    .where("refresh_token_hash", "=", renewal.refreshTokenHash)
    .where("expires_at", ">", now)
    .where("active", "=", true)
    .returning(USER_COLUMNS)
    .executeTakeFirst();
  if (!user) {
    return null;
  }
  await transaction
    .insertInto("access_tokens")
    .values({
      access_token_hash: renewal.accessTokenHash,
      refresh_token_hash: renewal.refreshTokenHash,
      expires_at: renewal.accessTokenExpiresAt,
    })
    .execute();
  return user;
}

export function createSessionStorage(database: Database): SessionStorage {
  return {
    async insertSession({ refreshTokenHash, userId, expiresAt }) {
      await database
        .insertInto("sessions")
        .values({ refresh_token_hash: refreshTokenHash, user_id: userId, expires_at: expiresAt })
        .execute();
    },

    renewSession: (renewal, now) =>
      database.transaction().execute((transaction) => renewSession(transaction, renewal, now)),

    async findSessionUser(accessTokenHash, now) {
      const user = await database
        .selectFrom("access_tokens")
        .innerJoin("sessions", "sessions.refresh_token_hash", "access_tokens.refresh_token_hash")
        .innerJoin("users", "users.id", "sessions.user_id")
        .select(USER_COLUMNS)
        .where("access_token_hash", "=", accessTokenHash)
        .where("access_tokens.expires_at", ">", now)
        .where("active", "=", true)
        .executeTakeFirst();
      return user ?? null;
    },

    async deleteSession(accessTokenHash) {
      await database
        .deleteFrom("sessions")
        .using("access_tokens")
        .whereRef("access_tokens.refresh_token_hash", "=", "sessions.refresh_token_hash")
        .where("access_token_hash", "=", accessTokenHash)
        .execute();
    },

    async deleteUserSessions(userId, keptAccessTokenHash = "") {
      const keptSession = database
        .selectFrom("access_tokens")
        .select("refresh_token_hash")
        .where("access_token_hash", "=", keptAccessTokenHash);
      await database
        .deleteFrom("sessions")
        .where("user_id", "=", userId)
        .where("refresh_token_hash", "not in", keptSession)
        .execute();
    },

    async deleteExpiredTokens(now) {
      await database.deleteFrom("access_tokens").where("expires_at", "<=", now).execute();
      await database.deleteFrom("sessions").where("expires_at", "<=", now).execute();
    },
  };
}
