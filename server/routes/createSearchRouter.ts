import { Router } from "express";
import { toIsoDate } from "@/domain/dates";
import { searchRequestSchema } from "@/domain/schemas/search";
import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import { limitSearchResults, SEARCH_ROW_LIMIT } from "@/domain/search/searchOrder";
import { requireUser } from "@/server/auth/requireUser";
import { parseRequestInput } from "@/server/http/requestParsing";
import type { ServerStorage } from "@/server/storage/types";

export function createSearchRouter(storage: ServerStorage): Router {
  const router = Router();

  router.get("/search", requireUser(storage), async (request, response) => {
    const { q: query, voyageIds } = parseRequestInput(searchRequestSchema, request.query);
    const terms = parseSearchQuery(query);
    const criteria = { terms, voyageIds, today: toIsoDate(new Date()) };
    const results = terms.length === 0 ? [] : await storage.searchPassengers(criteria, SEARCH_ROW_LIMIT);
    response.json(limitSearchResults(results));
  });

  return router;
}
