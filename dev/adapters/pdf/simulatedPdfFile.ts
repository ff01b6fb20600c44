import type { PdfFile } from "@/adapters/interfaces/pdfTools";
import { FIXED_COLORS } from "@/constants/colors";
import { PAPER, PIXELS_PER_POINT } from "@/constants/paper";

const URI_PREFIX = "data:text/html;charset=utf-8,";
const PAGE_GAP = 28;

export const PAPER_WIDTH = Math.round(PAPER.width * PIXELS_PER_POINT);

/** A browser cannot print to a file without a dialog, so the simulated file holds the HTML in its URI. */
export function createSimulatedPdfFile(html: string, fileName: string): PdfFile {
  return { uri: URI_PREFIX + encodeURIComponent(html), fileName };
}

/** Returns the file's HTML with a style sheet that draws each page as paper on a screen. It prints unchanged. */
export function readPreviewHtml({ uri }: PdfFile, backgroundColor: string): string {
  const previewHead = `<meta name="viewport" content="width=${PAPER_WIDTH}">
    <style media="screen">
      html { background: ${backgroundColor}; scrollbar-width: none; }
      body { display: grid; align-content: center; min-height: 100vh; width: ${PAPER_WIDTH}px; margin: 0 auto; }
      .page { min-height: ${PAPER.height}pt; padding: ${PAPER.margin}pt; background: ${FIXED_COLORS.white}; }
      .page + .page { margin-top: ${PAGE_GAP}px; content-visibility: auto; }
    </style>`;
  return decodeURIComponent(uri.slice(URI_PREFIX.length)).replace("</head>", `${previewHead}</head>`);
}
