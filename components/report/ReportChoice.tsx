import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { PaperDrawing } from "@/components/report/PaperDrawing";
import { REPORT_KINDS, type ReportKind } from "@/components/report/reportKinds";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { Section } from "@/components/Section";
import { SPACING } from "@/constants/layout";

export function ReportChoice({ onSelect }: { onSelect: (kind: ReportKind) => void }): ReactNode {
  return (
    <ScreenScrollView>
      <Section title="Choose a document">
        {REPORT_KINDS.map(({ value, label, description }) => (
          <Group key={value}>
            <ListRow
              aria-label={label}
              accessibilityHint={description}
              leading={<PaperDrawing kind={value} />}
              title={
                <View style={styles.text}>
                  <AppText variant="headline">{label}</AppText>
                  <AppText variant="secondary" color="secondaryText">
                    {description}
                  </AppText>
                </View>
              }
              trailing={<Icon name="chevron-forward" />}
              onPress={() => onSelect(value)}
              style={styles.row}
            />
          </Group>
        ))}
      </Section>
      <Banner
        icon="lock-closed"
        title="Made on this phone, even offline."
        message="PDFs hold personal data, so the app deletes its copies when it restarts or you sign out."
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md + SPACING.xxs },
  text: { gap: SPACING.xs, paddingLeft: SPACING.xs },
});
