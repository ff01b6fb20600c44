import { zodResolver } from "@hookform/resolvers/zod";
import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { editStaffUser } from "@/commands/staffCommands";
import { Banner } from "@/components/Banner";
import { FormScreen } from "@/components/form/FormScreen";
import type { AccountProps } from "@/components/staff/AccountLoader";
import { AssignedPasswordField } from "@/components/staff/AssignedPasswordField";
import { StaffOfflineBanner } from "@/components/staff/StaffOfflineBanner";
import { newStaffUserSchema } from "@/domain/schemas/staffUser";
import { useAdapters } from "@/hooks/useServices";

const formSchema = newStaffUserSchema.pick({ password: true });

export function ResetPasswordForm({ user, isOwnAccount }: AccountProps): ReactNode {
  const { dialogs } = useAdapters();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: "" } });

  // A reset would end the administrator's own session; a change keeps it.
  if (isOwnAccount) {
    return <Redirect href="/password" />;
  }
  return (
    <FormScreen
      form={form}
      title="Reset password"
      subtitle={user.displayName}
      submitLabel="Set new password"
      errorTitle="Password not reset"
      saveSubmission={(services, update) => editStaffUser(services, user.id, update)}
      onSaved={() => {
        router.back();
        dialogs.showMessage("Password reset", `Give the new password to ${user.displayName}.`);
      }}
    >
      <StaffOfflineBanner />
      <Banner
        icon="log-out"
        title="This signs them out on every phone."
        message="Changes that they have not synced are kept."
      />
      <AssignedPasswordField label="New password" autoFocus />
    </FormScreen>
  );
}
