import { useFormContext, useWatch } from "react-hook-form";
import { getNextKeyProps } from "@/components/form/getNextKeyProps";
import type { TextFieldProps } from "@/components/form/TextField";
import { FIELD_LABELS } from "@/constants/labels";
import type { PassengerFormField, PassengerFormValues } from "@/domain/schemas/passengerForm";
import { REQUIRED_FIELDS } from "@/domain/status/requiredFields";

export const MISSING_VALUE_WARNING = "Needed to board";

const LABELS = { ...FIELD_LABELS, accompanyingAdult: "Accompanying adult" };

export interface SectionProps {
  /** The field that has the focus when the form opens. An unknown name focuses nothing. */
  focusedField?: string;
}

interface FieldPropGetters {
  getFieldProps(name: PassengerFormField): Pick<TextFieldProps, "name" | "label" | "warning" | "autoFocus">;
  /** The return key moves to `nextField`. */
  getTextFieldProps(name: PassengerFormField, nextField: PassengerFormField): TextFieldProps;
}

/** Returns the getters for the props that all fields of the passenger form derive from their name. */
export function useFieldProps(focusedField: SectionProps["focusedField"]): FieldPropGetters {
  const { control, setFocus } = useFormContext<PassengerFormValues>();
  const missingFields: string[] = useWatch({
    control,
    compute: (values) => REQUIRED_FIELDS.filter((field) => values[field].trim() === ""),
  });

  const getFieldProps: FieldPropGetters["getFieldProps"] = (name) => ({
    name,
    label: LABELS[name],
    warning: missingFields.includes(name) ? MISSING_VALUE_WARNING : undefined,
    autoFocus: name === focusedField,
  });

  return {
    getFieldProps,
    getTextFieldProps: (name, nextField) => ({
      ...getFieldProps(name),
      "aria-label": LABELS[name],
      autoComplete: "off",
      autoCorrect: false,
      ...getNextKeyProps(() => setFocus(nextField)),
    }),
  };
}
