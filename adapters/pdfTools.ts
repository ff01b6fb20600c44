import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { type FilePrintOptions, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { PdfTools } from "@/adapters/interfaces/pdfTools";
import { PdfViewer } from "@/adapters/pdf/PdfViewer";
import { redactFileError } from "@/adapters/pdf/redactFileError";
import { PRINT_DIRECTORY_NAME } from "@/adapters/temporaryFiles";
import { PAPER } from "@/constants/paper";

const { width, height, margin } = PAPER;

const PRINT_OPTIONS: FilePrintOptions = {
  width,
  height,
  // iOS only. Android takes the margins from the document's @page rule.
  margins: { top: margin, right: margin, bottom: margin, left: margin },
  // Android only. Otherwise its WebView applies the user's font scale to the printed text.
  textZoom: 100,
};

export const pdfTools: PdfTools = {
  async createPdf(html, fileName) {
    try {
      const { uri } = await printToFileAsync({ ...PRINT_OPTIONS, html });
      // Each PDF has its own directory, because another app may still be reading an earlier one of the same name.
      const directory = new Directory(Paths.cache, PRINT_DIRECTORY_NAME, randomUUID());
      directory.create({ intermediates: true });
      const file = new File(uri);
      await file.move(directory);
      file.rename(fileName);
      return { uri: file.uri, fileName };
    } catch (error) {
      throw redactFileError("createPdf", error);
    }
  },

  deletePdf({ uri }) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },

  async sharePdf({ uri, fileName }) {
    try {
      await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: fileName });
    } catch (error) {
      throw redactFileError("sharePdf", error);
    }
  },

  PdfViewer,
};
