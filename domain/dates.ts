import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and compares correctly as a string. */
export type IsoDate = string;

const YEAR_LENGTH = 4;

/** Returns the calendar date of `instant` in the local time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/** Returns the age in full years on `referenceDate`. In a common year, 29 February counts as 1 March. */
export function calculateAge(birthDate: IsoDate, referenceDate: IsoDate): number {
  const yearDifference =
    Number(referenceDate.slice(0, YEAR_LENGTH)) - Number(birthDate.slice(0, YEAR_LENGTH));
  const isBeforeBirthday = referenceDate.slice(YEAR_LENGTH) < birthDate.slice(YEAR_LENGTH);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}
