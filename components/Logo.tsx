import type { ReactNode } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { FILLS, FIXED_COLORS } from "@/constants/colors";
import { LOGO_PATHS } from "@/constants/drawings";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={FIXED_COLORS.white} />
      <Path d={LOGO_PATHS.ship} fill={FILLS.blue.surface} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={LOGO_PATHS.checkMark} stroke={FIXED_COLORS.white} strokeWidth={5} />
        <Path d={LOGO_PATHS.wave} stroke={FIXED_COLORS.logoWave} strokeWidth={4.5} />
      </G>
    </Svg>
  );
}
