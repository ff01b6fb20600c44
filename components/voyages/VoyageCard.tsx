import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { DownloadIndicator } from "@/components/voyages/DownloadIndicator";
import { StatusCounts } from "@/components/voyages/StatusCounts";
import { VoyageButton } from "@/components/voyages/VoyageButton";
import { VoyageTile } from "@/components/voyages/VoyageTile";
import { formatBookedCount, formatCheckInCount, formatShipAndDates } from "@/components/voyages/voyageLabels";
import { SPACING } from "@/constants/layout";
import type { VoyageSummary } from "@/database/queries/voyages";
import { useDownloadLabel } from "@/hooks/useDownloadLabel";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  voyage: VoyageSummary;
  phase: "upcoming" | "past";
}

export function VoyageCard({ voyage, phase }: Props): ReactNode {
  const { colors } = useTheme();
  const { counts } = voyage;
  const countLabel = phase === "past" ? formatCheckInCount(counts) : formatBookedCount(counts);
  const downloadLabel = useDownloadLabel(voyage.downloadState);

  return (
    <VoyageButton voyage={voyage} detailLabels={[downloadLabel.text, countLabel]}>
      <Group>
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <VoyageTile voyageId={voyage.id} />
            <View style={styles.title}>
              <AppText font="semibold">{voyage.name}</AppText>
              <AppText variant="caption" color="secondaryText">
                {formatShipAndDates(voyage)}
              </AppText>
            </View>
            <Icon name="chevron-forward" />
          </View>
          {counts.total > 0 ? <StatusCounts counts={counts} /> : null}
        </View>
        <View style={styles.footer}>
          <AppText variant="caption" font="semibold" color="secondaryText">
            {countLabel}
          </AppText>
          <DownloadIndicator
            label={downloadLabel}
            color={voyage.downloadState === "complete" ? colors.primary : colors.secondaryText}
          />
        </View>
      </Group>
    </VoyageButton>
  );
}

const CARD_PADDING = SPACING.md + SPACING.xxs;

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
});
