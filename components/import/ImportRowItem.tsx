import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { listRowNotes } from "@/components/import/listRowNotes";
import { OUTCOME_LABELS } from "@/components/import/rowFilters";
import { PassengerName } from "@/components/PassengerName";
import { Pill } from "@/components/Pill";
import type { Tone } from "@/constants/colors";
import { ICON_SIZE, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { hasName } from "@/domain/schemas/passenger";
import type { ImportOutcome, ImportRow } from "@/domain/schemas/passengerImport";
import { formatDate } from "@/formatting/dates";
import { useTheme } from "@/hooks/useTheme";

const OUTCOME_TONES: Record<ImportOutcome, Tone> = {
  created: "primary",
  updated: "primary",
  unchanged: "neutral",
  rejected: "red",
  skipped: "neutral",
};

export function ImportRowItem({ row }: { row: ImportRow }): ReactNode {
  const { colors } = useTheme();
  const { rowNumber, outcome, fields } = row;
  const details = compact([
    `Row ${rowNumber}`,
    fields.birthDate && formatDate(fields.birthDate),
    fields.bookingCode,
  ]);
  return (
    <View accessible style={[styles.row, { borderColor: colors.border }]}>
      <View style={styles.heading}>
        <View style={styles.text}>
          {hasName(fields) ? (
            <PassengerName names={fields} />
          ) : (
            <AppText font="semibold" color="secondaryText">
              No name
            </AppText>
          )}
          <AppText variant="caption" color="secondaryText">
            {details.join(" · ")}
          </AppText>
        </View>
        <Pill label={OUTCOME_LABELS[outcome]} tone={OUTCOME_TONES[outcome]} />
      </View>
      {listRowNotes(row).map(({ icon, color, subject, text }) => (
        <View key={`${subject} ${text}`} style={styles.note}>
          <Icon name={icon} size={ICON_SIZE.sm} color={colors[color]} />
          <AppText variant="caption" color={color} style={styles.text}>
            {subject ? (
              <AppText variant="caption" font="bold" color={color}>
                {subject}:{" "}
              </AppText>
            ) : null}
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    marginHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
  note: { flexDirection: "row", gap: SPACING.sm - SPACING.xxs },
});
