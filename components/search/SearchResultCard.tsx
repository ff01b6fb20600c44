import { router } from "expo-router";
import type { ReactNode } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { PassengerName } from "@/components/PassengerName";
import { Pill } from "@/components/Pill";
import { StatusDot } from "@/components/StatusDot";
import { getStatusPillProps, listResultDetails, type ResultDetail } from "@/components/search/resultLabels";
import { VoyageTile } from "@/components/voyages/VoyageTile";
import { STATUS_COLOR_LABELS } from "@/constants/labels";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { getPassengerPath } from "@/constants/routes";
import type { SearchResult } from "@/domain/schemas/search";
import { formatDateRange } from "@/formatting/dates";
import { formatListName } from "@/formatting/passengers";
import { useTheme } from "@/hooks/useTheme";

const LEADING_SIZE = 28;

interface Props {
  result: SearchResult;
  terms: string[][];
}

/** Each detail wraps as a whole, so that a booking code does not break at its hyphen. */
function DetailLine({ details }: { details: ResultDetail[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.details}>
      {details.map(({ field, text, isMatched }) => (
        <AppText
          key={field}
          variant="caption"
          font={field === "birthDate" ? "regular" : "mono"}
          color={isMatched ? "primary" : "secondaryText"}
          style={isMatched && { backgroundColor: colors.primaryContainer }}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

export function SearchResultCard({ result: { passenger, voyage }, terms }: Props): ReactNode {
  const { colors } = useTheme();
  const details = listResultDetails(passenger, terms);
  const pillProps = getStatusPillProps(passenger);
  const dateRange = formatDateRange(voyage);
  const accessibleName = [
    formatListName(passenger),
    `${voyage.name}, ${dateRange}`,
    `Status ${STATUS_COLOR_LABELS[passenger.status]}`,
    pillProps.label,
    ...details.map(({ text }) => text),
  ].join(". ");

  function openPassenger(): void {
    Keyboard.dismiss();
    router.navigate(getPassengerPath(passenger));
  }

  return (
    <Pressable role="button" aria-label={accessibleName} onPress={openPassenger} style={styles.card}>
      {({ pressed }) => (
        <Group style={pressed && { backgroundColor: colors.inset }}>
          <ListRow
            leading={<StatusDot status={passenger.status} size={LEADING_SIZE} />}
            title={
              <>
                <PassengerName names={passenger} />
                <DetailLine details={details} />
              </>
            }
            trailing={<Icon name="chevron-forward" />}
          />
          <ListRow
            leading={<VoyageTile voyageId={voyage.id} size={LEADING_SIZE} />}
            title={
              <AppText variant="secondary" font="semibold" numberOfLines={2}>
                {voyage.name}
              </AppText>
            }
            subtitle={dateRange}
            accessory={<Pill {...pillProps} />}
            style={styles.voyageRow}
          />
        </Group>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  voyageRow: { paddingVertical: SPACING.sm },
});
