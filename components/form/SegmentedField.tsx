import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { FieldLayout, type FieldTexts } from "@/components/form/FieldLayout";
import { SegmentedControl } from "@/components/form/SegmentedControl";
import { useAutoFocus } from "@/components/form/useAutoFocus";

interface Props extends Omit<FieldTexts, "error"> {
  /** The name of a string value in the enclosing `FormProvider`. */
  name: string;
  options: readonly { value: string; label: string }[];
  autoFocus?: boolean;
}

export function SegmentedField({ name, options, autoFocus = false, ...texts }: Props): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name });
  const { viewRef, isFocused } = useAutoFocus(autoFocus, texts.label);
  return (
    <FieldLayout {...texts} error={error?.message}>
      <View ref={viewRef} collapsable={false}>
        <SegmentedControl
          label={texts.label}
          options={options}
          value={value}
          onChange={onChange}
          isHighlighted={isFocused}
        />
      </View>
    </FieldLayout>
  );
}
