import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Pill } from "@/components/Pill";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SPACING } from "@/constants/layout";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { formatFullName } from "@/formatting/passengers";

export function SignatureHeader({ details }: { details: PassengerDetails }): ReactNode {
  return (
    <ScreenHeader
      title="Sign the boarding rules"
      subtitle={formatFullName(details.passenger)}
      exitKind="close"
      trailing={
        <View style={styles.version}>
          <Pill label={`Version ${details.voyage.rulesVersion}`} tone="neutral" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  version: { paddingRight: SPACING.sm },
});
