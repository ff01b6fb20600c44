import type { ReactNode } from "react";
import { UnavailableScreen } from "@/components/UnavailableScreen";
import type { Permission } from "@/domain/permissions";
import { usePermission } from "@/hooks/useSession";

interface Props {
  permission: Permission;
  children: ReactNode;
}

/** Replaces a screen that was opened by a link, or before a role change, if the user lacks `permission`. */
export function PermissionGuard({ permission, children }: Props): ReactNode {
  const isPermitted = usePermission(permission);
  if (isPermitted) {
    return children;
  }
  return (
    <UnavailableScreen
      icon="lock-closed"
      title="Not available for your role"
      message="Ask an administrator to do this, or to change your role."
    />
  );
}
