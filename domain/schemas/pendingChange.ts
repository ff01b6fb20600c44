import { z } from "zod";
import { documentCheckPayloadSchema } from "@/domain/schemas/documentCheck";
import { passengerFieldsSchema } from "@/domain/schemas/passenger";
import { createSingleLineSchema, idSchema } from "@/domain/schemas/primitives";
import { signaturePayloadSchema } from "@/domain/schemas/signature";
import { overrideSchema, statusReasonSchema } from "@/domain/schemas/status";
import { voyageFieldsSchema } from "@/domain/schemas/voyage";

export const MIN_OVERRIDE_REASON_LENGTH = 10;
const MAX_REASON_LENGTH = 500;

export const undoReasonSchema = createSingleLineSchema(MAX_REASON_LENGTH).min(1, "Enter a reason");
export const overrideReasonSchema = createSingleLineSchema(MAX_REASON_LENGTH).min(
  MIN_OVERRIDE_REASON_LENGTH,
  `Use at least ${MIN_OVERRIDE_REASON_LENGTH} characters`
);

const passengerPayloadSchema = z.discriminatedUnion("action", [
  z.object({
    action: z.literal("create"),
    fields: passengerFieldsSchema.partial().required({ bookingCode: true }),
  }),
  z.object({ action: z.literal("edit"), fields: passengerFieldsSchema.partial() }),
  z.object({ action: z.literal("checkIn") }),
  z.object({ action: z.literal("undoCheckIn"), reason: undoReasonSchema }),
  z.object({
    action: z.literal("override"),
    override: overrideSchema,
    reason: overrideReasonSchema,
    overriddenReasonCodes: z.array(statusReasonSchema).max(statusReasonSchema.options.length),
  }),
]);
export type PassengerPayload = z.infer<typeof passengerPayloadSchema>;

const changeHeaderSchema = z.object({
  id: idSchema,
  entityId: idSchema,
  voyageId: idSchema,
  deviceId: z.string().regex(/^[A-Za-z0-9-]{1,64}$/),
  authorId: idSchema,
  /** The last server version that the device had when the user saw the values; 0 for a new record. */
  baseVersion: z.int32().nonnegative(),
  /** The device's time. It is shown to users and orders nothing. */
  createdAt: z.iso.datetime({ offset: true }),
});

const upsertSchema = changeHeaderSchema.extend({ op: z.literal("upsert") });
const deleteSchema = changeHeaderSchema.extend({ op: z.literal("delete"), payload: z.object({}) });

export const pendingChangeSchema = z.discriminatedUnion("entity", [
  z.discriminatedUnion("op", [
    upsertSchema.extend({
      entity: z.literal("voyage"),
      payload: z.object({ fields: voyageFieldsSchema.partial() }),
    }),
    deleteSchema.extend({ entity: z.literal("voyage") }),
  ]),
  z.discriminatedUnion("op", [
    upsertSchema.extend({ entity: z.literal("passenger"), payload: passengerPayloadSchema }),
    deleteSchema.extend({ entity: z.literal("passenger") }),
  ]),
  upsertSchema.extend({ entity: z.literal("documentCheck"), payload: documentCheckPayloadSchema }),
  upsertSchema.extend({ entity: z.literal("signature"), payload: signaturePayloadSchema }),
]);

/** One user action, as it is queued on the device and sent to the server. */
export type PendingChange = z.infer<typeof pendingChangeSchema>;
export type VoyageChange = Extract<PendingChange, { entity: "voyage" }>;
/** A change to a passenger, its document checks or its signatures. */
export type PassengerChange = Exclude<PendingChange, VoyageChange>;

export function getPassengerId(change: PassengerChange): string {
  return change.entity === "passenger" ? change.entityId : change.payload.passengerId;
}

/** Returns the booking code that a passenger create or edit assigns. */
export function findRequestedBookingCode(change: PendingChange): string | undefined {
  const isPassengerUpsert = change.entity === "passenger" && change.op === "upsert";
  return isPassengerUpsert && "fields" in change.payload ? change.payload.fields.bookingCode : undefined;
}

/** Returns the `action` of a passenger upsert, or `null` for any other change. */
export function getPassengerAction(change: PendingChange): PassengerPayload["action"] | null {
  return change.entity === "passenger" && change.op === "upsert" ? change.payload.action : null;
}
