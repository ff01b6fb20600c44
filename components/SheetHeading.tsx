import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface Props {
  title: string;
  message?: ReactNode;
  /** Shown above the title. A heading with an illustration is centered. */
  illustration?: ReactNode;
}

export function SheetHeading({ title, message, illustration }: Props): ReactNode {
  const isCentered = illustration !== undefined;
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      {isCentered ? <View style={styles.illustration}>{illustration}</View> : null}
      <AppText role="heading" variant="title" isCentered={isCentered}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="secondary" color="secondaryText" isCentered={isCentered}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  illustration: { alignItems: "center", paddingVertical: SPACING.xs },
});
