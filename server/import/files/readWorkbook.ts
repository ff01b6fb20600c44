import { isValid } from "date-fns/isValid";
import { isDate } from "es-toolkit";
import { zipSync } from "fflate";
import { format as formatNumber } from "numfmt";
import readExcelFile, { type SheetData } from "read-excel-file/node";
import { ApiError } from "@/server/http/ApiError";
import {
  has1904Dates,
  readSheetLayouts,
  type SheetLayout,
  WORKBOOK_PATH,
} from "@/server/import/files/readSheetLayouts";
import { unzipWorkbook } from "@/server/import/files/unzipWorkbook";
import type { Sheet } from "@/server/import/types";

/** A date cell has no time zone; read-excel-file returns its date and time as UTC. */
function formatCell(value: SheetData[number][number]): string {
  return isDate(value) && isValid(value) ? value.toISOString().replace("Z", "") : String(value ?? "");
}

/** Returns the text that a spreadsheet shows: numbers in their format, and a merged cell in each of its rows. */
function formatRows(data: SheetData, { formattedCells, mergedRanges }: SheetLayout): string[][] {
  const rows = data.map((values) => values.map(formatCell));
  for (const { rowIndex, columnIndex, formatCode } of formattedCells) {
    const value = data[rowIndex]?.[columnIndex];
    const cells = rows[rowIndex];
    if (cells && Number.isInteger(value)) {
      cells[columnIndex] = formatNumber(formatCode, value).trim();
    }
  }
  for (const { first, last } of mergedRanges) {
    const text = rows[first.rowIndex]?.[first.columnIndex];
    if (text) {
      for (const cells of rows.slice(first.rowIndex, last.rowIndex + 1)) {
        cells[first.columnIndex] = text;
      }
    }
  }
  return rows;
}

async function readVisibleSheets(bytes: Buffer): Promise<Sheet[]> {
  const parts = await unzipWorkbook(bytes);
  if (!parts[WORKBOOK_PATH]) {
    throw new ApiError(
      "unsupportedFile",
      "This file is not an Excel workbook. Save the list as XLSX or CSV."
    );
  }
  const layouts = readSheetLayouts(parts);
  const uses1904Dates = has1904Dates(parts);
  // read-excel-file inflates without a limit, so it receives an archive of only the checked parts.
  const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
  return sheets.flatMap(({ sheet, data }, index) => {
    const layout = layouts[index];
    return layout && !layout.isHidden ? [{ name: sheet, rows: formatRows(data, layout), uses1904Dates }] : [];
  });
}

export function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  // The parsers' errors are not kept as the cause, because they can quote the file.
  return readVisibleSheets(bytes).catch((error: unknown) => {
    throw error instanceof ApiError
      ? error
      : new ApiError("damagedFile", "The workbook is damaged or incomplete. Open it and save it again.");
  });
}
