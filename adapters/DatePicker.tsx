import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Button, Modal, Platform, PlatformColor, Pressable, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { DatePickerProps } from "@/adapters/interfaces/controls";
import { FIXED_COLORS } from "@/constants/colors";
import { CONTENT_COLUMN, RADIUS, SPACING } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import type { IsoDate } from "@/domain/dates";

// The pickers run in UTC, because Hermes and the system can disagree about a time zone's historical offsets.
const TIME_ZONE = "UTC";
// With a maximumDate and no minimumDate, the Android dialog moves every date before 1970 to 1970-01-01.
const MINIMUM_DATE = "1900-01-01";

function toPickerDate(date: IsoDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

function fromPickerDate(date: Date): IsoDate {
  return date.toISOString().slice(0, "YYYY-MM-DD".length);
}

function AndroidDatePicker({ initialDate, maximumDate, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      timeZoneName: TIME_ZONE,
      value: toPickerDate(initialDate),
      minimumDate: toPickerDate(MINIMUM_DATE),
      maximumDate: maximumDate ? toPickerDate(maximumDate) : undefined,
      onValueChange: (_event, date) => onSelect(fromPickerDate(date)),
      onDismiss,
      onError: onDismiss,
    })
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker({ title, initialDate, maximumDate, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={styles.backdrop} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: PlatformColor("secondarySystemGroupedBackground"), paddingBottom: bottom },
          ]}
        >
          <View style={styles.toolbar}>
            <Button title="Cancel" onPress={onDismiss} />
            <Text style={[styles.title, { color: PlatformColor("label") }]}>{title}</Text>
            <Button title="Done" onPress={() => onSelect(selectedDate)} />
          </View>
          <DateTimePicker
            mode="date"
            display="spinner"
            timeZoneName={TIME_ZONE}
            value={toPickerDate(selectedDate)}
            minimumDate={toPickerDate(MINIMUM_DATE)}
            maximumDate={maximumDate ? toPickerDate(maximumDate) : undefined}
            onValueChange={(_event, date) => setSelectedDate(fromPickerDate(date))}
            style={styles.picker}
          />
        </View>
      </View>
    </Modal>
  );
}

export const DatePicker = Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: FIXED_COLORS.scrim },
  backdrop: { flex: 1 },
  sheet: { ...CONTENT_COLUMN, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  toolbar: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  title: { ...TEXT_STYLES.headline, flex: 1, textAlign: "center" },
  picker: { alignSelf: "center" },
});
