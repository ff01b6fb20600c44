import { compact, maxBy, uniq } from "es-toolkit";
import { MAX_COLUMN_COUNT, MAX_HEADER_ROW_NUMBER, MAX_QUOTED_TEXT_LENGTH } from "@/server/import/limits";
import { type ColumnKind, findColumnKind } from "@/server/import/rows/columnHeaders";

const NAME_KINDS: ColumnKind[] = ["surname", "givenNames", "fullName"];
const MIN_RECOGNIZED_COLUMN_COUNT = 2;

export interface Column {
  header: string;
  /** `null` for an ignored column. */
  kind: ColumnKind | null;
}

export interface Header {
  rowNumber: number;
  columns: Column[];
  recognizedColumnCount: number;
}

/** Returns `null` unless `cells` name a name column and at least one other known column. */
export function parseHeader(cells: string[], rowNumber: number): Header | null {
  const kinds = cells.slice(0, MAX_COLUMN_COUNT).map(findColumnKind);
  const recognizedColumnCount = uniq(compact(kinds)).length;
  if (
    recognizedColumnCount < MIN_RECOGNIZED_COLUMN_COUNT ||
    !NAME_KINDS.some((kind) => kinds.includes(kind))
  ) {
    return null;
  }
  const hasSeparateNames = kinds.includes("surname") && kinds.includes("givenNames");
  const columns = kinds.map((kind, index) => ({
    header: (cells[index] ?? "").slice(0, MAX_QUOTED_TEXT_LENGTH).replaceAll("\n", " "),
    kind: kind === "fullName" && hasSeparateNames ? null : kind,
  }));
  return { rowNumber, columns, recognizedColumnCount };
}

/** Returns the first of the leading rows with the most recognized columns. */
export function findHeader(rows: string[][]): Header | undefined {
  const headers = rows.slice(0, MAX_HEADER_ROW_NUMBER).map((cells, index) => parseHeader(cells, index + 1));
  return maxBy(compact(headers), ({ recognizedColumnCount }) => recognizedColumnCount);
}
