import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Confirmation } from "@/adapters/interfaces/controls";
import { editStaffUser } from "@/commands/staffCommands";
import { ActionRow } from "@/components/ActionRow";
import { Button } from "@/components/Button";
import { Group } from "@/components/Group";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import type { AccountProps } from "@/components/staff/AccountLoader";
import { AccountSummary } from "@/components/staff/AccountSummary";
import { LAST_ADMIN_MESSAGE } from "@/components/staff/roles";
import { StaffOfflineBanner } from "@/components/staff/StaffOfflineBanner";
import { formatErrorMessage } from "@/hooks/formatErrorMessage";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";
import { useStaffCacheUpdate } from "@/hooks/useStaffUsers";
import { ApiError } from "@/sync/errors";

function buildDeactivationConfirmation(displayName: string, isOwnAccount: boolean): Confirmation {
  return {
    title: isOwnAccount ? "Deactivate your own account?" : `Deactivate ${displayName}?`,
    message: isOwnAccount
      ? "You are signed out at once. Only another administrator can reactivate you."
      : "They are signed out as soon as their phone connects, and cannot sign in again until you reactivate them. Their check-ins are kept.",
    confirmLabel: "Deactivate",
    isDestructive: true,
  };
}

function describeActivationError(error: unknown): string {
  return error instanceof ApiError && error.code === "lastActiveAdmin"
    ? `${LAST_ADMIN_MESSAGE}.`
    : formatErrorMessage(error);
}

export function AccountDetails({ user, isOwnAccount, isLastAdmin }: AccountProps): ReactNode {
  const { dialogs, haptics } = useAdapters();
  const updateStaffCache = useStaffCacheUpdate();
  const activationCommand = useCommand(editStaffUser, {
    onSuccess: (savedUser) => {
      haptics.playFeedback("success");
      updateStaffCache(savedUser);
    },
    onError: (error) => {
      haptics.playFeedback("error");
      dialogs.showMessage(
        user.active ? "Account not deactivated" : "Account not reactivated",
        describeActivationError(error)
      );
    },
  });

  async function confirmDeactivation(): Promise<void> {
    if (await dialogs.requestConfirmation(buildDeactivationConfirmation(user.displayName, isOwnAccount))) {
      await activationCommand.run(user.id, { active: false });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={isOwnAccount ? "Your account" : "Staff account"} />}
      footer={
        user.active ? null : (
          <Button
            label="Reactivate account"
            icon="lock-open"
            isBusy={activationCommand.isRunning}
            onPress={() => activationCommand.run(user.id, { active: true })}
          />
        )
      }
    >
      <ScreenScrollView>
        <StaffOfflineBanner />
        <AccountSummary user={user} />
        <Group>
          <ActionRow
            title="Edit account"
            description="Name, e-mail and role"
            icon="create"
            fill="blue"
            onPress={() => router.navigate(`/accounts/${user.id}/edit`)}
          />
          <ActionRow
            title={isOwnAccount ? "Change password" : "Reset password"}
            description={isOwnAccount ? "You stay signed in on this phone" : "Set a new one for them"}
            icon="key"
            fill="indigo"
            onPress={() => router.navigate(isOwnAccount ? "/password" : `/accounts/${user.id}/password`)}
          />
          {user.active ? (
            <ActionRow
              title="Deactivate account"
              description={
                activationCommand.isRunning ? "Deactivating…" : "Block sign-in and keep the history"
              }
              icon="person-remove"
              fill="red"
              disabledReason={isLastAdmin ? LAST_ADMIN_MESSAGE : null}
              onPress={confirmDeactivation}
            />
          ) : null}
        </Group>
      </ScreenScrollView>
    </Screen>
  );
}
