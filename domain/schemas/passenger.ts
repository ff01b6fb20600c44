import { z } from "zod";
import type { IsoDate } from "@/domain/dates";
import {
  allowBlank,
  createMultilineSchema,
  createSingleLineSchema,
  isoDateSchema,
} from "@/domain/schemas/primitives";
import { overrideSchema, statusReasonSchema, statusSchema } from "@/domain/schemas/status";
import { deviceVersionsSchema, versionedRecordSchema } from "@/domain/schemas/versioning";

export const MAX_BOOKING_CODE_LENGTH = 64;

export const sexSchema = z.enum(["F", "M", "X"], "Choose female, male or X");
export type Sex = z.infer<typeof sexSchema>;

export const bookingCodeSchema = z
  .string()
  .toUpperCase()
  .pipe(createSingleLineSchema(MAX_BOOKING_CODE_LENGTH).min(1, "Enter a booking code"));

export const docNumberSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ""))
  .regex(/^[A-Za-z0-9]{1,9}$/, "Use 1 to 9 letters or digits")
  .toUpperCase();

const countryCodeSchema = z
  .string()
  .regex(/^[A-Za-z]{3}$/, "Use a 3-letter country code")
  .toUpperCase();

/** The fields that a user enters. */
export const passengerFieldsSchema = z.strictObject({
  bookingCode: bookingCodeSchema,
  givenNames: allowBlank(createSingleLineSchema(100)),
  surname: allowBlank(createSingleLineSchema(100)),
  sex: allowBlank(sexSchema),
  birthDate: allowBlank(isoDateSchema),
  placeOfBirth: allowBlank(createSingleLineSchema(100)),
  nationality: allowBlank(countryCodeSchema),
  docType: allowBlank(createSingleLineSchema(30)),
  docNumber: allowBlank(docNumberSchema),
  docIssuer: allowBlank(countryCodeSchema),
  docExpiry: allowBlank(isoDateSchema),
  cabin: allowBlank(createSingleLineSchema(20)),
  notes: allowBlank(createMultilineSchema(2000)),
});
export type PassengerFields = z.infer<typeof passengerFieldsSchema>;
export type PassengerField = keyof PassengerFields;

export const PASSENGER_FIELDS: PassengerField[] = passengerFieldsSchema.keyof().options;

export const BLANK_PASSENGER_FIELDS: Omit<PassengerFields, "bookingCode"> = {
  givenNames: null,
  surname: null,
  sex: null,
  birthDate: null,
  placeOfBirth: null,
  nationality: null,
  docType: null,
  docNumber: null,
  docIssuer: null,
  docExpiry: null,
  cabin: null,
  notes: null,
};

export const passengerSchema = versionedRecordSchema.extend({
  voyageId: z.string(),
  bookingCode: z.string(),
  givenNames: z.string().nullable(),
  surname: z.string().nullable(),
  sex: sexSchema.nullable(),
  birthDate: z.string().nullable(),
  placeOfBirth: z.string().nullable(),
  nationality: z.string().nullable(),
  docType: z.string().nullable(),
  docNumber: z.string().nullable(),
  docIssuer: z.string().nullable(),
  docExpiry: z.string().nullable(),
  cabin: z.string().nullable(),
  notes: z.string().nullable(),
  checkedIn: z.boolean(),
  checkedInAt: z.string().nullable(),
  checkedInBy: z.string().nullable(),
  checkedInByName: z.string().nullable(),
  /** The version of each device's latest check-in since the last undo. */
  checkInVersions: deviceVersionsSchema,
  status: statusSchema,
  statusReasons: z.array(statusReasonSchema),
  chipVerified: z.boolean(),
  override: overrideSchema,
  overrideReason: z.string().nullable(),
  overriddenReasonCodes: z.array(statusReasonSchema),
});
export type Passenger = z.infer<typeof passengerSchema>;

export function hasName({ givenNames, surname }: Pick<PassengerFields, "givenNames" | "surname">): boolean {
  return givenNames !== null || surname !== null;
}

export function isFutureBirthDate(birthDate: IsoDate | null, today: IsoDate): boolean {
  return birthDate !== null && birthDate > today;
}
