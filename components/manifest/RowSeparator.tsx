import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

export function RowSeparator(): ReactNode {
  return <View style={[styles.separator, { backgroundColor: useTheme().colors.border }]} />;
}

const styles = StyleSheet.create({
  separator: { height: 1, marginHorizontal: SCREEN_MARGIN },
});
