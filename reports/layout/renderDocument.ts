import { APP_NAME } from "@/constants/labels";
import { html } from "@/reports/html";
import { CONTENT_HEIGHT, CONTENT_WIDTH } from "@/reports/layout/metrics";
import { paginateSections, type Section } from "@/reports/layout/paginateSections";
import { STYLE_SHEET } from "@/reports/layout/styleSheet";
import { buildTextBlock, joinParts } from "@/reports/layout/textBlocks";

const PAGE_NUMBER_WIDTH = 120;
const FOOTER_TEXT_WIDTH = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;

/** Returns an HTML document that can load nothing and run no script. `titleParts` are in the footer of each page. */
export function renderDocument(titleParts: string[], sections: Section[]): string {
  const title = joinParts([APP_NAME, ...titleParts]);
  const footer = buildTextBlock([{ text: title, variant: "caption" }], FOOTER_TEXT_WIDTH);
  const bodyHeight = CONTENT_HEIGHT - footer.height;
  const pages = paginateSections(sections, bodyHeight).map(
    (content, index, { length: pageCount }) => html`<div class="page">
      <div style="min-height: ${bodyHeight}px">${content}</div>
      <footer class="row">
        <div style="width: ${FOOTER_TEXT_WIDTH}px">${footer.content}</div>
        <p class="caption">Page ${index + 1} of ${pageCount}</p>
      </footer>
    </div>`
  );
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>${pages}</body>
    </html>`.toString();
}
