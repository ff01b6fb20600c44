import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

export function LoadingState({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.content}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText variant="secondary" color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.lg, padding: SPACING.xxl },
});
