import { chunk, memoize } from "es-toolkit";
import { html } from "@/reports/html";
import { CELL_PADDING, CONTENT_WIDTH, ROW_BORDER_WIDTH } from "@/reports/layout/metrics";
import type { Block, Section } from "@/reports/layout/paginateSections";
import { buildHeadingBlock, buildTextBlock, type Paragraph } from "@/reports/layout/textBlocks";

const FIELD_COLUMN_COUNT = 4;

export interface Column<Row> {
  label: string;
  /** The widths of a table's columns add up to `CONTENT_WIDTH`. */
  width: number;
  getParagraphs(row: Row): Paragraph[];
  /** Rows with equal keys share one rendered cell, so the key must cover every input of `getParagraphs`. */
  getCacheKey?(row: Row): string | number | null;
}

interface Table<Row> {
  title?: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  /** Printed in place of the rows if there are none. */
  emptyText: string;
  isHighlighted?(row: Row): boolean;
}

export interface Field {
  label: string;
  value: Paragraph;
}

function buildCellBlock(paragraphs: Paragraph[], width: number): Block {
  const { content, height } = buildTextBlock(paragraphs, width);
  return { content: html`<td>${content}</td>`, height };
}

function buildRowBlock(cells: Block[], className = ""): Block {
  return {
    content: html`<tr class="${className}">${cells.map(({ content }) => content)}</tr>`,
    height: Math.max(...cells.map(({ height }) => height)) + 2 * CELL_PADDING.vertical + ROW_BORDER_WIDTH,
  };
}

function createCellBuilder<Row>({ width, getParagraphs, getCacheKey }: Column<Row>): (row: Row) => Block {
  function buildCell(row: Row): Block {
    return buildCellBlock(getParagraphs(row), width);
  }
  return getCacheKey ? memoize(buildCell, { getCacheKey }) : buildCell;
}

/** Returns a section that repeats the title and the column labels on each page. */
export function buildTableSection<Row>({
  title,
  columns,
  rows,
  emptyText,
  isHighlighted,
}: Table<Row>): Section {
  const heading = buildHeadingBlock(title);
  const headerRow = buildRowBlock(
    columns.map(({ label, width }) => buildCellBlock([{ text: label, variant: "label" }], width))
  );
  const cellBuilders = columns.map(createCellBuilder);
  const rowBlocks = rows.map((row) =>
    buildRowBlock(
      cellBuilders.map((buildCell) => buildCell(row)),
      isHighlighted?.(row) ? "highlighted" : ""
    )
  );
  const emptyCell = buildTextBlock([{ text: emptyText }]);
  const emptyRow = {
    ...buildRowBlock([emptyCell]),
    content: html`<tr><td colspan="${columns.length}">${emptyCell.content}</td></tr>`,
  };
  return {
    blocks: rows.length > 0 ? rowBlocks : [emptyRow],
    headerHeight: heading.height + headerRow.height,
    render: (contents) => html`${heading.content}
      <table>
        <colgroup>${columns.map(({ width }) => html`<col style="width: ${width}px">`)}</colgroup>
        <thead>${headerRow.content}</thead>
        <tbody>${contents}</tbody>
      </table>`,
  };
}

/** Returns a grid in which each value is below its label. */
export function buildFieldSection(fields: Field[], title?: string): Section {
  const heading = buildHeadingBlock(title);
  const cells = fields.map(({ label, value }) =>
    buildCellBlock([{ text: label, variant: "label" }, value], CONTENT_WIDTH / FIELD_COLUMN_COUNT)
  );
  return {
    blocks: chunk(cells, FIELD_COLUMN_COUNT).map((rowCells) => buildRowBlock(rowCells)),
    headerHeight: heading.height + ROW_BORDER_WIDTH,
    render: (contents) => html`${heading.content}<table class="fields">${contents}</table>`,
  };
}
