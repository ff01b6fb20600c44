import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { buildFillerPath } from "@/components/scan/buildFillerPath";
import { useTheme } from "@/hooks/useTheme";

/** A passport's photo page, with its machine-readable zone outlined. */
export function PhotoPageDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={132} height={96} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Rect
        x={1}
        y={1}
        width={130}
        height={94}
        rx={11}
        fill={colors.background}
        stroke={colors.border}
        strokeWidth={2}
      />
      <Rect x={11} y={11} width={34} height={42} rx={6} fill={colors.inset} />
      <Circle cx={28} cy={27} r={7} fill={colors.secondaryText} />
      <Path d="M16 49a12 12 0 0 1 24 0z" fill={colors.secondaryText} />
      <Path d="M56 16h52M56 27h36M56 38h60M56 49h26" stroke={colors.border} strokeWidth={5} />
      <Rect
        x={7}
        y={60}
        width={118}
        height={29}
        rx={6}
        fill={colors.primaryContainer}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <Path
        d="M14 69.5h60M14 79.5h74M112 79.5h6"
        stroke={colors.primary}
        strokeWidth={6}
        strokeDasharray="5 2"
        strokeLinecap="butt"
      />
      <Path
        d={buildFillerPath(78, 69.5, 6) + buildFillerPath(91, 79.5, 3)}
        stroke={colors.primary}
        strokeWidth={1.4}
      />
    </Svg>
  );
}
