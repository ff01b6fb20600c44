import type { ComponentProps, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { LoadingState } from "@/components/LoadingState";
import { SearchCoverageBanner } from "@/components/search/SearchCoverageBanner";
import { SearchResultList } from "@/components/search/SearchResultList";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { type PassengerSearch, usePassengerSearch } from "@/hooks/usePassengerSearch";

/** In a shorter window, the illustration would push the text out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 660;

type Explanation = Pick<ComponentProps<typeof EmptyState>, "title" | "message" | "fill">;

const PROMPT: Explanation = {
  title: "Find a passenger",
  message:
    "Search across voyages by name, passport number, booking code or a birth date such as 14\u00a0Mar\u00a01988.",
};
const NO_MATCH: Explanation = {
  fill: "slate",
  title: "No passengers found",
  message: "Nobody on any voyage matches. Check the spelling, or try the passport number or birth date.",
};
const NO_MATCH_ON_DEVICE: Explanation = {
  fill: "slate",
  title: "Not found on this phone",
  message: "They may be on another voyage. The rest are searched as soon as the server answers.",
};

/** Returns `null` while the server can still find a passenger. */
function getExplanation({ terms, serverState }: PassengerSearch): Explanation | null {
  if (terms.length === 0) {
    return PROMPT;
  }
  if (serverState === "pending" || serverState === "slow") {
    return null;
  }
  return serverState === "succeeded" ? NO_MATCH : NO_MATCH_ON_DEVICE;
}

function EmptySearch({ search }: { search: PassengerSearch }): ReactNode {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const windowHeight = useWindowDimensions().height;
  const explanation = getExplanation(search);
  useAnnouncement(explanation === PROMPT ? null : explanation?.title);

  if (explanation && !isKeyboardVisible && windowHeight >= MIN_ILLUSTRATED_WINDOW_HEIGHT) {
    return <EmptyState icon="search" {...explanation} />;
  }
  // A tap on the scroll view closes the keyboard, which covers the tab bar.
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.compact}>
      {explanation ? (
        <>
          <AppText role="heading" variant="headline" isCentered>
            {explanation.title}
          </AppText>
          <AppText variant="secondary" color="secondaryText" isCentered>
            {explanation.message}
          </AppText>
        </>
      ) : (
        <LoadingState
          message={search.serverState === "slow" ? "Waiting for the server…" : "Searching all voyages…"}
        />
      )}
    </ScrollView>
  );
}

export function SearchBody({ query }: { query: string }): ReactNode {
  const search = usePassengerSearch(query);
  if (!search) {
    return null;
  }
  if (search.results.length > 0) {
    return <SearchResultList search={search} />;
  }
  return (
    <>
      <SearchCoverageBanner search={search} />
      <EmptySearch search={search} />
    </>
  );
}

const styles = StyleSheet.create({
  compact: { gap: SPACING.sm, padding: SPACING.xxl },
});
