import { uniq } from "es-toolkit";
import type { IsoDate } from "@/domain/dates";
import { isoDateSchema } from "@/domain/schemas/primitives";

const MONTH_NAMES = [
  "january",
  "february",
  "march",
  "april",
  "may",
  "june",
  "july",
  "august",
  "september",
  "october",
  "november",
  "december",
];
const MIN_MONTH_NAME_LENGTH = 3;
const DATE_PART_COUNT = 3;
/** A run of digits, or a run of other characters that are not separators. */
const DATE_PART_PATTERN = /\d+|[^\d\s,./-]+/g;

/** Converts an English month name or its abbreviation to its number, and returns other text unchanged. */
function toMonthNumber(month: string): string {
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(month));
  return month.length >= MIN_MONTH_NAME_LENGTH && monthIndex !== -1 ? String(monthIndex + 1) : month;
}

/**
 * Returns the valid dates that `text` can mean: none, one, or for an ambiguous `02/11/1959` the day-first
 * reading followed by the month-first reading. The year needs four digits.
 */
export function listDateReadings(text: string): IsoDate[] {
  const parts = text.toLowerCase().match(DATE_PART_PATTERN) ?? [];
  if (parts.length !== DATE_PART_COUNT) {
    return [];
  }
  const [first = "", second = "", third = ""] = parts;
  const candidates = [
    { year: first, month: second, day: third },
    { day: first, month: second, year: third },
    { month: first, day: second, year: third },
  ].map(({ year, month, day }) => `${year}-${toMonthNumber(month).padStart(2, "0")}-${day.padStart(2, "0")}`);
  return uniq(candidates).filter((date) => isoDateSchema.safeParse(date).success);
}
