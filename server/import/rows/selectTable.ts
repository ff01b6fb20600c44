import { compact, countBy, maxBy } from "es-toolkit";
import { MAX_IMPORT_ROW_COUNT } from "@/domain/schemas/passengerImport";
import { ApiError } from "@/server/http/ApiError";
import { createTooManyRowsError } from "@/server/import/limits";
import { findHeader, type Header, parseHeader } from "@/server/import/rows/findHeader";
import type { Sheet, TableRow } from "@/server/import/types";

export interface Table {
  sheet: Sheet;
  header: Header;
  /** The rows below the header, except empty rows and repetitions of the header. */
  rows: TableRow[];
  /** The most frequent number of cells in `rows`. */
  typicalCellCount: number;
}

/** Returns the row as a header if it names most of what `header` names, which a title or a passenger never does. */
function parseOtherHeader({ cells, rowNumber }: TableRow, header: Header): Header | null {
  const other = parseHeader(cells, rowNumber);
  return other && other.recognizedColumnCount * 2 >= header.recognizedColumnCount ? other : null;
}

function assertSameColumns(header: Header, other: Header): void {
  if (other.columns.some(({ kind }, index) => kind && kind !== header.columns[index]?.kind)) {
    throw new ApiError(
      "severalTables",
      `Rows ${header.rowNumber} and ${other.rowNumber} start lists with different columns. Save each list as its own file.`
    );
  }
}

function findTable(sheet: Sheet): Table | null {
  const header = findHeader(sheet.rows);
  if (!header) {
    return null;
  }
  const rows: TableRow[] = [];
  for (const [index, cells] of sheet.rows.entries()) {
    const row = { rowNumber: index + 1, cells };
    const otherHeader = parseOtherHeader(row, header);
    if (otherHeader) {
      assertSameColumns(header, otherHeader);
    } else if (row.rowNumber > header.rowNumber && cells.some(Boolean)) {
      rows.push(row);
    }
  }
  const rowCountsByCellCount = countBy(rows, ({ cells }) => cells.length);
  const typicalRow = maxBy(rows, ({ cells }) => rowCountsByCellCount[cells.length] ?? 0);
  return { sheet, header, rows, typicalCellCount: typicalRow?.cells.length ?? 0 };
}

/** @throws {ApiError} Unless `sheets` contain exactly one passenger list, within the row limit. */
export function selectTable(sheets: Sheet[]): Table {
  const tables = compact(sheets.map(findTable));
  if (tables.length === 0) {
    throw new ApiError(
      "headerNotFound",
      "No row names the columns. Add one above the passengers, with titles such as Surname, Given names and Date of birth."
    );
  }
  const [table, otherTable] = tables.filter(({ rows }) => rows.length > 0);
  if (!table) {
    throw new ApiError("noPassengerRows", "The file has column titles, but no passengers below them.");
  }
  if (otherTable) {
    throw new ApiError(
      "severalTables",
      `The sheets “${table.sheet.name}” and “${otherTable.sheet.name}” both list people. Save the sheet for this voyage as its own file.`
    );
  }
  if (table.rows.length > MAX_IMPORT_ROW_COUNT) {
    throw createTooManyRowsError();
  }
  return table;
}
