import type { StaffUser } from "@/domain/schemas/staffUser";

export function isActiveAdmin({ role, active }: StaffUser): boolean {
  return active && role === "admin";
}

/** Returns true if demoting or deactivating `user` would leave `users` without an active administrator. */
export function isLastActiveAdmin(user: StaffUser, users: readonly StaffUser[]): boolean {
  return isActiveAdmin(user) && users.filter(isActiveAdmin).every(({ id }) => id === user.id);
}
