import { formatDateRange, formatShortTimestamp, formatTimestamp } from "@/formatting/dates";

const CURRENT_TIME = new Date("2027-06-03T15:00:00");

it.each([
  ["2027-06-03", "2027-06-03", "3 Jun 2027"],
  ["2027-06-03", "2027-06-10", "3–10 Jun 2027"],
  ["2027-06-28", "2027-07-05", "28 Jun – 5 Jul 2027"],
  ["2027-12-28", "2028-01-04", "28 Dec 2027 – 4 Jan 2028"],
])("formats the range from %s to %s as %s", (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

it.each([
  ["2027-06-03T13:42:00", "today at 13:42"],
  ["2027-06-02T23:59:00", "yesterday at 23:59"],
  ["2027-06-04T08:10:00", "tomorrow at 08:10"],
  ["2027-05-30T13:42:00", "30 May at 13:42"],
  ["2026-05-30T13:42:00", "30 May 2026 at 13:42"],
])("formats the timestamp %s as %s", (timestamp, expected) => {
  expect(formatTimestamp(timestamp, CURRENT_TIME)).toBe(expected);
});

it.each([
  ["2027-06-03T13:42:00", "13:42"],
  ["2027-06-02T13:42:00", "2 Jun 13:42"],
])("formats the short timestamp %s as %s", (timestamp, expected) => {
  expect(formatShortTimestamp(timestamp, CURRENT_TIME)).toBe(expected);
});
