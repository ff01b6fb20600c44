import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export interface FieldTexts {
  label: string;
  /** Amber text beside the label, such as "Needed to board". */
  warning?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
}

export function FieldLayout({
  label,
  warning,
  hint,
  error,
  children,
}: FieldTexts & { children: ReactNode }): ReactNode {
  const message = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="caption" font="bold">
          {label}
        </AppText>
        {warning ? (
          <AppText variant="caption" font="bold" color="amber">
            {warning}
          </AppText>
        ) : null}
      </View>
      {children}
      {message ? (
        <AppText variant="caption" color={error ? "red" : "secondaryText"} style={styles.message}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + SPACING.xxs },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
  },
  message: { paddingHorizontal: SPACING.xxs },
});
