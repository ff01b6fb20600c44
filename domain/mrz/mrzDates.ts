import { addYears } from "date-fns/addYears";
import { parseISO } from "date-fns/parseISO";
import { type IsoDate, toIsoDate } from "@/domain/dates";
import { FILLER } from "@/domain/mrz/td3Layout";

const UNKNOWN_DATE = "<<<<<<";
const PARTIAL_DATE_PATTERN = /^(?:\d\d|<<){3}$/;
const MAX_YEARS_UNTIL_EXPIRY = 50;

/** Returns `date` as `YYMMDD`, or six fillers if it is `null`. */
export function formatMrzDate(date: IsoDate | null): string {
  return date === null ? UNKNOWN_DATE : date.slice(2).replaceAll("-", "");
}

/** Converts `YYMMDD` to `YYYY-MM-DD` in the latest century that does not put it after `latestDate`. */
function addCentury(mrzDate: string, latestDate: IsoDate): string {
  const latestCentury = Number(latestDate.slice(0, 2));
  const shortDate = `${mrzDate.slice(0, 2)}-${mrzDate.slice(2, 4)}-${mrzDate.slice(4)}`;
  const century = shortDate <= latestDate.slice(2) ? latestCentury : latestCentury - 1;
  return `${century}${shortDate}`;
}

/** Returns unvalidated `YYYY-MM-DD` text, or `null` if fillers mark part of `mrzDate` as unknown. */
export function expandBirthDate(mrzDate: string, referenceDate: IsoDate): string | null {
  const isUnknown = mrzDate.includes(FILLER) && PARTIAL_DATE_PATTERN.test(mrzDate);
  return isUnknown ? null : addCentury(mrzDate, referenceDate);
}

/** Returns unvalidated `YYYY-MM-DD` text, at most `MAX_YEARS_UNTIL_EXPIRY` years after `referenceDate`. */
export function expandExpiryDate(mrzDate: string, referenceDate: IsoDate): string {
  return addCentury(mrzDate, toIsoDate(addYears(parseISO(referenceDate), MAX_YEARS_UNTIL_EXPIRY)));
}
