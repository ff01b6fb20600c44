import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard } from "react-native";
import { FieldLayout } from "@/components/form/FieldLayout";
import { Input } from "@/components/form/Input";
import type { TextFieldProps } from "@/components/form/TextField";
import { IconButton } from "@/components/IconButton";
import { ICON_SIZE } from "@/constants/layout";
import { type IsoDate, toIsoDate } from "@/domain/dates";
import { typedDateSchema } from "@/domain/schemas/typedDate";
import { formatDate } from "@/formatting/dates";
import { useAdapters } from "@/hooks/useServices";

interface Props extends TextFieldProps {
  /** Limits the picker. The form's schema must limit the typed text. */
  maximumDate?: IsoDate;
}

/** The form value is the visible text: initialize it with `formatDate`, and parse it with `typedDateSchema`. */
export function DateField({ name, label, warning, hint, maximumDate, ...inputProps }: Props): ReactNode {
  const { clock, DatePicker } = useAdapters();
  const [initialPickerDate, setInitialPickerDate] = useState<IsoDate | null>(null);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const typedDate = typedDateSchema.safeParse(value).data;
  const accessibleName = inputProps["aria-label"] ?? label;

  function openPicker(): void {
    const date = typedDate ?? toIsoDate(clock.getCurrentTime());
    Keyboard.dismiss();
    setInitialPickerDate(maximumDate && date > maximumDate ? maximumDate : date);
  }

  function selectDate(date: IsoDate): void {
    setInitialPickerDate(null);
    onChange(formatDate(date));
  }

  function handleBlur(): void {
    if (typedDate) {
      onChange(formatDate(typedDate));
    }
    onBlur();
  }

  return (
    <FieldLayout label={label} warning={warning} hint={hint} error={error?.message}>
      <Input
        aria-label={label}
        placeholder="dd mmm yyyy"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={handleBlur}
        isInvalid={error !== undefined}
        trailing={
          <IconButton
            label={`${accessibleName}: open calendar`}
            icon="calendar-outline"
            size={ICON_SIZE.md}
            onPress={openPicker}
          />
        }
      />
      {initialPickerDate ? (
        <DatePicker
          title={accessibleName}
          initialDate={initialPickerDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setInitialPickerDate(null)}
        />
      ) : null}
    </FieldLayout>
  );
}
