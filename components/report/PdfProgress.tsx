import type { ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { PaperDrawing } from "@/components/report/PaperDrawing";
import type { ReportKind } from "@/components/report/reportKinds";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

const TITLE = "Making the PDF";

export function PdfProgress({ kind, message }: { kind: ReportKind; message: string }): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(TITLE);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PaperDrawing kind={kind} scale={1.5} />
      <View style={styles.title}>
        <ActivityIndicator color={colors.primary} />
        <AppText role="heading" variant="headline" style={styles.titleText}>
          {TITLE}
        </AppText>
      </View>
      <AppText variant="secondary" color="secondaryText" isCentered>
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  title: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingTop: SPACING.lg },
  titleText: { flexShrink: 1 },
});
