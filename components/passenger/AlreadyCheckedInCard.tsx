import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { FILLS } from "@/constants/colors";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";
import type { Passenger } from "@/domain/schemas/passenger";
import { describeCheckIn } from "@/formatting/boarding";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAdapters } from "@/hooks/useServices";

const TITLE = "Already checked in";

export function AlreadyCheckedInCard({ passenger }: { passenger: Passenger }): ReactNode {
  const { haptics } = useAdapters();
  const checkInText = describeCheckIn(passenger, useCurrentTime());
  useAnnouncement(`${TITLE}. ${checkInText}`);
  useEffect(() => haptics.playFeedback("warning"), [haptics]);

  return (
    <View style={styles.container}>
      <HeroCard fill="amber" contentStyle={styles.card}>
        <IconTile icon="hand-left" fill="navy" size={48} />
        <View style={styles.summary}>
          <AppText
            role="heading"
            variant="title"
            style={styles.text}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {TITLE}
          </AppText>
          <AppText
            variant="secondary"
            font="semibold"
            style={styles.text}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {checkInText}
          </AppText>
        </View>
      </HeroCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  summary: { flex: 1 },
  text: { color: FILLS.amber.content },
});
