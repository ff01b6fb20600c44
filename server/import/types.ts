import type { PassengerFields } from "@/domain/schemas/passenger";
import type { ValidationError } from "@/domain/schemas/passengerImport";

export interface Sheet {
  name: string;
  /** The trimmed text of each cell, including empty rows. A workbook's date cell is an ISO 8601 local time. */
  rows: string[][];
  /** True if serial numbers count days from 1904, as in workbooks from old Macs. */
  uses1904Dates: boolean;
}

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export type RowFields = Omit<PassengerFields, "bookingCode"> & { bookingCode: string | null };

export interface ParsedRow {
  rowNumber: number;
  fields: RowFields;
  validationErrors: ValidationError[];
  /** Set for a row that writes nothing. */
  exclusion?: Exclusion;
}

export interface Exclusion {
  outcome: "rejected" | "skipped";
  cause: ValidationError;
}

/** `value` is `null` for a blank or an invalid cell. A cell with a `value` can have an `error` as a warning. */
export interface CellResult {
  value: string | null;
  error?: Pick<ValidationError, "code" | "message">;
}
