import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import Pdf from "react-native-pdf";
import type { PdfViewerProps } from "@/adapters/interfaces/pdfTools";
import { redactFileError } from "@/adapters/pdf/redactFileError";
import { SPACING } from "@/constants/layout";

const FIT_WIDTH_POLICY = 0;
const MAX_ZOOM_SCALE = 4;

/** The page count comes from the file, because expo-print only estimates it on Android. */
export function PdfViewer({ pdfFile, backgroundColor, onPageChange, onError }: PdfViewerProps): ReactNode {
  return (
    <Pdf
      // Without `cache`, the library reads a file URI in place and leaves no copy.
      source={{ uri: pdfFile.uri }}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_ZOOM_SCALE}
      spacing={SPACING.md}
      trustAllCerts={false}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(pageCount) => onPageChange({ pageNumber: 1, pageCount })}
      onPageChanged={(pageNumber, pageCount) => onPageChange({ pageNumber, pageCount })}
      onError={(error) => onError(redactFileError("PdfViewer", error))}
      style={[styles.viewer, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
