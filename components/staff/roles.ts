import type { IconName } from "@/components/Icon";
import type { FillName } from "@/constants/colors";
import type { Role, StaffUser } from "@/domain/schemas/staffUser";

export const ROLE_DETAILS: Record<Role, { description: string; icon: IconName; fill: FillName }> = {
  agent: { description: "Checks passengers in", icon: "scan", fill: "blue" },
  supervisor: { description: "Checks in and overrides statuses", icon: "shield-half", fill: "indigo" },
  admin: { description: "Checks in, runs voyages and staff", icon: "briefcase", fill: "navy" },
};

export const LAST_ADMIN_MESSAGE = "Add another administrator first";

export function getUserFill({ role, active }: StaffUser): FillName {
  return active ? ROLE_DETAILS[role].fill : "slate";
}
