import type { ComponentType, ReactNode } from "react";
import { PermissionGuard } from "@/components/PermissionGuard";
import { StaffLoader } from "@/components/staff/StaffLoader";
import { UnavailableScreen } from "@/components/UnavailableScreen";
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
    <UnavailableScreen
      icon="person-remove"
      title="Account not found"
      message="Choose an account from the list."
      exitLink={{ label: "Go to staff accounts", path: "/accounts" }}
    />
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
