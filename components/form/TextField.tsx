import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { FieldLayout, type FieldTexts } from "@/components/form/FieldLayout";
import { Input, type InputProps } from "@/components/form/Input";

export interface TextFieldProps
  extends Omit<FieldTexts, "error">,
    Omit<InputProps, "ref" | "value" | "onChangeText" | "onBlur"> {
  /** The name of a string value in the enclosing `FormProvider`. */
  name: string;
}

export function TextField({ name, label, warning, hint, ...inputProps }: TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  return (
    <FieldLayout label={label} warning={warning} hint={hint} error={error?.message}>
      <Input
        aria-label={label}
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
      />
    </FieldLayout>
  );
}
