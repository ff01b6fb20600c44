import { z } from "zod";
import { passengerSchema } from "@/domain/schemas/passenger";
import { idSchema } from "@/domain/schemas/primitives";
import { voyageSchema } from "@/domain/schemas/voyage";
import { MAX_SEARCH_QUERY_LENGTH } from "@/domain/search/parseSearchQuery";

export const MAX_SEARCH_RESULT_COUNT = 50;
const MAX_SEARCH_VOYAGE_ID_COUNT = 200;

/** The query string of `GET /search`. `voyageIds` is comma-separated or repeated; empty means all voyages. */
export const searchRequestSchema = z.object({
  q: z.string().max(MAX_SEARCH_QUERY_LENGTH),
  voyageIds: z
    .union([z.string().transform((value) => [value]), z.array(z.string())])
    .transform((values) => values.flatMap((value) => value.split(",")).filter(Boolean))
    .pipe(z.array(idSchema).max(MAX_SEARCH_VOYAGE_ID_COUNT))
    .default([]),
});

/** Omits the rules, which can be larger than all passengers of a response together. */
export const searchVoyageSchema = voyageSchema.pick({
  id: true,
  name: true,
  ship: true,
  startDate: true,
  endDate: true,
});
export type SearchVoyage = z.infer<typeof searchVoyageSchema>;

export const searchResponseSchema = z.object({
  results: z.array(z.object({ passenger: passengerSchema, voyage: searchVoyageSchema })),
  hasMore: z.boolean(),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;
export type SearchResult = SearchResponse["results"][number];
