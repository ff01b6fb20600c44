import { add } from "date-fns/add";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { DatePickerProps } from "@/adapters/interfaces/controls";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { toIsoDate } from "@/domain/dates";

const COLUMNS = [
  { name: "day", unit: "days", pattern: "d" },
  { name: "month", unit: "months", pattern: "MMM" },
  { name: "year", unit: "years", pattern: "yyyy" },
];

export function SimulatedDatePicker({
  title,
  initialDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState(initialDate);

  function shiftDate(unit: string, amount: number): void {
    const shiftedDate = toIsoDate(add(parseISO(selectedDate), { [unit]: amount }));
    setSelectedDate(maximumDate && shiftedDate > maximumDate ? maximumDate : shiftedDate);
  }

  return (
    <Sheet onClose={onDismiss} footer={<Button label="Done" onPress={() => onSelect(selectedDate)} />}>
      <SheetHeading title={title} />
      <View style={styles.columns}>
        {COLUMNS.map(({ name, unit, pattern }) => (
          <View key={name} style={styles.column}>
            <IconButton label={`Next ${name}`} icon="chevron-up" onPress={() => shiftDate(unit, 1)} />
            <AppText variant="title">{format(parseISO(selectedDate), pattern)}</AppText>
            <IconButton label={`Previous ${name}`} icon="chevron-down" onPress={() => shiftDate(unit, -1)} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center" },
});
