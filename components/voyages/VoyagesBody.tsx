import type { ReactNode } from "react";
import { EmptyVoyageList } from "@/components/voyages/EmptyVoyageList";
import { FirstSyncState } from "@/components/voyages/FirstSyncState";
import { VoyageList } from "@/components/voyages/VoyageList";
import { useVoyageList } from "@/hooks/useVoyageList";

export function VoyagesBody(): ReactNode {
  const voyageList = useVoyageList();
  if (!voyageList) {
    return null;
  }
  if (voyageList.voyages.length > 0) {
    return <VoyageList voyages={voyageList.voyages} />;
  }
  return voyageList.hasSynced ? <EmptyVoyageList /> : <FirstSyncState />;
}
