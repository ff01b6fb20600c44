import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FilterToggle } from "@/components/FilterToggle";
import { FieldLayout } from "@/components/form/FieldLayout";
import { SPACING } from "@/constants/layout";

export type Options<Value> = readonly (readonly [value: Value, label: string])[];

interface Props<Value> {
  label: string;
  options: Options<Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionPicker<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <FieldLayout label={label}>
      <View style={styles.options}>
        {options.map(([optionValue, optionLabel]) => (
          <FilterToggle
            key={optionLabel}
            label={optionLabel}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
