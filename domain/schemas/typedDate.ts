import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import type { IsoDate } from "@/domain/dates";
import { listDateReadings } from "@/domain/listDateReadings";

function describeAmbiguity(readings: IsoDate[]): string {
  const days = readings.map((date) => format(parseISO(date), "d MMMM"));
  return `${days.join(" or ")}? Type the month as a word`;
}

/** Parses the text of a date field. Text with two readings is invalid. Wrap it in `allowBlank` if optional. */
export const typedDateSchema: z.ZodType<IsoDate, string> = z.string().transform((text, context) => {
  const readings = listDateReadings(text);
  const [date] = readings;
  if (date && readings.length === 1) {
    return date;
  }
  context.addIssue(date ? describeAmbiguity(readings) : "Enter a date like 14 Mar 1988");
  return z.NEVER;
});
