// Lengths in CSS pixels. The style sheet and the pagination both derive from them.
import { PAPER, PIXELS_PER_POINT } from "@/constants/paper";

/** Absorbs the rounding of the page size, which would otherwise add a blank page after each full one. */
const HEIGHT_TOLERANCE = 10;

export const CONTENT_WIDTH = Math.floor((PAPER.width - 2 * PAPER.margin) * PIXELS_PER_POINT);
export const CONTENT_HEIGHT =
  Math.floor((PAPER.height - 2 * PAPER.margin) * PIXELS_PER_POINT) - HEIGHT_TOLERANCE;

export const SECTION_GAP = 14;
export const CELL_PADDING = { horizontal: 5, vertical: 4 };
export const ROW_BORDER_WIDTH = 1;
export const GLYPH_INDENT = 17;

export const PRINT_TEXT_STYLES = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: 800 },
  heading: { fontSize: 14, lineHeight: 22, fontWeight: 700 },
  large: { fontSize: 12, lineHeight: 17, fontWeight: 400 },
  body: { fontSize: 11, lineHeight: 15, fontWeight: 400 },
  strong: { fontSize: 11, lineHeight: 15, fontWeight: 700 },
  caption: { fontSize: 10, lineHeight: 15, fontWeight: 400 },
  label: { fontSize: 10, lineHeight: 15, fontWeight: 700 },
  flag: { fontSize: 10, lineHeight: 16, fontWeight: 800 },
};
export type PrintTextVariant = keyof typeof PRINT_TEXT_STYLES;
