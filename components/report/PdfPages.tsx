import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { PagePosition, PdfViewerProps } from "@/adapters/interfaces/pdfTools";
import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/layout";
import { useAdapters } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

export function PdfPages({ pdfFile, onError }: Pick<PdfViewerProps, "pdfFile" | "onError">): ReactNode {
  const { colors } = useTheme();
  const { PdfViewer } = useAdapters().pdfTools;
  const [position, setPosition] = useState<PagePosition | null>(null);
  return (
    <>
      <View style={styles.viewer}>
        <PdfViewer
          pdfFile={pdfFile}
          backgroundColor={colors.inset}
          onPageChange={setPosition}
          onError={onError}
        />
      </View>
      <AppText variant="caption" font="bold" color="primary" isCentered isTabular style={styles.position}>
        {position ? `Page ${position.pageNumber} of ${position.pageCount}` : "Opening…"}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
  position: { paddingVertical: SPACING.md },
});
