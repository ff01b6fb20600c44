import { maxBy } from "es-toolkit";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { MAX_IMPORT_BYTES } from "@/domain/schemas/passengerImport";
import { ApiError } from "@/server/http/ApiError";
import { createTooManyRowsError, MAX_HEADER_ROW_NUMBER, MAX_ROW_NUMBER } from "@/server/import/limits";
import { findHeader } from "@/server/import/rows/findHeader";
import type { Sheet } from "@/server/import/types";

/** With more candidates the detector guesses by language, and reads Sørensen among Polish names as Sřrensen. */
const ENCODINGS = ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "windows-1252"];
const DELIMITERS = [",", ";", "\t", "|"] as const;
/** Binary data, or the start of HTML, XML, JSON or RTF. */
const OTHER_FORMAT_PATTERN = /\0|^\s*(?:<[a-z?!]|\{|\[\s*\{)/i;
const LINE_ENDING_PATTERN = /\r{1,2}\n|\r/g;
const NON_EMPTY_LINE_PATTERN = /\w.*/g;

/** Chooses by the header, because title rows mislead a guess from the number of cells. */
function selectDelimiter(text: string): string {
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    return findHeader(data)?.recognizedColumnCount ?? 0;
  });
}

/** Two stray quotes in one column are valid CSV: one cell that contains all cells between them. */
function hasEnclosedRows(cells: string[], delimiter: string): boolean {
  return cells.some((cell) => {
    const rowDelimiterCount = (cell.split("\n").length - 1) * (cells.length - 1);
    return rowDelimiterCount > 0 && cell.split(delimiter).length - 1 === rowDelimiterCount;
  });
}

export function readCsv(bytes: Buffer): Sheet {
  // Parsing 10 MB takes seconds, so a file far over the limit is rejected before it.
  if ((bytes.toString("latin1").match(NON_EMPTY_LINE_PATTERN)?.length ?? 0) > MAX_ROW_NUMBER) {
    throw createTooManyRowsError();
  }
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_IMPORT_BYTES,
  });
  const text = encoding && iconv.decode(bytes, encoding).replace(LINE_ENDING_PATTERN, "\n");
  if (text === null || OTHER_FORMAT_PATTERN.test(text)) {
    throw new ApiError(
      "unsupportedFile",
      "This file is not a spreadsheet. Save the list as XLSX or CSV UTF-8."
    );
  }
  const delimiter = selectDelimiter(text);
  const rows: string[][] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step({ data, errors }) {
      if (errors.length > 0 || hasEnclosedRows(data, delimiter)) {
        throw new ApiError(
          "unclosedQuote",
          `A cell in row ${rows.length + 1} starts with a quotation mark (") but does not end with one. Remove the mark and save the file again.`
        );
      }
      const cells = data.map((cell) => cell.trim());
      if (rows.length < MAX_ROW_NUMBER) {
        rows.push(cells);
      } else if (cells.some(Boolean)) {
        throw createTooManyRowsError();
      }
    },
  });
  return { name: "", rows, uses1904Dates: false };
}
