import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import type { IsoDate } from "@/domain/dates";

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

/** "14 Mar 1988" */
export function formatDate(date: IsoDate): string {
  return format(parseISO(date), "d MMM yyyy");
}

/** "3–10 Jun 2027", "28 Jun – 5 Jul 2027" or "28 Dec 2027 – 4 Jan 2028" */
export function formatDateRange({ startDate, endDate }: { startDate: IsoDate; endDate: IsoDate }): string {
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  if (startDate === endDate) {
    return formatDate(endDate);
  }
  if (isSameMonth(start, end)) {
    return `${start.getDate()}–${formatDate(endDate)}`;
  }
  return `${isSameYear(start, end) ? format(start, "d MMM") : formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** "13:42", in the device's time zone. */
export function formatTime(timestamp: string | number): string {
  return format(timestamp, "HH:mm");
}

/** "13:42" for today, otherwise "3 Jun 13:42". */
export function formatShortTimestamp(timestamp: string | number, now: Date): string {
  return differenceInCalendarDays(timestamp, now) === 0
    ? formatTime(timestamp)
    : format(timestamp, "d MMM HH:mm");
}

/** "today at 13:42", "yesterday at 13:42", "3 Jun at 13:42" or "3 Jun 2026 at 13:42" */
export function formatTimestamp(timestamp: string | number, now: Date): string {
  const day =
    RELATIVE_DAY_LABELS[differenceInCalendarDays(timestamp, now)] ??
    format(timestamp, isSameYear(timestamp, now) ? "d MMM" : "d MMM yyyy");
  return `${day} at ${formatTime(timestamp)}`;
}
