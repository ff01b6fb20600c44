// The order and the limit of results, which the device and the server must share.
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { groupBy, sortBy, uniqBy } from "es-toolkit";
import type { IsoDate } from "@/domain/dates";
import { getVoyagePhase } from "@/domain/getVoyagePhase";
import { MAX_SEARCH_RESULT_COUNT, type SearchResponse, type SearchResult } from "@/domain/schemas/search";
import type { Voyage } from "@/domain/schemas/voyage";
import { buildSortKey } from "@/domain/search/buildSortKey";

/** One row more than a response holds, which shows whether there are more matches. */
export const SEARCH_ROW_LIMIT = MAX_SEARCH_RESULT_COUNT + 1;

/** Puts past voyages last. Within each group, the voyage whose start is nearest to `today` comes first. */
export function sortVoyagesForSearch<Item extends Pick<Voyage, "id" | "startDate" | "endDate">>(
  voyages: readonly Item[],
  today: IsoDate
): Item[] {
  const rankedVoyages = voyages.map((voyage) => ({
    voyage,
    id: voyage.id,
    isPast: getVoyagePhase(voyage, today) === "past",
    dayDistance: Math.abs(differenceInCalendarDays(parseISO(voyage.startDate), parseISO(today))),
  }));
  return sortBy(rankedVoyages, ["isPast", "dayDistance", "id"]).map(({ voyage }) => voyage);
}

function sortByName(results: readonly SearchResult[]): SearchResult[] {
  const keyedResults = results.map((result) => ({
    result,
    id: result.passenger.id,
    sortKey: buildSortKey(result.passenger),
  }));
  return sortBy(keyedResults, ["sortKey", "id"]).map(({ result }) => result);
}

/** Orders by voyage, as `sortVoyagesForSearch` does, then by name. */
export function sortSearchResults(results: readonly SearchResult[], today: IsoDate): SearchResult[] {
  const resultsByVoyageId = groupBy(results, ({ voyage }) => voyage.id);
  const voyages = uniqBy(results, ({ voyage }) => voyage.id).map(({ voyage }) => voyage);
  return sortVoyagesForSearch(voyages, today).flatMap(({ id }) => sortByName(resultsByVoyageId[id] ?? []));
}

export function limitSearchResults(results: readonly SearchResult[]): SearchResponse {
  return {
    results: results.slice(0, MAX_SEARCH_RESULT_COUNT),
    hasMore: results.length > MAX_SEARCH_RESULT_COUNT,
  };
}
