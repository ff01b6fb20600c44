import { getPassengerAction, type PendingChange } from "@/domain/schemas/pendingChange";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import type { Role, StaffUser } from "@/domain/schemas/staffUser";

export type Permission =
  | "boardPassengers"
  | "overrideStatus"
  | "discardCheckIn"
  | "deletePassengers"
  | "importPassengers"
  | "manageVoyages"
  | "manageStaff";

const ROLES_BY_PERMISSION: Record<Permission, readonly Role[]> = {
  boardPassengers: ["agent", "supervisor", "admin"],
  overrideStatus: ["supervisor"],
  discardCheckIn: ["supervisor", "admin"],
  deletePassengers: ["admin"],
  importPassengers: ["admin"],
  manageVoyages: ["admin"],
  manageStaff: ["admin"],
};

export function hasPermission(user: StaffUser, permission: Permission): boolean {
  return user.active && ROLES_BY_PERMISSION[permission].includes(user.role);
}

export function assertPermission(user: StaffUser, permission: Permission): void {
  if (!hasPermission(user, permission)) {
    throw new ChangeRejectedError(
      "forbidden",
      `User ${user.id} (role ${user.role}, active ${user.active}) lacks the permission ${permission}`
    );
  }
}

function getRequiredPermission(change: PendingChange): Permission {
  if (change.entity === "voyage") {
    return "manageVoyages";
  }
  if (change.op === "delete") {
    return "deletePassengers";
  }
  return getPassengerAction(change) === "override" ? "overrideStatus" : "boardPassengers";
}

/**
 * Throws unless `sender`, the signed-in user, may submit `change`. The permission of `author` is
 * not required for boarding work, so that a deactivated agent's queued check-ins are not lost.
 */
export function assertChangePermitted(
  change: PendingChange,
  users: { sender: StaffUser; author: StaffUser }
): void {
  const permission = getRequiredPermission(change);
  assertPermission(users.sender, permission);
  if (permission !== "boardPassengers") {
    assertPermission(users.author, permission);
  }
}
