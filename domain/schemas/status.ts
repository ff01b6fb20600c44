import { z } from "zod";

export const statusSchema = z.enum(["green", "amber", "red"]);
export type Status = z.infer<typeof statusSchema>;

export const overrideSchema = z.enum(["none", "green", "red"]);
export type Override = z.infer<typeof overrideSchema>;

const RED_REASONS = ["documentExpiresBeforeVoyageEnd", "documentMismatch", "unaccompaniedMinor"] as const;
const AMBER_REASONS = [
  "documentNotChecked",
  "documentRecheckRequired",
  "requiredFieldsMissing",
  "signatureMissing",
  "signatureStale",
] as const;

/** Ordered by priority: red reasons first, then amber reasons in the order in which an agent resolves them. */
export const statusReasonSchema = z.enum([...RED_REASONS, ...AMBER_REASONS]);
export type StatusReason = z.infer<typeof statusReasonSchema>;

export function isRedReason(reason: StatusReason): boolean {
  return RED_REASONS.some((redReason) => redReason === reason);
}
