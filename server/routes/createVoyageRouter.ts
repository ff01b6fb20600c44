import { Router } from "express";
import { z } from "zod";
import { allowBlank, idSchema } from "@/domain/schemas/primitives";
import { requireUser } from "@/server/auth/requireUser";
import { ApiError } from "@/server/http/ApiError";
import { parseRequestInput } from "@/server/http/requestParsing";
import type { ServerStorage } from "@/server/storage/types";
import { readPassengerPage } from "@/server/sync/readPassengerPage";

const feedQuerySchema = z.object({
  since: allowBlank(z.iso.datetime("Expected a nextCursor, which is an ISO 8601 time in UTC")).optional(),
});

export function createVoyageRouter(storage: ServerStorage): Router {
  const router = Router();

  router.get("/voyages", requireUser(storage), async (_request, response) => {
    response.json({ voyages: await storage.listVoyages() });
  });

  router.get("/voyages/:voyageId/passengers", requireUser(storage), async (request, response) => {
    const { since } = parseRequestInput(feedQuerySchema, request.query);
    const voyageId = idSchema.safeParse(request.params.voyageId).data;
    const page = voyageId ? await readPassengerPage(storage, voyageId, new Date(since ?? 0)) : null;
    if (!page) {
      throw new ApiError("voyageNotFound", `Voyage ${request.params.voyageId} does not exist`);
    }
    response.json(page);
  });

  return router;
}
