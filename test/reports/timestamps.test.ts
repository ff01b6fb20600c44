import { formatCheckInTime, formatZonedTimestamp } from "@/reports/timestamps";

const TIME = new Date("2027-06-03T13:42:00");

afterEach(() => jest.restoreAllMocks());

it.each([
  [-120, "3 Jun 2027 13:42 UTC+02:00"],
  [0, "3 Jun 2027 13:42 UTC+00:00"],
  [210, "3 Jun 2027 13:42 UTC-03:30"],
])("states the time zone for a timezoneOffset of %i", (offsetMinutes, expected) => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(offsetMinutes);

  expect(formatZonedTimestamp(TIME)).toBe(expected);
});

it("omits a check-in's UTC offset if it equals the report's", () => {
  expect(formatCheckInTime(TIME.toISOString(), TIME)).toBe("3 Jun 13:42");
});

it("states a check-in's UTC offset if it differs from the report's", () => {
  const createdAt = Object.assign(new Date("2027-11-01T09:00:00"), { getTimezoneOffset: () => -60 });
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-120);

  expect(formatCheckInTime(TIME.toISOString(), createdAt)).toBe("3 Jun 13:42 UTC+02:00");
});
