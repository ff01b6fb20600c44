import type { ComponentType } from "react";

export interface PdfFile {
  uri: string;
  fileName: string;
}

export interface PagePosition {
  /** Starts at 1. */
  pageNumber: number;
  pageCount: number;
}

/** The viewer fills its parent and scrolls vertically. */
export interface PdfViewerProps {
  pdfFile: PdfFile;
  /** Shown around and between the pages. */
  backgroundColor: string;
  /** Called after loading, and whenever another page scrolls into view. */
  onPageChange(position: PagePosition): void;
  onError(error: unknown): void;
}

export interface PdfTools {
  /** Prints `html` on `PAPER`, to a file that `TemporaryFiles.deleteAll` deletes. */
  createPdf(html: string, fileName: string): Promise<PdfFile>;
  deletePdf(pdfFile: PdfFile): void;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  sharePdf(pdfFile: PdfFile): Promise<void>;
  PdfViewer: ComponentType<PdfViewerProps>;
}
