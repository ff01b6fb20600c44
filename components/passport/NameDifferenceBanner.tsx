import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { editPassenger } from "@/commands/passengerCommands";
import { Banner } from "@/components/Banner";
import { TextButton } from "@/components/TextButton";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { getNameCorrections } from "@/domain/names/getNameCorrections";
import type { PassportFields } from "@/domain/schemas/documentCheck";
import { formatFullName } from "@/formatting/passengers";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  details: PassengerDetails;
  /** The fields of a check whose result is a match. */
  passportFields: PassportFields;
}

/** Offers to copy the passport's name to the record. Renders nothing if the names agree. */
export function NameDifferenceBanner({ details, passportFields }: Props): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const editCommand = useCommand(editPassenger, {
    errorTitle: "Name not changed",
    onSuccess: () => haptics.playFeedback("success"),
  });
  const corrections = getNameCorrections(details.passenger, passportFields);
  if (Object.keys(corrections).length === 0) {
    return null;
  }
  return (
    <View style={[styles.card, { backgroundColor: colors.amberContainer }]}>
      <Banner
        tone="amber"
        icon="alert-circle"
        title="Name differs."
        message={`The passport says ${formatFullName({ ...details.passenger, ...corrections })}.`}
      />
      <View style={styles.action}>
        <TextButton label="Use passport name" onPress={() => editCommand.run(details, corrections)} />
      </View>
    </View>
  );
}

/** The distance from the edge of a `Banner` to its text. */
const TEXT_INDENT = 2 * SPACING.md + SPACING.xxs + ICON_SIZE.md;

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  action: { alignItems: "flex-start", marginTop: -SPACING.xl, paddingLeft: TEXT_INDENT },
});
