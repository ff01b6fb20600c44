import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/layout";

interface Props {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="sectionLabel" color="secondaryText">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.xs },
});
