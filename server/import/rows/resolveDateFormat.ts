import { maxBy, uniqBy } from "es-toolkit";
import type { IsoDate } from "@/domain/dates";
import { type AmbiguousDate, type DateOrder, dateOrderSchema } from "@/domain/schemas/passengerImport";
import { ApiError } from "@/server/http/ApiError";
import { cleanCellText } from "@/server/import/rows/parseCell";
import { type DateField, type DateFormat, readDate } from "@/server/import/rows/parseDateCell";
import type { Table } from "@/server/import/rows/selectTable";

const ORDER_LABELS: Record<DateOrder, string> = { dmy: "day", mdy: "month", ymd: "year" };
const SIX_DIGIT_PATTERN = /^\d{6}$/;
const WORKBOOK_DATE_PATTERN = /^\d{4}-\d{2}-(\d{2})T/;
const MONTH_COUNT = 12;
const EPOCH_1900 = "1899-12-30";
const EPOCH_1904 = "1904-01-01";

interface DateCell {
  rowNumber: number;
  field: DateField;
  text: string;
}

interface DateResolution {
  dateFormat: DateFormat;
  ambiguousDate: AmbiguousDate | null;
}

/** Returns the first cell of each distinct date. */
function listDateCells({ header, rows }: Table): DateCell[] {
  return header.columns.flatMap(({ kind }, index) => {
    if (kind !== "birthDate" && kind !== "docExpiry") {
      return [];
    }
    return uniqBy(rows, ({ cells }) => cells[index]).map(({ rowNumber, cells }) => ({
      rowNumber,
      field: kind,
      text: cleanCellText(cells[index] ?? "", kind),
    }));
  });
}

function listReadings({ text, field }: DateCell, today: IsoDate): AmbiguousDate["readings"] {
  return dateOrderSchema.options.flatMap((dateOrder) => {
    const date = readDate(text, field, dateOrder, today);
    return date ? [{ dateOrder, date }] : [];
  });
}

function isValidInOrder({ readings }: AmbiguousDate, order: DateOrder): boolean {
  return readings.some(({ dateOrder }) => dateOrder === order);
}

function countDistinctDates({ readings }: AmbiguousDate): number {
  return uniqBy(readings, ({ date }) => date).length;
}

function dependsOnOrder(cell: AmbiguousDate): boolean {
  return countDistinctDates(cell) > 1 || cell.readings.length < dateOrderSchema.options.length;
}

/**
 * A spreadsheet that opens a file in the wrong order converts the dates whose day can be a month,
 * swapping the two, and leaves exactly the others as text.
 */
function assertNotPartlyConverted(cells: DateCell[], orderedCells: AmbiguousDate[]): void {
  const convertedDays = cells.flatMap(({ text }) => WORKBOOK_DATE_PATTERN.exec(text)?.[1] ?? []);
  const [textCell] = orderedCells;
  if (
    textCell &&
    convertedDays.length > 0 &&
    convertedDays.every((day) => Number(day) <= MONTH_COUNT) &&
    !orderedCells.some((cell) => isValidInOrder(cell, "dmy") && isValidInOrder(cell, "mdy"))
  ) {
    throw new ApiError(
      "conflictingDateOrder",
      `The spreadsheet left the date in row ${textCell.rowNumber} as text, so it may have swapped day and month in the others. Import the original file instead.`
    );
  }
}

/** Among six-digit dates, a five-digit number is a date that lost its leading zero. */
function findSerialEpoch({ sheet }: Table, cells: DateCell[]): IsoDate | null {
  if (cells.some(({ text }) => SIX_DIGIT_PATTERN.test(text))) {
    return null;
  }
  return sheet.uses1904Dates ? EPOCH_1904 : EPOCH_1900;
}

function createMixedOrderError(orderedCells: AmbiguousDate[]): ApiError {
  const examples = dateOrderSchema.options.flatMap((order) => {
    const cell = orderedCells.find(
      ({ readings }) => readings[0]?.dateOrder === order && readings.length === 1
    );
    return cell ? [`the ${ORDER_LABELS[order]} in row ${cell.rowNumber}`] : [];
  });
  const cause =
    examples.length > 1 ? `start with ${examples.join(", but with ")}` : "are in different orders";
  return new ApiError("conflictingDateOrder", `Dates ${cause}. Write all of them the same way.`);
}

/**
 * Finds the order that fits every date of `table`. `requestedOrder` decides only between orders that fit.
 *
 * @throws {ApiError} If no order fits, or if the choice matters and `requestedOrder` is `null`.
 */
export function resolveDateFormat(
  table: Table,
  requestedOrder: DateOrder | null,
  today: IsoDate
): DateResolution {
  const cells = listDateCells(table);
  const orderedCells = cells
    .map((cell) => ({ ...cell, readings: listReadings(cell, today) }))
    .filter((cell) => cell.readings.length > 0 && dependsOnOrder(cell));
  assertNotPartlyConverted(cells, orderedCells);

  const orders = dateOrderSchema.options.filter((order) =>
    orderedCells.every((cell) => isValidInOrder(cell, order))
  );
  const [firstOrder] = orders;
  if (!firstOrder) {
    throw createMixedOrderError(orderedCells);
  }
  const dateOrder = requestedOrder ?? firstOrder;
  const invalidCell = orderedCells.find((cell) => !isValidInOrder(cell, dateOrder));
  if (invalidCell) {
    throw new ApiError(
      "conflictingDateOrder",
      `The date in row ${invalidCell.rowNumber} does not start with the ${ORDER_LABELS[dateOrder]}.`
    );
  }
  const ambiguousCells = orderedCells
    .map((cell) => ({ ...cell, readings: cell.readings.filter((each) => orders.includes(each.dateOrder)) }))
    .filter((cell) => countDistinctDates(cell) > 1);
  const ambiguousDate = maxBy(ambiguousCells, countDistinctDates);
  if (ambiguousDate && !requestedOrder) {
    throw new ApiError(
      "dateOrderRequired",
      `The order of day, month and year in row ${ambiguousDate.rowNumber} is ambiguous; set dateOrder to ${orders.join(" or ")}`
    );
  }
  const serialEpoch = findSerialEpoch(table, cells);
  return { dateFormat: { dateOrder, serialEpoch }, ambiguousDate: ambiguousDate ?? null };
}
