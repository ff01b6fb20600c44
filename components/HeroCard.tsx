import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { WaveBackground } from "@/components/WaveBackground";
import { FILLS, type FillName } from "@/constants/colors";
import { EDGE_HEIGHT, RADIUS, SPACING } from "@/constants/layout";

interface Props {
  fill: FillName;
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The saturated card at the top of a screen. Text on it uses `FILLS[fill].content`. */
export function HeroCard({ fill, children, contentStyle }: Props): ReactNode {
  const { surface, edge } = FILLS[fill];
  return (
    <View style={[styles.edge, { backgroundColor: edge }]}>
      <View style={[styles.surface, { backgroundColor: surface }, contentStyle]}>
        <WaveBackground height={84} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { paddingBottom: EDGE_HEIGHT.hero, borderRadius: RADIUS.hero + 1 },
  surface: { overflow: "hidden", padding: SPACING.lg + SPACING.xxs, borderRadius: RADIUS.hero },
});
