import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { addStaffUser } from "@/commands/staffCommands";
import { FormScreen } from "@/components/form/FormScreen";
import { AssignedPasswordField } from "@/components/staff/AssignedPasswordField";
import { EMAIL_TAKEN_ERROR, NameAndEmailFields } from "@/components/staff/NameAndEmailFields";
import { RoleField } from "@/components/staff/RoleField";
import { StaffOfflineBanner } from "@/components/staff/StaffOfflineBanner";
import { type NewStaffUser, newStaffUserSchema } from "@/domain/schemas/staffUser";
import { useStaffCacheUpdate } from "@/hooks/useStaffUsers";

const INITIAL_VALUES: NewStaffUser = { displayName: "", email: "", password: "", role: "agent" };

export function NewAccountForm(): ReactNode {
  const updateStaffCache = useStaffCacheUpdate();
  const form = useForm({
    resolver: zodResolver(newStaffUserSchema),
    defaultValues: INITIAL_VALUES,
  });
  return (
    <FormScreen
      form={form}
      title="New staff member"
      submitLabel="Add account"
      errorTitle="Account not added"
      fieldErrors={{ emailTaken: EMAIL_TAKEN_ERROR }}
      saveSubmission={addStaffUser}
      onSaved={(user) => {
        updateStaffCache(user);
        router.back();
      }}
    >
      <StaffOfflineBanner />
      <NameAndEmailFields autoFocus nextField="password" />
      <AssignedPasswordField label="Password" />
      <RoleField />
    </FormScreen>
  );
}
