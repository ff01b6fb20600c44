import { addCalendarDays, calculateAge, type IsoDate } from "@/domain/dates";
import { listDateReadings } from "@/domain/listDateReadings";
import { isFutureBirthDate } from "@/domain/schemas/passenger";
import type { DateOrder } from "@/domain/schemas/passengerImport";
import { isoDateSchema } from "@/domain/schemas/primitives";
import type { CellResult } from "@/server/import/types";

export type DateField = "birthDate" | "docExpiry";

export interface DateFormat {
  dateOrder: DateOrder;
  /** The date of serial number 0, or `null` if numbers are not read as serial numbers. */
  serialEpoch: IsoDate | null;
}

/** Five digits, from May 1927 on. Four digits would be indistinguishable from a year. */
const SERIAL_NUMBER_PATTERN = /^[1-9]\d{4}(?:[.,]\d+)?$/;
/** Midnight in any time zone, or a local time. The date of another zoned time depends on the reader's zone. */
const TIME_PATTERN = /[T ]00:00[:.0]*(?:Z| ?[+-][\d:]+)$|[T ]\d{1,2}:\d{2}[:.\d]*(?:\s?[AP]M)?$/i;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(?:st|nd|rd|th)\b/i;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const PART_PATTERN = /\d+|\p{L}+/gu;
const LETTER_PATTERN = /\p{L}/u;
const TWO_DIGIT_PATTERN = /^\d{2}$/;
const FOUR_DIGIT_PATTERN = /^\d{4}$/;
const COMPACT_DATE_PATTERNS: Record<DateOrder, RegExp> = {
  dmy: /^(\d{2})(\d{2})(\d{4})$/,
  mdy: /^(\d{2})(\d{2})(\d{4})$/,
  ymd: /^(\d{4})(\d{2})(\d{2})$/,
};
const CENTURY_YEAR_COUNT = 100;
const MAX_VALIDITY_YEAR_COUNT = 30;
const MAX_AGE = 115;

interface DateParts {
  year: string;
  month: string;
  day: string;
}

/** Returns the order that a four-digit year or a month name determines. */
function findUnambiguousOrder([first = "", second = "", third = ""]: string[]): DateOrder | null {
  if (FOUR_DIGIT_PATTERN.test(first)) {
    return "ymd";
  }
  if (LETTER_PATTERN.test(first)) {
    return "mdy";
  }
  return LETTER_PATTERN.test(second) && FOUR_DIGIT_PATTERN.test(third) ? "dmy" : null;
}

function splitDate(text: string, dateOrder: DateOrder): DateParts | null {
  const parts = text
    .replace(TIME_PATTERN, "")
    .replace(WEEKDAY_PATTERN, "")
    .replace(ORDINAL_SUFFIX_PATTERN, "")
    .replace(COMPACT_DATE_PATTERNS[dateOrder], "$1 $2 $3")
    .match(PART_PATTERN);
  const [first, second, third, extraPart] = parts ?? [];
  if (!(first && second && third) || extraPart) {
    return null;
  }
  const order = findUnambiguousOrder([first, second, third]) ?? dateOrder;
  if (order === "ymd") {
    return { year: first, month: second, day: third };
  }
  return order === "mdy" && !LETTER_PATTERN.test(second)
    ? { month: first, day: second, year: third }
    : { day: first, month: second, year: third };
}

/** Only a month name needs `listDateReadings`, which is slower because it tries every order. */
function buildDate({ year, month, day }: DateParts): IsoDate | null {
  const text = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const date = LETTER_PATTERN.test(month) ? listDateReadings(text)[0] : isoDateSchema.safeParse(text).data;
  return date ?? null;
}

/** A two-digit year gets the latest century in which a birth is past, or an expiry is within 30 years. */
function buildDateWithCentury(
  { year, month, day }: DateParts,
  field: DateField,
  today: IsoDate
): IsoDate | null {
  const buildDateInYear = (fullYear: number | string): IsoDate | null =>
    buildDate({ year: String(fullYear), month, day });
  if (day.length > 2) {
    return null;
  }
  if (!TWO_DIGIT_PATTERN.test(year)) {
    return buildDateInYear(year);
  }
  const latestYear = Number.parseInt(today, 10) + (field === "docExpiry" ? MAX_VALIDITY_YEAR_COUNT : 0);
  const fullYear = latestYear - ((latestYear - Number(year)) % CENTURY_YEAR_COUNT);
  const date = buildDateInYear(fullYear);
  return field === "birthDate" && isFutureBirthDate(date, today)
    ? buildDateInYear(fullYear - CENTURY_YEAR_COUNT)
    : date;
}

/** Returns the date that `text` means in `dateOrder`, or `null` if it means none. */
export function readDate(
  text: string,
  field: DateField,
  dateOrder: DateOrder,
  today: IsoDate
): IsoDate | null {
  const parts = splitDate(text, dateOrder);
  return parts && buildDateWithCentury(parts, field, today);
}

export function parseDateCell(
  text: string,
  field: DateField,
  { dateOrder, serialEpoch }: DateFormat,
  today: IsoDate
): CellResult {
  const value =
    serialEpoch && SERIAL_NUMBER_PATTERN.test(text)
      ? addCalendarDays(serialEpoch, Number.parseInt(text, 10))
      : readDate(text, field, dateOrder, today);
  if (value === null) {
    return { value, error: { code: "invalidDate", message: "Write a real date, such as 14 Mar 1988." } };
  }
  if (field === "docExpiry") {
    return { value };
  }
  if (isFutureBirthDate(value, today)) {
    return { value: null, error: { code: "futureBirthDate", message: "It is in the future." } };
  }
  const fitsEarlierCentury = calculateAge(value, today) + CENTURY_YEAR_COUNT <= MAX_AGE;
  if (fitsEarlierCentury && TWO_DIGIT_PATTERN.test(splitDate(text, dateOrder)?.year ?? "")) {
    const year = Number.parseInt(value, 10);
    const message = `Read as ${year}. If it is ${year - CENTURY_YEAR_COUNT}, write the year in full.`;
    return { value, error: { code: "assumedCentury", message } };
  }
  return { value };
}
