import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { FILLS, FIXED_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIllustrationSize } from "@/hooks/useIllustrationSize";
import { useTheme } from "@/hooks/useTheme";

const RING_COLORS = { blue: "primaryContainer", red: "redContainer", slate: "inset" } as const;
const NAME_WIDTHS = [34, 24, 38, 28, 20];
const ROW_HEIGHT = 23;

interface Props {
  icon: IconName;
  fill: keyof typeof RING_COLORS;
  title: string;
  message: string;
}

function SpreadsheetDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform="translate(126 128) rotate(-7)" strokeLinecap="round">
      <Rect x={-66} y={-75} width={132} height={160} rx={14} fill={colors.border} />
      <Rect x={-66} y={-80} width={132} height={160} rx={14} fill={colors.sheet} stroke={colors.border} />
      <Path d="M-66-48v-18a14 14 0 0 1 14-14H52a14 14 0 0 1 14 14v18z" fill={FILLS.blue.surface} />
      <Path d="M-49-64H-8M22-64h27" stroke={FIXED_COLORS.white} strokeWidth={6} />
      {NAME_WIDTHS.map((width, index) => (
        <G key={width} transform={`translate(0 ${index * ROW_HEIGHT})`}>
          <Circle cx={-47} cy={-30} r={6} fill={FIXED_COLORS.logoWave} />
          <Path d={`M-31-30h${width}`} stroke={colors.secondaryText} strokeWidth={6} />
          <Path d="M22-30h27" stroke={colors.border} strokeWidth={6} />
        </G>
      ))}
    </G>
  );
}

/** A passenger list with an icon on its corner, above a title. The drawing shrinks on a short screen. */
export function SpreadsheetHeading({ icon, fill, title, message }: Props): ReactNode {
  const ringColor = useTheme().colors[RING_COLORS[fill]];
  const size = useIllustrationSize();
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 264 264">
          <Circle cx={132} cy={132} r={132} fill={ringColor} opacity={0.5} />
          <Circle cx={132} cy={132} r={104} fill={ringColor} />
          <SpreadsheetDrawing />
        </Svg>
        <View style={styles.tile}>
          <IconTile icon={icon} fill={fill} size={Math.round(size / 3.6)} />
        </View>
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: SPACING.sm, paddingBottom: SPACING.sm },
  tile: { position: "absolute", right: "13%", bottom: "12%", transform: [{ rotate: "7deg" }] },
  message: { width: "100%", maxWidth: 330 },
});
