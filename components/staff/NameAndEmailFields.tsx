import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { EmailField } from "@/components/form/EmailField";
import { getNextKeyProps } from "@/components/form/getNextKeyProps";
import { TextField } from "@/components/form/TextField";

export const EMAIL_TAKEN_ERROR = {
  name: "email",
  message: "This e-mail address already has an account",
} as const;

interface Props {
  autoFocus?: boolean;
  /** The field to which the return key moves from the e-mail address. */
  nextField?: string;
}

/** Edits `displayName` and `email` in the enclosing `FormProvider`. */
export function NameAndEmailFields({ autoFocus, nextField }: Props): ReactNode {
  const { setFocus } = useFormContext();
  return (
    <>
      <TextField
        name="displayName"
        label="Name"
        icon="person-outline"
        placeholder="Full name"
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...getNextKeyProps(() => setFocus("email"))}
      />
      <EmailField
        autoComplete="off"
        {...(nextField ? getNextKeyProps(() => setFocus(nextField)) : { enterKeyHint: "done" })}
      />
    </>
  );
}
