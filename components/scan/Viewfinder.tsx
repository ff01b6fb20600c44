import { type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { FramingGuide } from "@/components/scan/FramingGuide";
import { FILLS, FIXED_COLORS } from "@/constants/colors";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";
import type { Passenger } from "@/domain/schemas/passenger";
import { formatFullName } from "@/formatting/passengers";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ScanNotice } from "@/hooks/useScanFilter";
import { useAdapters } from "@/hooks/useServices";
import type { ScanMode } from "@/store/preferenceStore";

interface Instruction {
  title: string;
  message: string;
}

const INSTRUCTIONS: Record<ScanMode, Instruction> = {
  qr: { title: "Fit the QR code in the frame", message: "It is read automatically" },
  mrz: {
    title: "Fit the photo page in the frame",
    message: "The two lines at the bottom are read automatically",
  },
};
const DOCUMENT_NAMES: Record<ScanMode, string> = { qr: "code", mrz: "passport" };

interface Props {
  mode: ScanMode;
  notice: ScanNotice | null;
  previousPassenger?: Passenger;
  isUnmatched: boolean;
  isSheetOpen: boolean;
}

function getInstruction({ mode, notice, previousPassenger }: Props): Instruction {
  const documentName = DOCUMENT_NAMES[mode];
  if (notice === "misread") {
    return {
      title: "Passport not read – scan again",
      message: "Tilt it away from glare and hold still",
    };
  }
  if (notice === "previousPassenger" && previousPassenger) {
    const stateText = previousPassenger.checkedIn ? "is already checked in" : "is not checked in";
    return {
      title: `Ready for the next ${documentName}`,
      message: `${formatFullName(previousPassenger)} ${stateText}`,
    };
  }
  if (notice === "repeated") {
    return { title: `Same ${documentName} as before`, message: "Move it out of view to scan it again" };
  }
  return INSTRUCTIONS[mode];
}

export function Viewfinder(props: Props): ReactNode {
  const { mode, notice, isUnmatched, isSheetOpen } = props;
  const { haptics } = useAdapters();
  const { title, message } = getInstruction(props);
  const isMisread = notice === "misread";
  const { surface, content } = isMisread ? FILLS.amber : FILLS.navy;

  useAnnouncement(`${title}. ${message}`);
  useEffect(() => {
    if (isMisread) {
      haptics.playFeedback("warning");
    }
  }, [haptics, isMisread]);

  return (
    <>
      <View style={styles.topArea} />
      <FramingGuide mode={mode} hasWarning={isMisread || isUnmatched} />
      <View style={styles.bottomArea}>
        {isSheetOpen ? null : (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={[styles.instruction, notice !== null && { backgroundColor: surface }]}>
              <AppText
                variant="headline"
                isCentered
                style={{ color: content }}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {title}
              </AppText>
              <AppText
                variant="secondary"
                isCentered
                style={{ color: content }}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {message}
              </AppText>
            </View>
          </ScrollView>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topArea: { flex: 2, backgroundColor: FIXED_COLORS.scrim },
  bottomArea: { flex: 3, backgroundColor: FIXED_COLORS.scrim },
  content: { alignItems: "center", paddingTop: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  instruction: { gap: SPACING.xxs, maxWidth: "100%", padding: SPACING.md, borderRadius: RADIUS.card },
});
