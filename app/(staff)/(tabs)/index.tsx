import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { SyncPill } from "@/components/SyncPill";
import { VoyagesBody } from "@/components/voyages/VoyagesBody";

export default function VoyagesScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Voyages" trailing={<SyncPill />} />}>
      <VoyagesBody />
    </Screen>
  );
}
