import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Ellipse, G, Path, Rect, Text } from "react-native-svg";
import { FILLS, FIXED_COLORS, TONES } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { FONT_FAMILIES, TEXT_STYLES } from "@/constants/typography";
import { useIllustrationSize } from "@/hooks/useIllustrationSize";
import { useTheme } from "@/hooks/useTheme";

const PULSE_SCALE = 0.86;
const PULSE_TIMING = { duration: 900 };

/** Stroked paths on the device's display, around its center. */
const GLYPH_PATHS = {
  signal: "M-13-9a14 14 0 0 1 0 18M-3-18a28 28 0 0 1 0 36M7-27a42 42 0 0 1 0 54",
  lock: "M-14-3h28a4 4 0 0 1 4 4v19a4 4 0 0 1-4 4h-28a4 4 0 0 1-4-4V1a4 4 0 0 1 4-4zM-10-3v-9a10 10 0 0 1 20 0v9M0 8v5",
  question: "M-12-12a12 12 0 1 1 18 10c-4 3-6 5-6 10M0 21v.1",
};

export interface PassportIllustrationProps {
  tone: "primary" | "amber";
  glyph?: keyof typeof GLYPH_PATHS;
  /** Reanimated skips the animation when Reduce Motion is on. */
  isPulsing?: boolean;
}

function PassportDrawing(): ReactNode {
  return (
    <G transform="translate(98 124) rotate(-9)">
      <Rect x={-59} y={-76} width={118} height={160} rx={12} fill={FILLS.navy.edge} />
      <Rect
        x={-59}
        y={-81}
        width={118}
        height={160}
        rx={12}
        fill={FILLS.navy.surface}
        stroke={FIXED_COLORS.translucentWhite}
      />
      <Text
        y={-49}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={TEXT_STYLES.sectionLabel.fontSize}
        letterSpacing={1.4}
        fill={FILLS.amber.surface}
      >
        PASSPORT
      </Text>
      <G fill="none" stroke={FILLS.amber.surface} strokeWidth={2}>
        <Circle cy={-8} r={24} />
        <Ellipse cy={-8} rx={10} ry={24} />
        <Path d="M-22.6-16h45.2M-22.6 0h45.2M-14 50h9M5 50h9" />
        <Rect x={-14} y={41} width={28} height={18} rx={3} />
        <Circle cy={50} r={4.5} />
      </G>
    </G>
  );
}

/** A device that rests on a passport. It shrinks on a short screen. */
export function PassportIllustration({
  tone,
  glyph = "signal",
  isPulsing = false,
}: PassportIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const size = useIllustrationSize();
  const ringColor = colors[TONES[tone].container];
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      isPulsing
        ? withRepeat(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)), -1)
        : withTiming(1)
    );
  }, [isPulsing, scale]);

  return (
    <View aria-hidden style={styles.illustration}>
      <Animated.View style={[styles.outerRing, { backgroundColor: ringColor }, pulseStyle]} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 264 264">
          <Circle cx={132} cy={132} r={104} fill={ringColor} />
          <PassportDrawing />
          <G transform="translate(174 159) rotate(9)">
            <Rect
              x={-44}
              y={-81}
              width={88}
              height={162}
              rx={16}
              fill={colors.sheet}
              stroke={colors.text}
              strokeWidth={5}
            />
            <Rect x={-12} y={-73} width={24} height={6} rx={3} fill={colors.text} />
            <Path
              d={GLYPH_PATHS[glyph]}
              fill="none"
              stroke={tone === "amber" ? FILLS.amber.edge : colors.primary}
              strokeWidth={5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: "center" },
  outerRing: { position: "absolute", inset: 0, borderRadius: RADIUS.pill, opacity: 0.5 },
});
