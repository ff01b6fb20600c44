import { Children, isValidElement, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A flat card that draws a divider between its direct children. */
export function Group({ children, style }: Props): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, { backgroundColor: colors.card, borderColor: colors.border }, style]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.dividedRow, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { overflow: "hidden", borderWidth: 1, borderRadius: RADIUS.card },
  dividedRow: { borderTopWidth: 1 },
});
