import { z } from "zod";
import { PASSENGER_FIELDS } from "@/domain/schemas/passenger";
import { statusSchema } from "@/domain/schemas/status";

export const auditedFieldSchema = z.enum([...PASSENGER_FIELDS, "checkedIn", "override", "deleted"]);
export type AuditedField = z.infer<typeof auditedFieldSchema>;

const auditedValueSchema = z.union([z.string(), z.boolean()]).nullable();

export const auditEntrySchema = z.object({
  /** The id of the change. An `overrideRemoved` entry appends a suffix to the id of the change that caused it. */
  id: z.string(),
  passengerId: z.string(),
  passengerVersion: z.number(),
  action: z.enum([
    "create",
    "edit",
    "delete",
    "checkIn",
    "undoCheckIn",
    "override",
    "overrideRemoved",
    "documentCheck",
    "signature",
  ]),
  byUser: z.string(),
  byUserName: z.string(),
  /** The user who pushed the change, if that is not its author. */
  pushedBy: z.string().nullable(),
  pushedByName: z.string().nullable(),
  deviceId: z.string(),
  at: z.string(),
  /** The reason that the author entered, or an empty string. */
  detail: z.string(),
  /** The passenger's status after the change. */
  status: statusSchema,
  /** True if another device changed the passenger after the change's `baseVersion`. */
  merged: z.boolean(),
  changedValues: z.array(
    z.object({ field: auditedFieldSchema, previousValue: auditedValueSchema, value: auditedValueSchema })
  ),
  /** The fields that kept another device's value instead of the requested one. */
  keptValues: z.array(
    z.object({ field: auditedFieldSchema, value: auditedValueSchema, requestedValue: auditedValueSchema })
  ),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
