import { THEME_COLORS, TONES } from "@/constants/colors";
import { PAPER } from "@/constants/paper";
import { html } from "@/reports/html";
import {
  CELL_PADDING,
  CONTENT_WIDTH,
  GLYPH_INDENT,
  PRINT_TEXT_STYLES,
  ROW_BORDER_WIDTH,
  SECTION_GAP,
} from "@/reports/layout/metrics";

const GLYPH_SIZE = 13;
const colors = THEME_COLORS.light;

const TEXT_RULES = Object.entries(PRINT_TEXT_STYLES).map(
  ([variant, { fontSize, lineHeight, fontWeight }]) =>
    html`.${variant} { font-size: ${fontSize}px; line-height: ${lineHeight}px; font-weight: ${fontWeight}; }`
);
const TONE_RULES = Object.entries(TONES).map(
  ([tone, { content, container }]) =>
    html`.tile.${tone} { color: ${colors[content]}; background: ${colors[container]}; }`
);

/** WebKit prints fewer pixels per point than Chromium. It shrinks a body of fixed width to the same scale. */
export const STYLE_SHEET = html`<style>
  @page { size: A4; margin: ${PAPER.margin}pt; }
  * { box-sizing: border-box; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    width: ${CONTENT_WIDTH}px;
    margin: 0;
    color: ${colors.text};
    font-family: Roboto, "Helvetica Neue", Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  .page + .page { break-before: page; }
  section:not(:last-child) { padding-bottom: ${SECTION_GAP}px; }
  p { margin: 0; padding: 0 ${CELL_PADDING.horizontal}px; }
  ${TEXT_RULES}
  .title { letter-spacing: -0.4px; }
  .label, footer { color: ${colors.secondaryText}; }
  .multiline { white-space: pre-wrap; tab-size: 2; unicode-bidi: plaintext; }
  .flag bdi { padding: 0 4px; border: 1px solid; border-radius: 3px; background: ${colors.background}; }
  .glyph { width: ${GLYPH_SIZE}px; height: ${GLYPH_SIZE}px; margin: 1px ${GLYPH_INDENT - GLYPH_SIZE}px 0 0; vertical-align: top; }
  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  tr { break-inside: avoid; }
  td { padding: ${CELL_PADDING.vertical}px 0; border-bottom: ${ROW_BORDER_WIDTH}px solid ${colors.border}; vertical-align: top; }
  thead td { border-color: ${colors.text}; }
  .highlighted td { background: ${colors.inset}; }
  .fields { border-top: ${ROW_BORDER_WIDTH}px solid ${colors.border}; }
  .row { display: flex; justify-content: space-between; align-items: flex-start; }
  .tile { align-items: center; border-radius: 10px; }
  ${TONE_RULES}
  .centered { text-align: center; }
  .centered svg, .signature { display: block; margin: 0 auto; }
  .brand { color: ${colors.primary}; }
  .document-type { text-transform: uppercase; letter-spacing: 0.8px; }
  .signature { margin: 0 ${CELL_PADDING.horizontal}px; padding: 6px 0; border-bottom: 1px solid; object-fit: contain; object-position: left; }
</style>`;
