import { addHours } from "date-fns/addHours";
import { clamp } from "date-fns/clamp";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { subHours } from "date-fns/subHours";
import { subMinutes } from "date-fns/subMinutes";
import { addCalendarDays, type IsoDate, toIsoDate } from "@/domain/dates";

const ARRIVAL_PERIOD_HOURS = 4;
const OPENING_HOUR = 11;

/** When the seeded changes of one voyage were made. */
export interface Timeline {
  bookedAt: Date;
  previousRulesSignedAt: Date;
  rulesChangedAt: Date;
  firstArrivalAt: Date;
  lastArrivalAt: Date;
}

function getArrivalPeriod(startDate: IsoDate, now: Date): [Date, Date] {
  const today = toIsoDate(now);
  if (startDate === today) {
    const firstArrivalAt = clamp(startOfDay(now), {
      start: subHours(now, ARRIVAL_PERIOD_HOURS),
      end: subHours(now, 1),
    });
    // The last family's steps take a few minutes, and must end before now.
    return [firstArrivalAt, subMinutes(now, 5)];
  }
  const arrivalDate = startDate < today ? startDate : addCalendarDays(today, -1);
  const firstArrivalAt = addHours(parseISO(arrivalDate), OPENING_HOUR);
  return [firstArrivalAt, addHours(firstArrivalAt, ARRIVAL_PERIOD_HOURS)];
}

/** Every time in the result is before `now`. */
export function buildTimeline(startDate: IsoDate, now: Date): Timeline {
  const [firstArrivalAt, lastArrivalAt] = getArrivalPeriod(startDate, now);
  const openingTime = addHours(startOfDay(firstArrivalAt), OPENING_HOUR);
  return {
    bookedAt: subDays(openingTime, 21),
    previousRulesSignedAt: subDays(openingTime, 9),
    rulesChangedAt: subDays(openingTime, 5),
    firstArrivalAt,
    lastArrivalAt,
  };
}
