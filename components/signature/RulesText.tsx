import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { SPACING } from "@/constants/layout";
import type { Voyage } from "@/domain/schemas/voyage";
import { formatDateRange } from "@/formatting/dates";

export function RulesText({ voyage }: { voyage: Voyage }): ReactNode {
  return (
    <Group>
      <ListRow
        title={voyage.name}
        subtitle={`${voyage.ship} · ${formatDateRange(voyage)}`}
        leading={<IconTile icon="document-text" fill="navy" />}
      />
      <AppText style={styles.text}>{voyage.rulesText}</AppText>
    </Group>
  );
}

const styles = StyleSheet.create({
  text: { padding: SPACING.md + SPACING.xxs },
});
