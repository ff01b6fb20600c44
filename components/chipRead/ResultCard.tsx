import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { FaceImage } from "@/chip/types";
import { AppText } from "@/components/AppText";
import { ChipPhoto } from "@/components/chipRead/ChipPhoto";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { FILLS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import type { PassportComparison } from "@/domain/documents/comparePassport";
import { formatFieldList } from "@/formatting/fieldLists";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useChipPhoto } from "@/hooks/useChipPhoto";
import { useAdapters } from "@/hooks/useServices";

const APPEARANCES = {
  match: { title: "Verified", titleVariant: "largeTitle", icon: "shield-checkmark", fill: "green" },
  mismatch: { title: "Mismatch", titleVariant: "largeTitle", icon: "close-circle", fill: "red" },
  unconfirmed: { title: "Not confirmed", titleVariant: "title", icon: "alert-circle", fill: "amber" },
} as const;
const RESULT_ICON_SIZE = 36;
/** The width of the longest title. With less room, the text moves below the photo. */
const MIN_TEXT_WIDTH = 142;

interface Props {
  comparison: PassportComparison;
  faceImage: FaceImage | null;
}

function describeResult({ result, mismatchFields }: PassportComparison, hasPhoto: boolean): string {
  if (result === "match") {
    return `Check that the ${hasPhoto ? "photo" : "printed photo"} shows this passenger.`;
  }
  if (result === "unconfirmed") {
    return "Check that this is the passenger’s passport.";
  }
  const fields = mismatchFields.filter((field) => field !== "chipSignature");
  return [
    mismatchFields.includes("chipSignature") && "The security check failed.",
    fields.length > 0 && `${formatFieldList(fields)} ${fields.length === 1 ? "differs" : "differ"}.`,
    "Ask a supervisor.",
  ]
    .filter(Boolean)
    .join(" ");
}

export function ResultCard({ comparison, faceImage }: Props): ReactNode {
  const { ScreenCaptureGuard } = useAdapters();
  const { fontScale } = useWindowDimensions();
  const { title, titleVariant, icon, fill } = APPEARANCES[comparison.result];
  const color = FILLS[fill].content;
  const photo = useChipPhoto(faceImage);
  const message = describeResult(comparison, photo.status === "decoding" || photo.status === "decoded");
  useAnnouncement(`${title}. ${message}`);

  return (
    <HeroCard fill={fill} contentStyle={styles.card}>
      <ScreenCaptureGuard />
      <ChipPhoto photo={photo} />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Icon name={icon} size={RESULT_ICON_SIZE} color={color} />
        <AppText role="heading" variant={titleVariant} style={{ color }}>
          {title}
        </AppText>
        <AppText variant="secondary" font="semibold" style={{ color }}>
          {message}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.lg },
  text: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
});
