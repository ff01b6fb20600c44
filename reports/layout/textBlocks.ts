import { sumBy } from "es-toolkit";
import type { Status } from "@/domain/schemas/status";
import { renderStatusGlyph } from "@/reports/drawings";
import { html } from "@/reports/html";
import {
  CELL_PADDING,
  CONTENT_WIDTH,
  GLYPH_INDENT,
  PRINT_TEXT_STYLES,
  type PrintTextVariant,
} from "@/reports/layout/metrics";
import type { Block, Section } from "@/reports/layout/paginateSections";
import { wrapText } from "@/reports/layout/wrapText";

const BOLD_WEIGHT = 700;
const BOLD_WIDTH_FACTOR = 1.08;
const LEFT_TO_RIGHT_MARK = "\u200e";

export interface Paragraph {
  text: string;
  /** Defaults to `body`. */
  variant?: PrintTextVariant;
  /** Draws the glyph of this status before the text. */
  status?: Status;
}

/** Joins `parts` with a separator. The marks stop a right-to-left name from reordering the date beside it. */
export function joinParts(parts: string[]): string {
  return parts.map((part) => LEFT_TO_RIGHT_MARK + part).join(" · ");
}

function wrapParagraph({ text, variant = "body", status }: Paragraph, width: number): string[] {
  const textWidth = width - 2 * CELL_PADDING.horizontal - (status ? GLYPH_INDENT : 0);
  const { fontSize, fontWeight } = PRINT_TEXT_STYLES[variant];
  return wrapText(text, textWidth / fontSize / (fontWeight >= BOLD_WEIGHT ? BOLD_WIDTH_FACTOR : 1));
}

function buildParagraphBlock(paragraph: Paragraph, width: number): Block {
  const { text, variant = "body", status } = paragraph;
  const glyph = status ? renderStatusGlyph(status) : null;
  return {
    content: html`<p class="${variant}">${glyph}<bdi>${text}</bdi></p>`,
    height: wrapParagraph(paragraph, width).length * PRINT_TEXT_STYLES[variant].lineHeight,
  };
}

export function stackBlocks(blocks: Block[]): Block {
  return {
    content: html`${blocks.map(({ content }) => content)}`,
    height: sumBy(blocks, ({ height }) => height),
  };
}

export function buildTextBlock(paragraphs: Paragraph[], width = CONTENT_WIDTH): Block {
  return stackBlocks(paragraphs.map((paragraph) => buildParagraphBlock(paragraph, width)));
}

export function buildHeadingBlock(title: string | undefined): Block {
  return buildTextBlock(title ? [{ text: title, variant: "heading" }] : []);
}

/** Returns a section for `text` of any length. It keeps line breaks and repeats `title` on each page. */
export function buildProseSection(title: string, text: string): Section {
  const heading = buildHeadingBlock(title);
  const lines = text === "" ? [] : wrapParagraph({ text }, CONTENT_WIDTH);
  return {
    blocks: lines.map((line) => ({ content: html`${line}`, height: PRINT_TEXT_STYLES.body.lineHeight })),
    headerHeight: heading.height,
    render: (contents) => html`${heading.content}<p class="body multiline">${contents}</p>`,
  };
}
