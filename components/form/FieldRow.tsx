import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/constants/layout";

/** The width of a short label with its warning, at the default text size. */
const MIN_FIELD_WIDTH = 170;

/** Lays out fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
