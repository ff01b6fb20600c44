import Constants from "expo-constants";
import type { ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { Section } from "@/components/Section";
import { AccountSection } from "@/components/settings/AccountSection";
import { DeviceSection } from "@/components/settings/DeviceSection";
import { SyncSection } from "@/components/settings/SyncSection";
import { APP_NAME } from "@/constants/labels";
import { useQueueCounts } from "@/hooks/useRecords";

export default function SettingsScreen(): ReactNode {
  const queueCounts = useQueueCounts();
  if (!queueCounts) {
    return null;
  }
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScreenScrollView>
        <AccountSection />
        <Section title="Sync">
          <SyncSection pendingCount={queueCounts.pendingCount} />
        </Section>
        <Section title="This phone">
          <DeviceSection pendingCount={queueCounts.pendingCount} />
        </Section>
        <AppText variant="caption" color="secondaryText" isCentered>
          {APP_NAME} {Constants.expoConfig?.version}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
