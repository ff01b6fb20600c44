import type { IsoDate } from "@/domain/dates";
import type { DateOrder, ImportResult } from "@/domain/schemas/passengerImport";
import { readSheets } from "@/server/import/files/readSheets";
import { getColumnFields } from "@/server/import/rows/columnHeaders";
import { parseRow } from "@/server/import/rows/parseRow";
import { resolveDateFormat } from "@/server/import/rows/resolveDateFormat";
import { selectTable, type Table } from "@/server/import/rows/selectTable";
import type { ParsedRow } from "@/server/import/types";

export interface PassengerList extends Pick<ImportResult, "columns" | "ambiguousDate"> {
  rows: ParsedRow[];
}

/** Omits the columns that have neither a header nor a value. */
function describeColumns({ header, rows }: Table): ImportResult["columns"] {
  return header.columns.flatMap(({ header: text, kind }, index) =>
    text || rows.some(({ cells }) => cells[index])
      ? [{ header: text || `Column ${index + 1}`, fields: kind ? getColumnFields(kind) : [] }]
      : []
  );
}

/** @throws {ApiError} With an `ImportErrorCode`, if the file as a whole cannot be read without guessing. */
export async function parsePassengerList(
  bytes: Buffer,
  dateOrder: DateOrder | null,
  today: IsoDate
): Promise<PassengerList> {
  const table = selectTable(await readSheets(bytes));
  const { dateFormat, ambiguousDate } = resolveDateFormat(table, dateOrder, today);
  const rows = table.rows.map((row) => parseRow(row, table, { dateFormat, today }));
  return { columns: describeColumns(table), ambiguousDate, rows };
}
