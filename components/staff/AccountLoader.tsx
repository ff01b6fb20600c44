import { router } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { PermissionGuard } from "@/components/PermissionGuard";
import { Screen } from "@/components/Screen";
import { StaffLoader } from "@/components/staff/StaffLoader";
import { isLastActiveAdmin } from "@/domain/administrators";
import type { StaffUser } from "@/domain/schemas/staffUser";
import { useSession } from "@/hooks/useSession";

export interface AccountProps {
  user: StaffUser;
  isOwnAccount: boolean;
  isLastAdmin: boolean;
}

interface Props {
  userId: string;
  screen: ComponentType<AccountProps>;
}

function AccountNotFound(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="person-remove"
        fill="slate"
        title="Account not found"
        message="Choose an account from the list."
      >
        <Button label="Go to staff accounts" onPress={() => router.dismissTo("/accounts")} />
      </EmptyState>
    </Screen>
  );
}

/** Renders `screen` for an administrator, once the account of `userId` has loaded. */
export function AccountLoader({ userId, screen: AccountScreen }: Props): ReactNode {
  const isOwnAccount = useSession().user.id === userId;
  return (
    <PermissionGuard permission="manageStaff">
      <StaffLoader>
        {(users) => {
          const user = users.find(({ id }) => id === userId);
          return user ? (
            <AccountScreen
              key={userId}
              user={user}
              isOwnAccount={isOwnAccount}
              isLastAdmin={isLastActiveAdmin(user, users)}
            />
          ) : (
            <AccountNotFound />
          );
        }}
      </StaffLoader>
    </PermissionGuard>
  );
}
