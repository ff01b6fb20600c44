import { zodResolver } from "@hookform/resolvers/zod";
import { pick, pickBy } from "es-toolkit";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import type { Confirmation } from "@/adapters/interfaces/controls";
import { editStaffUser } from "@/commands/staffCommands";
import { FormScreen } from "@/components/form/FormScreen";
import type { AccountProps } from "@/components/staff/AccountLoader";
import { EMAIL_TAKEN_ERROR, NameAndEmailFields } from "@/components/staff/NameAndEmailFields";
import { RoleField } from "@/components/staff/RoleField";
import { LAST_ADMIN_MESSAGE } from "@/components/staff/roles";
import { StaffOfflineBanner } from "@/components/staff/StaffOfflineBanner";
import { newStaffUserSchema, type Role, type StaffUser } from "@/domain/schemas/staffUser";
import { useAdapters } from "@/hooks/useServices";
import { useStaffCacheUpdate } from "@/hooks/useStaffUsers";

const formSchema = newStaffUserSchema.omit({ password: true });

const OWN_DEMOTION_CONFIRMATION: Confirmation = {
  title: "Give up your administrator role?",
  message: "You will no longer manage voyages or staff. Only another administrator can give the role back.",
  confirmLabel: "Change role",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

export function EditAccountForm({ user, isOwnAccount, isLastAdmin }: AccountProps): ReactNode {
  const { dialogs } = useAdapters();
  const updateStaffCache = useStaffCacheUpdate();
  // Only the values that differ from these are sent, so that another administrator's edit is not reverted.
  const [initialValues] = useState(pick(user, formSchema.keyof().options));
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: initialValues });

  function isOwnDemotion(role: Role): boolean {
    return isOwnAccount && role !== "admin";
  }

  function handleSaved(savedUser: StaffUser): void {
    if (isOwnDemotion(savedUser.role)) {
      router.dismissTo("/settings");
    } else {
      updateStaffCache(savedUser);
      router.back();
    }
  }

  return (
    <FormScreen
      form={form}
      title="Edit account"
      subtitle={initialValues.displayName}
      submitLabel="Save"
      errorTitle="Account not saved"
      fieldErrors={{
        emailTaken: EMAIL_TAKEN_ERROR,
        lastActiveAdmin: { name: "role", message: LAST_ADMIN_MESSAGE },
      }}
      confirmSave={async ({ role }) =>
        !isOwnDemotion(role) || (await dialogs.requestConfirmation(OWN_DEMOTION_CONFIRMATION))
      }
      saveSubmission={(services, values) => {
        const update = pickBy(values, (value, field) => value !== initialValues[field]);
        return editStaffUser(services, user.id, update);
      }}
      onSaved={handleSaved}
    >
      <StaffOfflineBanner />
      <NameAndEmailFields />
      <RoleField isLastAdmin={isLastAdmin} />
    </FormScreen>
  );
}
