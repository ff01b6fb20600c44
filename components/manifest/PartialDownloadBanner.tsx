import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { DownloadProgress } from "@/components/manifest/DownloadProgress";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { VoyageDetails } from "@/database/queries/voyages";
import { useSyncFailure } from "@/hooks/useSyncFailure";

/** Says that the rows below it are not the whole manifest. */
export function PartialDownloadBanner({ details }: { details: VoyageDetails }): ReactNode {
  const syncFailure = useSyncFailure();
  return (
    <Group style={styles.banner}>
      <View style={styles.content}>
        <AppText variant="secondary" font="bold" isCentered>
          {syncFailure === null ? "Still downloading" : "Download paused until the next sync"}
        </AppText>
        <DownloadProgress details={details} />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs },
  content: { gap: SPACING.sm, padding: SPACING.md },
});
