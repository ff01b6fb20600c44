import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import {
  PassportIllustration,
  type PassportIllustrationProps,
} from "@/components/chipRead/PassportIllustration";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface Props extends PassportIllustrationProps {
  title: string;
  message?: string;
}

export function IllustratedHeading({ title, message, ...illustrationProps }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <PassportIllustration {...illustrationProps} />
      <AppText role="heading" variant="title" isCentered style={!message && styles.longTitle}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="secondary" color="secondaryText" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  longTitle: { alignSelf: "center", maxWidth: 300 },
});
