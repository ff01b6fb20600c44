import { randomUUID } from "node:crypto";
import type { NewStaffUser, StaffUser } from "@/domain/schemas/staffUser";
import { hashPassword } from "@/server/auth/passwords";
import { ApiError } from "@/server/http/ApiError";
import type { AccountStorage } from "@/server/storage/types";

export async function createStaffUser(
  storage: AccountStorage,
  { password, ...fields }: NewStaffUser
): Promise<StaffUser> {
  const user = { id: randomUUID(), ...fields, active: true };
  const isInserted = await storage.insertAccount({ user, passwordHash: await hashPassword(password) });
  if (!isInserted) {
    throw new ApiError("emailTaken", `A user with email ${user.email} already exists`);
  }
  return user;
}
