import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SearchInput } from "@/components/form/SearchInput";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { SearchBody } from "@/components/search/SearchBody";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { MAX_SEARCH_QUERY_LENGTH } from "@/domain/search/parseSearchQuery";

export default function SearchScreen(): ReactNode {
  const params = useLocalSearchParams<{ q?: string | string[] }>();
  const [typedQuery, setTypedQuery] = useState("");
  const query = params.q ? String(params.q).slice(0, MAX_SEARCH_QUERY_LENGTH) : typedQuery;

  /** Typed text replaces the param. It stays out of the route, because it can be passport data. */
  function changeQuery(text: string): void {
    setTypedQuery(text);
    if (params.q) {
      router.setParams({ q: undefined });
    }
  }

  return (
    <Screen header={<TabHeader title="Search" />}>
      <View style={styles.input}>
        <SearchInput
          label="Search all voyages"
          placeholder="Name, passport or birth date"
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <SearchBody query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
