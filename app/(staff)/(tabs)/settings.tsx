import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { SyncPill } from "@/components/SyncPill";

export default function SettingsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Settings" trailing={<SyncPill />} />} />;
}
