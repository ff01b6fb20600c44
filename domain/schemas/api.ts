import { z } from "zod";
import { auditEntrySchema } from "@/domain/schemas/auditEntry";
import { documentCheckSchema } from "@/domain/schemas/documentCheck";
import { passengerSchema } from "@/domain/schemas/passenger";
import { rejectionSchema } from "@/domain/schemas/rejection";
import { signatureSchema } from "@/domain/schemas/signature";
import { emailSchema, enteredPasswordSchema, staffUserSchema } from "@/domain/schemas/staffUser";
import { voyageCountsSchema, voyageSchema } from "@/domain/schemas/voyage";

export const MAX_PUSH_CHANGE_COUNT = 200;

export const errorResponseSchema = z.object({ error: rejectionSchema });

export const loginRequestSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const userResponseSchema = z.object({ user: staffUserSchema });

export const tokenResponseSchema = userResponseSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: z.string(),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

export const voyageListResponseSchema = z.object({
  voyages: z.array(voyageSchema.extend({ counts: voyageCountsSchema })),
});
export type VoyageWithCounts = z.infer<typeof voyageListResponseSchema>["voyages"][number];

/** Changed passengers in ascending `updatedAt`, each with all of its checks, signatures and audit entries. */
export const passengerPageSchema = z.object({
  voyage: voyageSchema,
  passengers: z.array(passengerSchema),
  documentChecks: z.array(documentCheckSchema),
  signatures: z.array(signatureSchema),
  auditEntries: z.array(auditEntrySchema),
  nextCursor: z.string(),
  hasMore: z.boolean(),
});
export type PassengerPage = z.infer<typeof passengerPageSchema>;

export const pushResponseSchema = z.array(
  z.discriminatedUnion("outcome", [
    z.object({
      id: z.string(),
      outcome: z.enum(["applied", "merged"]),
      /** The voyage for a voyage change; otherwise the passenger. */
      record: z.union([passengerSchema, voyageSchema]),
    }),
    /** `id` is `null` for a malformed change without a string id. */
    z.object({ id: z.string().nullable(), outcome: z.literal("rejected"), reason: rejectionSchema }),
  ])
);
export type PushResult = z.infer<typeof pushResponseSchema>[number];
