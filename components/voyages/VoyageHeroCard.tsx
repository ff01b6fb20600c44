import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { ProgressBar } from "@/components/ProgressBar";
import { DownloadIndicator } from "@/components/voyages/DownloadIndicator";
import { StatusCounts } from "@/components/voyages/StatusCounts";
import { VoyageButton } from "@/components/voyages/VoyageButton";
import { formatCheckInCount, formatShipAndDates } from "@/components/voyages/voyageLabels";
import { FIXED_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import type { VoyageSummary } from "@/database/queries/voyages";
import { formatCount } from "@/formatting/counts";
import { useDownloadLabel } from "@/hooks/useDownloadLabel";

const PHASE_STYLES = {
  boarding: { phaseLabel: "Boarding today", fill: "blue" },
  underWay: { phaseLabel: "Under way", fill: "navy" },
} as const;

interface Props {
  voyage: VoyageSummary;
  phase: keyof typeof PHASE_STYLES;
}

function BoardingProgress({ counts }: Pick<VoyageSummary, "counts">): ReactNode {
  return (
    <>
      <View style={styles.counterRow}>
        <AppText variant="counter" isTabular style={styles.text}>
          {formatCount(counts.checkedIn)}
        </AppText>
        <AppText font="semibold" style={styles.text}>
          of {formatCount(counts.total)} checked in
        </AppText>
      </View>
      <View aria-hidden style={styles.progress}>
        <ProgressBar label="Check-in progress" value={counts.checkedIn} maxValue={counts.total} isOnFill />
      </View>
      <StatusCounts counts={counts} isOnFill />
    </>
  );
}

export function VoyageHeroCard({ voyage, phase }: Props): ReactNode {
  const { counts } = voyage;
  const { phaseLabel, fill } = PHASE_STYLES[phase];
  const countLabel = formatCheckInCount(counts);
  const downloadLabel = useDownloadLabel(voyage.downloadState, { isAutomatic: true });

  return (
    <VoyageButton voyage={voyage} detailLabels={[phaseLabel, downloadLabel.text, countLabel]}>
      <HeroCard fill={fill}>
        <View style={styles.topRow}>
          <AppText variant="sectionLabel" style={styles.text}>
            {phaseLabel}
          </AppText>
          <DownloadIndicator label={downloadLabel} color={FIXED_COLORS.white} />
        </View>
        <AppText variant="title" style={styles.text}>
          {voyage.name}
        </AppText>
        <AppText variant="secondary" style={styles.text}>
          {formatShipAndDates(voyage)}
        </AppText>
        {counts.total > 0 ? (
          <BoardingProgress counts={counts} />
        ) : (
          <AppText font="semibold" style={[styles.text, styles.emptyText]}>
            {countLabel}
          </AppText>
        )}
      </HeroCard>
    </VoyageButton>
  );
}

const styles = StyleSheet.create({
  text: { color: FIXED_COLORS.white },
  topRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  counterRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
  },
  emptyText: { paddingTop: SPACING.xl },
  progress: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
