import type { z } from "zod";
import type { IsoDate } from "@/domain/dates";
import { buildNotes, parseNotes } from "@/domain/minors";
import {
  hasName,
  isFutureBirthDate,
  type PassengerField,
  passengerFieldsSchema,
} from "@/domain/schemas/passenger";
import { allowBlank } from "@/domain/schemas/primitives";
import { typedDateSchema } from "@/domain/schemas/typedDate";

/** A blank `bookingCode` is generated when the passenger is saved. */
const submissionSchema = passengerFieldsSchema.extend({
  bookingCode: allowBlank(passengerFieldsSchema.shape.bookingCode),
});

const accompanyingAdultSchema = passengerFieldsSchema.shape.surname.refine(
  (name) => parseNotes(buildNotes({ accompanyingAdult: name, otherNotes: "" })).accompanyingAdult === name,
  "Enter the adult’s name, or leave this empty"
);

export type PassengerFormField = PassengerField | "accompanyingAdult";
export type PassengerFormValues = Record<PassengerFormField, string>;
export type PassengerSubmission = z.infer<typeof submissionSchema>;

/** Returns `initialNotes` verbatim if neither part was edited, so that the notes are not submitted as changed. */
function mergeNotes(
  initialNotes: string | null,
  accompanyingAdult: string | null,
  otherNotes: string
): string | null {
  const initial = parseNotes(initialNotes);
  const initialAdult = accompanyingAdultSchema.safeParse(initial.accompanyingAdult).data;
  return initialAdult === accompanyingAdult && initial.otherNotes.trim() === otherNotes
    ? initialNotes
    : buildNotes({ accompanyingAdult, otherNotes });
}

/** Returns the schema that converts the text of the passenger form to record fields. */
export function createPassengerFormSchema(
  today: IsoDate,
  initialNotes: string | null
): z.ZodType<PassengerSubmission, Record<PassengerFormField, string | null>> {
  return submissionSchema
    .extend({
      birthDate: allowBlank(typedDateSchema).refine(
        (birthDate) => !isFutureBirthDate(birthDate, today),
        "The date of birth cannot be in the future"
      ),
      docExpiry: allowBlank(typedDateSchema),
      accompanyingAdult: accompanyingAdultSchema,
    })
    .refine(hasName, { path: ["surname"], error: "Enter a surname or a given name", when: () => true })
    .transform(
      ({ accompanyingAdult, notes, ...fields }): z.input<typeof submissionSchema> => ({
        ...fields,
        notes: mergeNotes(initialNotes, accompanyingAdult, notes ?? ""),
      })
    )
    .pipe(submissionSchema);
}
