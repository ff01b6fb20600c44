import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { changeOwnPassword } from "@/commands/staffCommands";
import { Banner } from "@/components/Banner";
import { FormScreen } from "@/components/form/FormScreen";
import { getNextKeyProps } from "@/components/form/getNextKeyProps";
import { PasswordField } from "@/components/form/PasswordField";
import { OfflineBanner } from "@/components/OfflineBanner";
import { TOO_MANY_ATTEMPTS_MESSAGE } from "@/constants/labels";
import { passwordFormSchema } from "@/domain/schemas/passwordForm";
import { MIN_PASSWORD_LENGTH } from "@/domain/schemas/staffUser";
import { useAdapters } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { useSyncFailure } from "@/hooks/useSyncFailure";

const FIELD_ERRORS = {
  wrongPassword: { name: "currentPassword", message: "This is not your current password" },
  tooManyAttempts: { name: "currentPassword", message: TOO_MANY_ATTEMPTS_MESSAGE },
} as const;

export function ChangePasswordForm(): ReactNode {
  const { dialogs } = useAdapters();
  const { user } = useSession();
  const isOffline = useSyncFailure() === "offline";
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { currentPassword: "", newPassword: "", repeatedPassword: "" },
  });

  return (
    <FormScreen
      form={form}
      title="Change password"
      subtitle={user.email}
      submitLabel="Save password"
      errorTitle="Password not changed"
      fieldErrors={FIELD_ERRORS}
      saveSubmission={changeOwnPassword}
      onSaved={() => {
        router.back();
        dialogs.showMessage("Password changed", "Use the new one the next time you sign in.");
      }}
    >
      {isOffline ? (
        <OfflineBanner message="Connect to change your password." />
      ) : (
        <Banner
          icon="phone-portrait"
          title="You stay signed in here."
          message="Your other phones will be signed out."
        />
      )}
      <PasswordField
        name="currentPassword"
        label="Current password"
        hint="Forgotten it? An administrator can reset it."
        autoComplete="current-password"
        autoFocus
        {...getNextKeyProps(() => form.setFocus("newPassword"))}
      />
      <PasswordField
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        icon="key-outline"
        autoComplete="new-password"
        {...getNextKeyProps(() => form.setFocus("repeatedPassword"))}
      />
      <PasswordField
        name="repeatedPassword"
        label="Repeat new password"
        icon="key-outline"
        autoComplete="new-password"
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
