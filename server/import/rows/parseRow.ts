import { compact, omit } from "es-toolkit";
import { buildNotes } from "@/domain/minors";
import { BLANK_PASSENGER_FIELDS, hasName, passengerFieldsSchema } from "@/domain/schemas/passenger";
import type { ValidationError } from "@/domain/schemas/passengerImport";
import { ApiError } from "@/server/http/ApiError";
import { EXCLUSIONS } from "@/server/import/exclusions";
import { MAX_QUOTED_TEXT_LENGTH } from "@/server/import/limits";
import { type ColumnKind, getColumnFields } from "@/server/import/rows/columnHeaders";
import type { Column } from "@/server/import/rows/findHeader";
import { type ParsingContext, parseCell } from "@/server/import/rows/parseCell";
import { resolveNames } from "@/server/import/rows/resolveNames";
import type { Table } from "@/server/import/rows/selectTable";
import type { Exclusion, ParsedRow, RowFields, TableRow } from "@/server/import/types";

const SUMMARY_PATTERN =
  /^(?:(?:grand |sub-?)?totals?|summe|gesamt|page \d+|[\d,.]+ (?:passengers|guests|pax|rows|records)|end of|generated|printed|exported|date and signature)\b/i;
/** Text with a digit, a colon, a comment marker or more than four words. */
const CAPTION_PATTERN = /[\d:#*]|^(?:\S+\s+){4}/;

const combinedFieldsSchema = passengerFieldsSchema.pick({ givenNames: true, notes: true }).strip();

interface ParsedCells {
  values: Partial<Record<ColumnKind, string>>;
  validationErrors: ValidationError[];
}

function createConflictError(columns: Column[], column: Column, rowNumber: number): ApiError {
  const firstColumn = columns.find(({ kind }) => kind === column.kind);
  return new ApiError(
    "conflictingColumns",
    `The columns “${firstColumn?.header}” and “${column.header}” mean the same, but differ in row ${rowNumber}. Remove or rename one of them.`
  );
}

function parseCells({ rowNumber, cells }: TableRow, columns: Column[], context: ParsingContext): ParsedCells {
  const values: ParsedCells["values"] = {};
  const validationErrors: ValidationError[] = [];
  for (const [index, column] of columns.entries()) {
    const { kind } = column;
    const cell = cells[index];
    if (!(kind && cell)) {
      continue;
    }
    const { value, error } = parseCell(cell, kind, context);
    if (error) {
      validationErrors.push({
        code: error.code,
        message: value === null ? `Left out. ${error.message}` : error.message,
        field: getColumnFields(kind)[0],
        value: cell.slice(0, MAX_QUOTED_TEXT_LENGTH),
      });
    }
    if (value !== null) {
      values[kind] ??= value;
      if (values[kind] !== value) {
        throw createConflictError(columns, column, rowNumber);
      }
    }
  }
  return { values, validationErrors };
}

/** Returns true for a total, a footer or a heading between the passengers. */
function isCaption({ cells }: TableRow, { sex, birthDate, nationality }: RowFields): boolean {
  if (sex || birthDate || nationality) {
    return false;
  }
  const [firstText = "", ...otherTexts] = compact(cells);
  return SUMMARY_PATTERN.test(firstText) || (otherTexts.length === 0 && CAPTION_PATTERN.test(firstText));
}

/** A stray or missing delimiter moves values into other columns, where some of them would still be valid. */
function isMisaligned({ cells }: TableRow, table: Table, hasInvalidValue: boolean): boolean {
  const hasExtraValue = cells.slice(table.header.columns.length).some(Boolean);
  return hasExtraValue || (cells.length !== table.typicalCellCount && hasInvalidValue);
}

function findExclusion(row: TableRow, table: Table, parsed: ParsedRow): Exclusion | undefined {
  const { fields, validationErrors } = parsed;
  if (isCaption(row, fields)) {
    return EXCLUSIONS.notPassenger;
  }
  if (isMisaligned(row, table, validationErrors.length > 0)) {
    return EXCLUSIONS.misalignedCells;
  }
  if (validationErrors.some(({ field }) => field === "surname" || field === "givenNames")) {
    return EXCLUSIONS.invalidName;
  }
  if (!hasName(fields)) {
    return EXCLUSIONS.missingName;
  }
  return combinedFieldsSchema.safeParse(fields).success ? undefined : EXCLUSIONS.textTooLong;
}

/** An invalid value is reported and left blank, so that the passenger is still imported. */
export function parseRow(row: TableRow, table: Table, context: ParsingContext): ParsedRow {
  const { values, validationErrors } = parseCells(row, table.header.columns, context);
  const { accompanyingAdult = null, notes: otherNotes = "" } = values;
  const names = resolveNames(values);
  const fields = {
    bookingCode: null,
    ...BLANK_PASSENGER_FIELDS,
    ...omit(values, ["fullName", "middleNames", "accompanyingAdult"]),
    ...(names ?? { surname: values.fullName, givenNames: null }),
    notes: buildNotes({ accompanyingAdult, otherNotes }) || null,
  } as RowFields;

  const parsed = { rowNumber: row.rowNumber, fields, validationErrors };
  const exclusion = findExclusion(row, table, parsed) ?? (names ? undefined : EXCLUSIONS.ambiguousName);
  return { ...parsed, exclusion };
}
