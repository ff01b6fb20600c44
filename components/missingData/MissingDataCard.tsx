import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { PassengerName } from "@/components/PassengerName";
import { PressableArea } from "@/components/PressableArea";
import { StatusDot } from "@/components/StatusDot";
import { FIELD_LABELS, STATUS_COLOR_LABELS } from "@/constants/labels";
import { ICON_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { getPassengerPath } from "@/constants/routes";
import type { ManifestEntry } from "@/database/queries/manifest";
import { formatCabin, formatFullName, formatListName } from "@/formatting/passengers";
import { useTheme } from "@/hooks/useTheme";

export function MissingDataCard({ entry }: { entry: ManifestEntry }): ReactNode {
  const { colors } = useTheme();
  const passengerPath = getPassengerPath({ id: entry.passengerId, voyageId: entry.voyageId });
  const cabinText = formatCabin(entry.cabin);

  return (
    <Group style={styles.card}>
      <View>
        <ListRow
          aria-label={`${formatListName(entry)}. Status ${STATUS_COLOR_LABELS[entry.status]}. ${cabinText}`}
          leading={<StatusDot status={entry.status} />}
          title={<PassengerName names={entry} />}
          subtitle={cabinText}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => router.navigate(passengerPath)}
          style={styles.passenger}
        />
        <View style={styles.fields}>
          {entry.missingFields.map((field) => (
            <PressableArea
              key={field}
              label={`${FIELD_LABELS[field]}: add for ${formatFullName(entry)}`}
              onPress={() => router.navigate(`${passengerPath}/edit?field=${field}`)}
              style={styles.fieldTarget}
            >
              <View style={[styles.field, { backgroundColor: colors.amberContainer }]}>
                <Icon name="add" size={ICON_SIZE.sm} color={colors.amber} />
                <AppText variant="secondary" font="bold" color="amber" style={styles.fieldLabel}>
                  {FIELD_LABELS[field]}
                </AppText>
              </View>
            </PressableArea>
          ))}
        </View>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  passenger: { paddingBottom: SPACING.xxs },
  fields: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingBottom: SPACING.sm,
  },
  fieldTarget: { maxWidth: "100%" },
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  fieldLabel: { flexShrink: 1 },
});
