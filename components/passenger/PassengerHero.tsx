import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { StatusIndicator } from "@/components/passenger/StatusIndicator";
import { FILLS } from "@/constants/colors";
import { OVERRIDE_LABELS, STATUS_REASON_LABELS } from "@/constants/labels";
import { SPACING } from "@/constants/layout";
import type { Passenger } from "@/domain/schemas/passenger";
import { needsReview } from "@/domain/status/calculateStatus";
import { describeCheckIn } from "@/formatting/boarding";
import { formatQuantity } from "@/formatting/counts";
import { formatFullName } from "@/formatting/passengers";
import { useCurrentTime } from "@/hooks/useCurrentTime";

/** A longer name gets a smaller style, so that the status reasons stay in view. */
const MAX_TITLE_NAME_LENGTH = 36;

function getHeadline(passenger: Passenger): string {
  if (passenger.checkedIn) {
    return needsReview(passenger) ? "Needs review" : "Checked in";
  }
  switch (passenger.status) {
    case "green":
      return "Ready to check in";
    case "amber":
      return `${formatQuantity(passenger.statusReasons.length, "step")} to go`;
    case "red":
      return "Cannot board";
  }
}

function listStatusLines(passenger: Passenger, now: Date): string[] {
  const { status, statusReasons, override } = passenger;
  const reasonLabels = statusReasons.map((reason) => STATUS_REASON_LABELS[reason]);
  if (status !== "green") {
    return compact([override === "red" && OVERRIDE_LABELS.red, ...reasonLabels]);
  }
  return compact([
    describeCheckIn(passenger, now),
    override === "green" && OVERRIDE_LABELS.green,
    override === "none" && !passenger.checkedIn && "All checks passed",
    ...reasonLabels.map((label) => `Overridden: ${label}`),
  ]);
}

export function PassengerHero({ passenger }: { passenger: Passenger }): ReactNode {
  const now = useCurrentTime();
  const name = formatFullName(passenger);
  const nameVariant = name.length > MAX_TITLE_NAME_LENGTH ? "headline" : "title";
  const textStyle = { color: FILLS[passenger.status].content };
  const bookingValues = { Cabin: passenger.cabin ?? "None yet", Booking: passenger.bookingCode };
  return (
    <HeroCard fill={passenger.status} contentStyle={styles.card}>
      <View style={styles.summaryRow}>
        <View style={styles.summary}>
          <AppText variant="sectionLabel" style={textStyle}>
            {getHeadline(passenger)}
          </AppText>
          <AppText role="heading" variant={nameVariant} font="extrabold" style={[styles.name, textStyle]}>
            {name}
          </AppText>
          {listStatusLines(passenger, now).map((line) => (
            <AppText key={line} variant="secondary" font="semibold" style={textStyle}>
              {line}
            </AppText>
          ))}
        </View>
        <StatusIndicator status={passenger.status} />
      </View>
      <View style={styles.bookingRow}>
        {Object.entries(bookingValues).map(([label, value]) => (
          <View key={label} accessible style={styles.bookingValue}>
            <AppText variant="sectionLabel" style={textStyle}>
              {label}
            </AppText>
            <AppText variant="title" style={textStyle}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm + SPACING.xxs },
  summaryRow: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  summary: { flex: 1, gap: SPACING.xxs, paddingBottom: SPACING.xs },
  name: { paddingTop: SPACING.xs, paddingBottom: SPACING.xxs },
  bookingRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xxxl, rowGap: SPACING.sm },
  bookingValue: { maxWidth: "100%" },
});
