import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ChoiceRow } from "@/components/ChoiceRow";
import { Group } from "@/components/Group";
import { HeroCard } from "@/components/HeroCard";
import { ImportLayout } from "@/components/import/ImportLayout";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SheetHeading } from "@/components/SheetHeading";
import { FILLS } from "@/constants/colors";
import { FIELD_LABELS } from "@/constants/labels";
import { SPACING } from "@/constants/layout";
import type { AmbiguousDate, DateOrder } from "@/domain/schemas/passengerImport";
import type { Voyage } from "@/domain/schemas/voyage";
import { formatDate } from "@/formatting/dates";

const ORDER_LABELS: Record<DateOrder, string> = { dmy: "Day first", mdy: "Month first", ymd: "Year first" };
const DISABLED_REASON = "Choose a date to continue";

interface Props {
  voyage: Voyage;
  ambiguousDate: AmbiguousDate;
  onContinue: (dateOrder: DateOrder) => void;
}

/** Preselects no order, because a default would be a guess. */
export function DateOrderStep({ voyage, ambiguousDate, onContinue }: Props): ReactNode {
  const { rowNumber, field, text, readings } = ambiguousDate;
  const [selectedOrder, setSelectedOrder] = useState<DateOrder | null>(null);
  const footer = (
    <Button
      label={selectedOrder ? "Continue" : DISABLED_REASON}
      disabledReason={selectedOrder ? null : DISABLED_REASON}
      onPress={() => selectedOrder && onContinue(selectedOrder)}
    />
  );

  return (
    <ImportLayout voyage={voyage} footer={footer}>
      <ScreenScrollView>
        <HeroCard fill="indigo" contentStyle={styles.card}>
          <AppText variant="sectionLabel" isCentered style={styles.cardText}>
            Row {rowNumber} · {FIELD_LABELS[field]}
          </AppText>
          <AppText
            variant="counter"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.cardText}
          >
            {text}
          </AppText>
        </HeroCard>
        <View style={styles.heading}>
          <SheetHeading
            title="Which date is this?"
            message="The dates in this file can be read in more than one way. Your answer applies to all of them."
          />
        </View>
        <Group>
          {readings.map(({ dateOrder, date }) => (
            <ChoiceRow
              key={dateOrder}
              title={formatDate(date)}
              subtitle={ORDER_LABELS[dateOrder]}
              isSelected={dateOrder === selectedOrder}
              onPress={() => setSelectedOrder(dateOrder)}
            />
          ))}
        </Group>
      </ScreenScrollView>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xxxl },
  cardText: { color: FILLS.indigo.content },
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
