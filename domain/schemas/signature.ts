import { z } from "zod";
import { idSchema, sha256HexSchema } from "@/domain/schemas/primitives";
import { isValidStrokesSvg, MAX_STROKES_SVG_LENGTH, MIN_STROKE_POINT_COUNT } from "@/domain/strokesSvg";

export const signaturePayloadSchema = z.object({
  passengerId: idSchema,
  rulesVersion: z.int32().positive(),
  rulesTextHash: sha256HexSchema,
  strokesSvg: z
    .string()
    .max(MAX_STROKES_SVG_LENGTH, { abort: true })
    .refine(
      isValidStrokesSvg,
      `Expected the output of buildStrokesSvg for at least ${MIN_STROKE_POINT_COUNT} points`
    ),
});

export const signatureSchema = signaturePayloadSchema.extend({
  id: z.string(),
  /** The passenger version that this signature produced. It orders the signatures of one passenger. */
  passengerVersion: z.number(),
  /** The accompanying adult who signed for a minor, or `null` if the passenger signed. */
  signerName: z.string().nullable(),
  signedAt: z.string(),
  capturedBy: z.string(),
  capturedByName: z.string(),
});
export type Signature = z.infer<typeof signatureSchema>;
