import { memoize } from "es-toolkit";
import { TEST_LOGINS } from "@/dev/testLogins";
import type { Role, StaffUser } from "@/domain/schemas/staffUser";
import { hashPassword } from "@/server/auth/passwords";
import type { AccountStorage } from "@/server/storage/types";

/** The test password is public, so a slow hash would only delay each login. */
const MINIMAL_SCRYPT_COST = { N: 2, r: 1, p: 1 };

const hashTestPassword = memoize((password: string) => hashPassword(password, MINIMAL_SCRYPT_COST));

function buildTestUser(role: Role, id: string): StaffUser {
  const { email, displayName } = TEST_LOGINS[role];
  return { id, email, displayName, role, active: true };
}

export const TEST_USERS: Record<Role, StaffUser> = {
  agent: buildTestUser("agent", "5eed0000-0000-4000-8000-000000000001"),
  supervisor: buildTestUser("supervisor", "5eed0000-0000-4000-8000-000000000002"),
  admin: buildTestUser("admin", "5eed0000-0000-4000-8000-000000000003"),
};

export async function seedTestUsers(storage: AccountStorage): Promise<void> {
  for (const user of Object.values(TEST_USERS)) {
    await storage.insertAccount({
      user,
      passwordHash: await hashTestPassword(TEST_LOGINS[user.role].password),
    });
  }
}
