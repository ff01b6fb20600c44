import type { ReactNode } from "react";
import { View } from "react-native";
import type { PdfFile, PdfTools, PdfViewerProps } from "@/adapters/interfaces/pdfTools";

/** Send its events with `fireEvent(screen.getByTestId("pdf-viewer"), "pageChange", position)`. */
function FakePdfViewer({ pdfFile }: PdfViewerProps): ReactNode {
  return <View testID="pdf-viewer" aria-label={pdfFile.fileName} />;
}

export class FakePdfTools implements PdfTools {
  readonly createPdf = jest.fn(
    (_html: string, fileName: string): Promise<PdfFile> =>
      Promise.resolve({ uri: `file:///${fileName}`, fileName })
  );
  readonly deletePdf = jest.fn();
  readonly sharePdf = jest.fn().mockResolvedValue(undefined);
  readonly PdfViewer = FakePdfViewer;
}
