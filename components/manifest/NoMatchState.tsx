import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { describeFilter } from "@/components/manifest/filterLabels";
import { TextButton } from "@/components/TextButton";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useManifestFilter } from "@/hooks/useManifestFilter";

const TITLE = "No passengers match";
/** In a shorter window, the illustration would push the text out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 780;

interface Props {
  voyageId: string;
  isKeyboardVisible: boolean;
}

export function NoMatchState({ voyageId, isKeyboardVisible }: Props): ReactNode {
  const { filter, selectionCount, clearFilter } = useManifestFilter(voyageId);
  const windowHeight = useWindowDimensions().height;
  const isFiltered = selectionCount > 0;
  const message = isFiltered
    ? `Filters are on: ${describeFilter(filter)}.`
    : "Check the spelling, or try the cabin, booking code or passport number.";
  useAnnouncement(TITLE);

  if (isKeyboardVisible || windowHeight < MIN_ILLUSTRATED_WINDOW_HEIGHT) {
    return (
      <View style={styles.compact}>
        <Banner icon="search" tone="neutral" title={`${TITLE}.`} message={message} />
        {isFiltered ? <TextButton label="Clear filters" onPress={clearFilter} /> : null}
      </View>
    );
  }
  return (
    <EmptyState icon="search" fill="slate" title={TITLE} message={message}>
      {isFiltered ? <Button label="Clear filters" variant="secondary" onPress={clearFilter} /> : null}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
