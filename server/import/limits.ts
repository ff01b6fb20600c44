import { MAX_IMPORT_ROW_COUNT } from "@/domain/schemas/passengerImport";
import { ApiError } from "@/server/http/ApiError";

/** Leaves room for title rows, and for empty rows between the passengers. */
export const MAX_ROW_NUMBER = 3 * MAX_IMPORT_ROW_COUNT;
export const MAX_HEADER_ROW_NUMBER = 100;
export const MAX_COLUMN_COUNT = 1000;
/** Limits the text that a response repeats from the file. */
export const MAX_QUOTED_TEXT_LENGTH = 100;

export function createTooManyRowsError(): ApiError {
  return new ApiError(
    "tooManyRows",
    `The file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString("en")} rows. Split it and import each part.`
  );
}
