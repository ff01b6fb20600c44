import { z } from "zod";
import { passengerFieldsSchema, passengerSchema } from "@/domain/schemas/passenger";
import { idSchema, sha256HexSchema } from "@/domain/schemas/primitives";

const COMPARED_FIELD_MASK = { docNumber: true, birthDate: true } as const;
const PASSPORT_FIELD_MASK = {
  ...COMPARED_FIELD_MASK,
  givenNames: true,
  surname: true,
  sex: true,
  placeOfBirth: true,
  nationality: true,
  docType: true,
  docIssuer: true,
  docExpiry: true,
} as const;

/** `chipSignature` means that the chip's data failed its signature. A name alone never causes a mismatch. */
const mismatchFieldSchema = z.enum(["surname", "givenNames", "birthDate", "docNumber", "chipSignature"]);
export type MismatchField = z.infer<typeof mismatchFieldSchema>;

export const documentCheckPayloadSchema = z.object({
  passengerId: idSchema,
  method: z.enum(["mrz", "nfc"]),
  result: z.enum(["match", "mismatch"]),
  mismatchFields: z.array(mismatchFieldSchema).max(mismatchFieldSchema.options.length),
  /** The record's values at the time of the check, after any fill from the passport. */
  comparedValues: passengerFieldsSchema.pick(COMPARED_FIELD_MASK),
  passportFields: passengerFieldsSchema.pick(PASSPORT_FIELD_MASK).partial(),
  chipFaceHash: sha256HexSchema.nullish(),
});
export type DocumentCheckPayload = z.infer<typeof documentCheckPayloadSchema>;
export type ComparedValues = DocumentCheckPayload["comparedValues"];
export type PassportFields = DocumentCheckPayload["passportFields"];

export const documentCheckSchema = documentCheckPayloadSchema.extend({
  id: z.string(),
  comparedValues: passengerSchema.pick(COMPARED_FIELD_MASK),
  passportFields: passengerSchema.pick(PASSPORT_FIELD_MASK).partial(),
  /** The passenger version that this check produced. It orders the checks of one passenger. */
  passengerVersion: z.number(),
  /** The passenger version that the checking device had. */
  baseVersion: z.number(),
  deviceId: z.string(),
  checkedAt: z.string(),
  checkedBy: z.string(),
  checkedByName: z.string(),
});
export type DocumentCheck = z.infer<typeof documentCheckSchema>;

export function hasSameComparedValues(left: ComparedValues, right: ComparedValues): boolean {
  return left.docNumber === right.docNumber && left.birthDate === right.birthDate;
}
