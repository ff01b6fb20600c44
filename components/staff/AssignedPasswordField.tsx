import type { ReactNode } from "react";
import { PasswordField } from "@/components/form/PasswordField";
import type { TextFieldProps } from "@/components/form/TextField";
import { MIN_PASSWORD_LENGTH } from "@/domain/schemas/staffUser";

/** Edits `password` for another person. Autofill is off, so that the administrator's own login is not offered. */
export function AssignedPasswordField(props: Pick<TextFieldProps, "label" | "autoFocus">): ReactNode {
  return (
    <PasswordField
      name="password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. No e-mail is sent, so pass it on yourself. They can change it in Settings.`}
      autoComplete="off"
      enterKeyHint="done"
      {...props}
    />
  );
}
