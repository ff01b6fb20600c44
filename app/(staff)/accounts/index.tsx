import type { ReactNode } from "react";
import { PermissionGuard } from "@/components/PermissionGuard";
import { StaffList } from "@/components/staff/StaffList";
import { StaffLoader } from "@/components/staff/StaffLoader";

export default function StaffScreen(): ReactNode {
  return (
    <PermissionGuard permission="manageStaff">
      <StaffLoader>{(users) => <StaffList users={users} />}</StaffLoader>
    </PermissionGuard>
  );
}
