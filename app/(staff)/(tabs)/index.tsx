import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { SyncPill } from "@/components/SyncPill";

export default function VoyagesScreen(): ReactNode {
  return <Screen header={<TabHeader title="Voyages" trailing={<SyncPill />} />} />;
}
