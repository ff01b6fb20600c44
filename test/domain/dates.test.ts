import { addCalendarDays, calculateAge, toIsoDate } from "@/domain/dates";

describe("toIsoDate", () => {
  it.each([0, 23])("returns the local calendar date at hour %i", (hour) => {
    expect(toIsoDate(new Date(2027, 5, 3, hour, 30))).toBe("2027-06-03");
  });
});

describe("addCalendarDays", () => {
  it.each([
    ["2027-12-31", 1, "2028-01-01"],
    ["2028-03-01", -1, "2028-02-29"],
    ["2027-03-27", 3, "2027-03-30"],
    ["2027-10-30", 9, "2027-11-08"],
  ])("moves %s by %i days to %s", (date, dayCount, expected) => {
    expect(addCalendarDays(date, dayCount)).toBe(expected);
  });
});

describe("calculateAge", () => {
  it.each([
    [17, "2009-06-04", "2027-06-03"],
    [18, "2009-06-03", "2027-06-03"],
    [17, "2008-02-29", "2026-02-28"],
    [18, "2008-02-29", "2026-03-01"],
  ])("returns %i for the birthDate %s on %s", (expected, birthDate, referenceDate) => {
    expect(calculateAge(birthDate, referenceDate)).toBe(expected);
  });
});
