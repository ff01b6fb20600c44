import { isActiveAdmin, isLastActiveAdmin } from "@/domain/administrators";
import type { StaffUser, StaffUserUpdate } from "@/domain/schemas/staffUser";
import { hashPassword } from "@/server/auth/passwords";
import { ApiError } from "@/server/http/ApiError";
import type { AccountStorage } from "@/server/storage/types";

/** A new password or a deactivation ends every session of the user. */
export async function updateStaffUser(
  storage: AccountStorage,
  userId: string,
  { password, ...fields }: StaffUserUpdate
): Promise<StaffUser> {
  const passwordHash = password === undefined ? null : await hashPassword(password);

  return storage.runAccountTransaction(async (transaction) => {
    const users = await transaction.listUsers();
    const previousUser = users.find(({ id }) => id === userId);
    if (!previousUser) {
      throw new ApiError("userNotFound", `User ${userId} does not exist`);
    }
    const user = { ...previousUser, ...fields };
    if (users.some(({ id, email }) => id !== userId && email === user.email)) {
      throw new ApiError("emailTaken", `A user with email ${user.email} already exists`);
    }
    if (isLastActiveAdmin(previousUser, users) && !isActiveAdmin(user)) {
      throw new ApiError("lastActiveAdmin", `User ${userId} is the last active administrator`);
    }

    await transaction.updateUser(user);
    if (passwordHash) {
      await transaction.updatePasswordHash(userId, passwordHash);
    }
    if (passwordHash || !user.active) {
      await transaction.deleteUserSessions(userId);
    }
    return user;
  });
}
