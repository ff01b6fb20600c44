import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { buildFillerPath } from "@/components/scan/buildFillerPath";
import { FIXED_COLORS } from "@/constants/colors";
import { RADIUS, SCREEN_MARGIN } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { ScanMode } from "@/store/preferenceStore";

/** A passport page measures 125 × 88 mm. */
const ASPECT_RATIOS: Record<ScanMode, number> = { qr: 1, mrz: 125 / 88 };
const MAX_WINDOW_HEIGHT_FRACTION = 0.32;
const BORDER_WIDTH = 3;

interface Props {
  mode: ScanMode;
  hasWarning: boolean;
}

function buildBorderPath(width: number, height: number): string {
  const radius = RADIUS.hero;
  const sideWidth = width - BORDER_WIDTH - 2 * radius;
  const sideHeight = height - BORDER_WIDTH - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${BORDER_WIDTH / 2 + radius} ${BORDER_WIDTH / 2}`,
    `h${sideWidth}${arc} ${radius} ${radius}`,
    `v${sideHeight}${arc} -${radius} ${radius}`,
    `h-${sideWidth}${arc} -${radius} -${radius}`,
    `v-${sideHeight}${arc} ${radius} -${radius}z`,
  ].join("");
}

/** Marks the positions of the portrait and the MRZ. */
function PassportMarks({ hasWarning }: Pick<Props, "hasWarning">): ReactNode {
  const { colors } = useTheme();
  const zoneColor = hasWarning ? colors.amber : colors.primary;
  return (
    <Svg viewBox="0 0 358 252" fill="none" strokeLinecap="round" style={StyleSheet.absoluteFill}>
      <Rect
        x={22}
        y={44}
        width={86}
        height={110}
        rx={10}
        stroke={colors.secondaryText}
        strokeWidth={1.5}
        strokeDasharray="5 5"
      />
      <Rect
        x={12}
        y={174}
        width={334}
        height={66}
        rx={14}
        fill={zoneColor}
        fillOpacity={0.14}
        stroke={zoneColor}
        strokeWidth={2}
      />
      <Path
        d={buildFillerPath(26, 197, 44) + buildFillerPath(26, 217, 44)}
        stroke={colors.text}
        strokeOpacity={0.6}
      />
    </Svg>
  );
}

/** A full-width band of the scrim with a transparent opening in the shape of the document. */
export function FramingGuide({ mode, hasWarning }: Props): ReactNode {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const aspectRatio = ASPECT_RATIOS[mode];
  const maxWidth = windowSize.width - 2 * SCREEN_MARGIN;
  const width = Math.round(Math.min(maxWidth, windowSize.height * MAX_WINDOW_HEIGHT_FRACTION * aspectRatio));
  const height = Math.round(width / aspectRatio);
  const borderPath = buildBorderPath(width, height);

  return (
    <View aria-hidden style={styles.band}>
      <View style={styles.side} />
      <View>
        <Svg width={width} height={height}>
          <Path d={`M0 0H${width}V${height}H0z${borderPath}`} fill={FIXED_COLORS.scrim} fillRule="evenodd" />
          <Path
            d={borderPath}
            fill="none"
            stroke={hasWarning ? colors.amber : colors.text}
            strokeWidth={BORDER_WIDTH}
          />
        </Svg>
        {mode === "mrz" ? <PassportMarks hasWarning={hasWarning} /> : null}
      </View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: "row" },
  side: { flex: 1, backgroundColor: FIXED_COLORS.scrim },
});
