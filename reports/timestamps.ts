import { format } from "date-fns/format";

/** "3 Jun 2027 13:42 UTC+02:00", in the device's time zone. */
export function formatZonedTimestamp(timestamp: string | Date): string {
  return format(timestamp, "d MMM yyyy HH:mm 'UTC'xxx");
}

/** "3 Jun 13:42". Adds the UTC offset if it differs from that of `createdAt`, as after a daylight saving change. */
export function formatCheckInTime(timestamp: string, createdAt: Date): string {
  const time = new Date(timestamp);
  const hasSameOffset = time.getTimezoneOffset() === createdAt.getTimezoneOffset();
  return format(time, hasSameOffset ? "d MMM HH:mm" : "d MMM HH:mm 'UTC'xxx");
}
