import { Router, raw } from "express";
import { z } from "zod";
import { dateOrderSchema, MAX_IMPORT_BYTES } from "@/domain/schemas/passengerImport";
import { allowBlank, idSchema } from "@/domain/schemas/primitives";
import { type AuthenticatedResponse, requireUser } from "@/server/auth/requireUser";
import { ApiError } from "@/server/http/ApiError";
import { parseRequestInput } from "@/server/http/requestParsing";
import { importPassengerList } from "@/server/import/importPassengerList";
import type { ServerStorage } from "@/server/storage/types";

/** Strict, so that a misspelled `dryRun` does not write. */
const importQuerySchema = z.strictObject({
  dryRun: z.stringbool().default(false),
  dateOrder: allowBlank(z.string().toLowerCase().pipe(dateOrderSchema)).default(null),
});

export function createImportRouter(storage: ServerStorage): Router {
  const router = Router();

  router.post(
    "/voyages/:voyageId/import",
    requireUser(storage, "importPassengers"),
    raw({ limit: MAX_IMPORT_BYTES, type: () => true }),
    async (request, response: AuthenticatedResponse) => {
      const query = parseRequestInput(importQuerySchema, request.query);
      const voyageId = idSchema.safeParse(request.params.voyageId).data;
      if (!voyageId) {
        throw new ApiError("voyageNotFound", `Voyage ${request.params.voyageId} does not exist`);
      }
      const bytes: Buffer = request.body ?? Buffer.alloc(0);
      const { user } = response.locals;
      response.json(await importPassengerList(storage, { ...query, voyageId, user, bytes }));
    }
  );

  return router;
}
