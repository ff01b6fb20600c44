import type { Services } from "@/commands/createServices";
import { type SearchResponse, searchResponseSchema } from "@/domain/schemas/search";
import type { SyncResult } from "@/store/syncStore";
import { NetworkError } from "@/sync/errors";

export interface ServerSearch extends SearchResponse {
  outcome: SyncResult;
}

/** Searches all voyages on the server. Never rejects: a failure is an `outcome` without results. */
export async function searchServer(
  { api }: Services,
  query: string,
  signal: AbortSignal
): Promise<ServerSearch> {
  try {
    const request = { url: "/search", params: { q: query }, signal };
    return { ...(await api.sendRequest(request, searchResponseSchema)), outcome: "succeeded" };
  } catch (error) {
    return { results: [], hasMore: false, outcome: error instanceof NetworkError ? "offline" : "failed" };
  }
}
