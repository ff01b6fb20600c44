import type { PasswordChange } from "@/domain/schemas/staffUser";
import { hashPassword, verifyPassword } from "@/server/auth/passwords";
import type { Authentication } from "@/server/auth/requireUser";
import { ApiError } from "@/server/http/ApiError";
import type { AccountStorage } from "@/server/storage/types";

/** Changes the signed-in user's password, and ends their other sessions. */
export async function changePassword(
  storage: AccountStorage,
  { user, accessTokenHash }: Authentication,
  { currentPassword, newPassword }: PasswordChange
): Promise<void> {
  const account = await storage.findAccount(user.email);
  if (!(account && (await verifyPassword(currentPassword, account.passwordHash)))) {
    throw new ApiError("wrongPassword", `currentPassword is not the password of user ${user.id}`);
  }
  const passwordHash = await hashPassword(newPassword);
  await storage.runAccountTransaction(async (transaction) => {
    // A password reset during the hashing has ended this session, and must not be overwritten.
    if (!(await transaction.findSessionUser(accessTokenHash, new Date()))) {
      throw new ApiError("unauthorized", "accessToken expired or was revoked during the request");
    }
    await transaction.updatePasswordHash(user.id, passwordHash);
    await transaction.deleteUserSessions(user.id, accessTokenHash);
  });
}
