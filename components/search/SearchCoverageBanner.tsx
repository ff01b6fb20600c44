import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import type { IconName } from "@/components/Icon";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { formatQuantity } from "@/formatting/counts";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { PassengerSearch } from "@/hooks/usePassengerSearch";
import type { ServerSearchState } from "@/hooks/useServerSearch";

const CAUSES: Partial<Record<ServerSearchState, { icon: IconName; title: string }>> = {
  offline: { icon: "cloud-offline", title: "You’re offline." },
  failed: { icon: "cloud-offline", title: "The server has a problem." },
  slow: { icon: "hourglass", title: "The server is slow." },
};

function describeCoverage(voyageCount: number): string {
  if (voyageCount === 0) {
    return "No voyage is saved on this phone yet.";
  }
  const voyagesText = voyageCount === 1 ? "one voyage" : formatQuantity(voyageCount, "voyage");
  return `Searching only the ${voyagesText} saved on this phone.`;
}

/** Says why the search does not cover all voyages, if it does not. */
export function SearchCoverageBanner({ search }: { search: PassengerSearch }): ReactNode {
  const { serverState, downloadedVoyageCount } = search;
  const cause = CAUSES[serverState];
  const message = describeCoverage(downloadedVoyageCount);
  useAnnouncement(cause && `${cause.title} ${message}`);

  return cause ? (
    <View style={styles.container}>
      <Banner {...cause} message={message} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
