import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { CountTiles } from "@/components/import/CountTiles";
import { FIXED_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import type { ImportResult } from "@/domain/schemas/passengerImport";
import { formatQuantity } from "@/formatting/counts";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface Props {
  fileName: string;
  counts: ImportResult["counts"];
  isDone: boolean;
}

function getTitle({ counts, isDone }: Props): string {
  const writeCount = counts.created + counts.updated;
  if (writeCount > 0) {
    return `${formatQuantity(writeCount, "passenger")} ${isDone ? "imported" : "to import"}`;
  }
  return counts.unchanged > 0 && counts.rejected === 0 ? "The manifest is up to date" : "Nothing to import";
}

export function ImportSummaryCard(props: Props): ReactNode {
  const { fileName, counts, isDone } = props;
  const title = getTitle(props);
  useAnnouncement(title);
  return (
    <HeroCard fill={isDone ? "green" : "blue"}>
      <View style={styles.topRow}>
        <Icon name={isDone ? "checkmark-circle" : "eye"} color={FIXED_COLORS.white} />
        <AppText variant="sectionLabel" style={styles.text}>
          {isDone ? "Import complete" : "Preview · not saved yet"}
        </AppText>
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
        {fileName}
      </AppText>
      <CountTiles counts={counts} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, color: FIXED_COLORS.white },
  topRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingBottom: SPACING.sm },
});
