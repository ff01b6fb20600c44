import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SavedVoyagesSection } from "@/components/settings/SavedVoyagesSection";
import { SyncSection } from "@/components/settings/SyncSection";
import { useQueueCounts } from "@/hooks/useRecords";

export default function SyncScreen(): ReactNode {
  const queueCounts = useQueueCounts();
  if (!queueCounts) {
    return null;
  }
  return (
    <Screen header={<ScreenHeader title="Sync" />}>
      <ScreenScrollView>
        <SyncSection pendingCount={queueCounts.pendingCount} />
        <SavedVoyagesSection />
      </ScreenScrollView>
    </Screen>
  );
}
