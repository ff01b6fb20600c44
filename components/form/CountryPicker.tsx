import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useRef, useState } from "react";
import { Modal, StyleSheet, type TextInput, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { SearchInput } from "@/components/form/SearchInput";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { TextButton } from "@/components/TextButton";
import { ICON_SIZE, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { type Country, searchCountries } from "@/formatting/searchCountries";
import { useIsMotionReduced } from "@/hooks/useIsMotionReduced";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  title: string;
  selectedCode: string;
  suggestedCode?: string;
  /** `code` is "" when the user clears the selection. */
  onSelect: (code: string) => void;
  onDismiss: () => void;
}

interface RowProps extends Pick<Props, "onSelect"> {
  country: Country;
  isSelected: boolean;
}

function CountryRow({ country: { code, name }, isSelected, onSelect }: RowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      leading={
        <View style={[styles.code, { backgroundColor: isSelected ? colors.primary : colors.inset }]}>
          <AppText variant="secondary" font="mono" color={isSelected ? "textOnPrimary" : "secondaryText"}>
            {code}
          </AppText>
        </View>
      }
      title={name}
      trailing={isSelected ? <Icon name="checkmark" size={ICON_SIZE.lg} color={colors.primary} /> : null}
      onPress={() => onSelect(code)}
      style={[styles.row, { borderColor: colors.border }]}
    />
  );
}

/** A full-screen list that is open while it is mounted. */
export function CountryPicker({ title, selectedCode, suggestedCode, onSelect, onDismiss }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const searchInputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState("");
  const countries = searchCountries(query, selectedCode || suggestedCode);

  function selectFirstMatch(): void {
    if (query.trim() !== "" && countries[0]) {
      onSelect(countries[0].code);
    }
  }

  return (
    <Modal
      animationType={isMotionReduced ? "fade" : "slide"}
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => searchInputRef.current?.focus()}
      onRequestClose={onDismiss}
    >
      <Screen>
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.body}>
          <View style={styles.header}>
            <IconButton label="Close" icon="close" onPress={onDismiss} />
            <AppText role="heading" variant="headline" style={styles.title}>
              {title}
            </AppText>
            {selectedCode ? <TextButton label="Clear" onPress={() => onSelect("")} /> : null}
          </View>
          <View style={styles.search}>
            <SearchInput
              ref={searchInputRef}
              label="Search countries"
              placeholder="Country or 3-letter code"
              value={query}
              onChangeText={setQuery}
              enterKeyHint="done"
              onSubmitEditing={selectFirstMatch}
            />
          </View>
          {countries.length === 0 ? (
            <EmptyState
              icon="earth"
              fill="slate"
              title="No country found"
              message="Try its English name, or the 3-letter code in the passport."
            />
          ) : (
            <FlashList
              key={query}
              data={countries}
              keyExtractor={({ code }) => code}
              renderItem={({ item }) => (
                <CountryRow country={item} isSelected={item.code === selectedCode} onSelect={onSelect} />
              )}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={{ paddingBottom: bottom }}
            />
          )}
        </KeyboardAvoidingView>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xs,
    paddingRight: SCREEN_MARGIN,
    paddingVertical: SPACING.xs + SPACING.xxs,
  },
  title: { flex: 1 },
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md, borderBottomWidth: 1 },
  code: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: SPACING.sm },
});
