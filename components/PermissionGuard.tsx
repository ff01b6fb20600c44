import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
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
    <Screen>
      <EmptyState
        icon="lock-closed"
        fill="slate"
        title="Not available for your role"
        message="Ask an administrator to do this, or to change your role."
      >
        <Button label="Go to voyages" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
