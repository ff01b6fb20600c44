import type { FileStatus } from "@/components/import/FileStatusStep";
import { formatErrorMessage } from "@/hooks/formatErrorMessage";
import type { FileRejection } from "@/hooks/usePassengerImport";
import { NetworkError } from "@/sync/errors";

const REJECTION_TITLES: Record<FileRejection["code"], string> = {
  fileTooLarge: "The file is too large",
  workbookTooLarge: "The workbook is too large",
  tooManyRows: "Too many rows",
  unsupportedFile: "Not a CSV or XLSX file",
  damagedFile: "The file can’t be opened",
  unclosedQuote: "A quotation mark is left open",
  headerNotFound: "No column titles found",
  noPassengerRows: "No passengers in this file",
  severalTables: "More than one list",
  conflictingColumns: "Two columns disagree",
  dateOrderRequired: "The dates are unclear",
  conflictingDateOrder: "The dates are mixed",
};

export const PROGRESS_STATUSES: Record<"reading" | "importing", FileStatus> = {
  reading: {
    icon: "search",
    fill: "blue",
    title: "Checking the list",
    message: "You will see every change before anything is saved.",
    caption: "Reading the rows…",
    isBusy: true,
  },
  importing: {
    icon: "cloud-upload",
    fill: "blue",
    title: "Importing passengers",
    message: "The whole list is saved in one step. A long one takes a few seconds.",
    caption: "Saving to the manifest…",
    isBusy: true,
  },
};

const FAILURE_TEXTS = {
  readingFailed: { title: "The list was not checked", caption: "Nothing was imported" },
  importingFailed: { title: "The import was not confirmed", caption: "Trying again adds nobody twice" },
};

export function describeFileRejection({ code, message }: FileRejection): FileStatus {
  return {
    icon: "close",
    fill: "red",
    title: REJECTION_TITLES[code],
    message,
    caption: "Nothing was imported",
  };
}

export function describeFailure(step: keyof typeof FAILURE_TEXTS, error: unknown): FileStatus {
  const icon = error instanceof NetworkError ? "cloud-offline" : "alert";
  return { ...FAILURE_TEXTS[step], icon, fill: "slate", message: formatErrorMessage(error) };
}
