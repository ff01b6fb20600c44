import { delay, noop } from "es-toolkit";
import type { PdfTools } from "@/adapters/interfaces/pdfTools";
import { SimulatedPdfViewer } from "@/dev/adapters/pdf/SimulatedPdfViewer";
import { openSimulatedShareSheet } from "@/dev/adapters/pdf/SimulatedShareSheet";
import { createSimulatedPdfFile } from "@/dev/adapters/pdf/simulatedPdfFile";
import { simulationStore } from "@/dev/simulationStore";

const PRINT_DURATION_MS = 700;

export const simulatedPdfTools: PdfTools = {
  async createPdf(html, fileName) {
    await delay(PRINT_DURATION_MS);
    if (simulationStore.getState().storageFault === "write") {
      throw new Error("Simulated storageFault: write");
    }
    return createSimulatedPdfFile(html, fileName);
  },
  deletePdf: noop,
  sharePdf: openSimulatedShareSheet,
  PdfViewer: SimulatedPdfViewer,
};
