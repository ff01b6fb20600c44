import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "@/components/form/TextField";

/** Edits `email` in the enclosing `FormProvider`. */
export function EmailField(props: Omit<TextFieldProps, "name" | "label">): ReactNode {
  return (
    <TextField
      name="email"
      label="E-mail"
      icon="mail-outline"
      placeholder="name@company.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
