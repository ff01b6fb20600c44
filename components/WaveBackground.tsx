import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { FIXED_COLORS } from "@/constants/colors";

/** Two translucent waves along the bottom of the parent. */
export function WaveBackground({ height }: { height: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.background, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 100" preserveAspectRatio="none">
        <G fill={FIXED_COLORS.white} fillOpacity={0.05}>
          <Path d="M0 34C50 6 100 8 160 30s130 26 200-24v94H0z" />
          <Path d="M0 72c60-34 120-30 180-8s120 14 180-16v52H0z" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: "absolute", right: 0, bottom: 0, left: 0, pointerEvents: "none" },
});
