import { isUtf8 } from "node:buffer";
import chardet from "chardet";
import { maxBy } from "es-toolkit";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { ApiError } from "@/server/http/ApiError";
import { createTooManyRowsError, MAX_HEADER_ROW_NUMBER, MAX_ROW_NUMBER } from "@/server/import/limits";
import { findHeader } from "@/server/import/rows/findHeader";
import type { Sheet } from "@/server/import/types";

const DELIMITERS = [",", ";", "\t", "|"] as const;
/** Binary data, or the start of HTML, XML, JSON or RTF. */
const OTHER_FORMAT_PATTERN = /\0|^\s*(?:<[a-z?!]|\{|\[\s*\{)/i;
const LINE_ENDING_PATTERN = /\r{1,2}\n|\r/g;
const NON_EMPTY_LINE_PATTERN = /\w.*/g;

/** @throws {ApiError} If `bytes` are not Unicode, and may be in another encoding than Windows-1252. */
function decodeText(bytes: Buffer): string {
  // ASCII text in UTF-16 is also valid UTF-8, but contains null bytes.
  const encoding = isUtf8(bytes) && !bytes.includes(0) ? "UTF-8" : (chardet.detect(bytes) ?? "");
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
  // chardet tells other encodings apart by language, so it reads Sørensen among Polish names as Sřrensen.
  if (text !== null && (encoding.startsWith("UTF") || text === iconv.decode(bytes, "windows-1252"))) {
    return text;
  }
  throw new ApiError(
    "unsupportedFile",
    "The file’s accented letters can’t be read reliably. Save the list as XLSX or CSV UTF-8."
  );
}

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
  // Decoding 10 MB takes seconds, so a file far over the limit is rejected before it.
  if ((bytes.toString("latin1").match(NON_EMPTY_LINE_PATTERN)?.length ?? 0) > MAX_ROW_NUMBER) {
    throw createTooManyRowsError();
  }
  const text = decodeText(bytes).replace(LINE_ENDING_PATTERN, "\n");
  if (OTHER_FORMAT_PATTERN.test(text)) {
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
