import { upperFirst } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { TONES } from "@/constants/colors";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import type { AuditEntry } from "@/domain/schemas/auditEntry";
import { describeAuditEntry } from "@/formatting/auditEntries";
import { formatTimestamp } from "@/formatting/dates";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useTheme } from "@/hooks/useTheme";

const ACTION_ICONS: Record<AuditEntry["action"], IconName> = {
  create: "person-add",
  edit: "person",
  delete: "trash",
  checkIn: "boat",
  undoCheckIn: "arrow-undo",
  override: "shield-half",
  overrideRemoved: "shield-half",
  documentCheck: "id-card",
  signature: "create",
};

interface Props {
  details: PassengerDetails;
}

function TimelineItem({ details, entry, now }: Props & { entry: AuditEntry; now: Date }): ReactNode {
  const { colors } = useTheme();
  const { title, result, notes } = describeAuditEntry(entry, details);
  const { content, container } = TONES[result ?? "primary"];
  const isOldest = entry.id === details.auditEntries[0]?.id;
  return (
    <View accessible role="listitem" style={styles.item}>
      <View style={styles.markerColumn}>
        <View style={[styles.marker, { backgroundColor: colors[container] }]}>
          <Icon name={ACTION_ICONS[entry.action]} size={ICON_SIZE.sm} color={colors[content]} />
        </View>
        {isOldest ? null : <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={styles.text}>
        <AppText font="semibold">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {upperFirst(formatTimestamp(entry.at, now))} · {entry.byUserName}
        </AppText>
        {notes.length > 0 ? (
          <View style={[styles.notes, { backgroundColor: colors.card }]}>
            {notes.map((note) => (
              <AppText key={note} variant="caption">
                {note}
              </AppText>
            ))}
          </View>
        ) : null}
      </View>
    </View>
  );
}

/** Lists the audit entries, newest first. */
export function AuditTimeline({ details }: Props): ReactNode {
  const now = useCurrentTime();
  return (
    <View role="list">
      {[...details.auditEntries].reverse().map((entry) => (
        <TimelineItem key={entry.id} details={details} entry={entry} now={now} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: SPACING.md },
  markerColumn: { alignItems: "center", gap: SPACING.xs, paddingTop: SPACING.xs },
  marker: {
    alignItems: "center",
    justifyContent: "center",
    width: SPACING.xxxl,
    height: SPACING.xxxl,
    borderRadius: RADIUS.pill,
  },
  connector: { flex: 1, width: SPACING.xxs, borderRadius: RADIUS.pill },
  text: { flex: 1, paddingBottom: SPACING.lg },
  notes: { gap: SPACING.xs, marginTop: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.input },
});
