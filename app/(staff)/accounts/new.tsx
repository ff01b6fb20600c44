import type { ReactNode } from "react";
import { PermissionGuard } from "@/components/PermissionGuard";
import { NewAccountForm } from "@/components/staff/NewAccountForm";

export default function NewAccountScreen(): ReactNode {
  return (
    <PermissionGuard permission="manageStaff">
      <NewAccountForm />
    </PermissionGuard>
  );
}
