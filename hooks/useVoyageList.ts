import { useIsFocused } from "expo-router";
import { getDeviceState } from "@/database/deviceState";
import { listVoyageSummaries, type VoyageSummary } from "@/database/queries/voyages";
import type { Connection } from "@/database/schema";
import { useLiveQuery } from "@/hooks/useLiveQuery";

interface VoyageListResult {
  voyages: VoyageSummary[];
  /** Until it is true, an empty `voyages` does not mean that the server has none. */
  hasSynced: boolean;
}

async function readVoyageList(connection: Connection): Promise<VoyageListResult> {
  const { lastSyncAt } = await getDeviceState(connection);
  return { voyages: await listVoyageSummaries(connection), hasSynced: lastSyncAt !== null };
}

export function useVoyageList(): VoyageListResult | undefined {
  return useLiveQuery(["voyageList"], readVoyageList, { isEnabled: useIsFocused() });
}
