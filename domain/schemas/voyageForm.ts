import { z } from "zod";
import { isoDateSchema } from "@/domain/schemas/primitives";
import { typedDateSchema } from "@/domain/schemas/typedDate";
import { hasValidDateRange, voyageFieldsSchema } from "@/domain/schemas/voyage";

const parsedDatesSchema = z.object({ startDate: isoDateSchema, endDate: isoDateSchema });

/** Converts the text of the voyage form to record fields. */
export const voyageFormSchema = voyageFieldsSchema
  .extend({ startDate: typedDateSchema, endDate: typedDateSchema })
  .refine(hasValidDateRange, {
    path: ["endDate"],
    error: "The voyage cannot end before it starts",
    when: ({ value }) => parsedDatesSchema.safeParse(value).success,
  });
