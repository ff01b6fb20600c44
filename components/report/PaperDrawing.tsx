import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import type { ReportKind } from "@/components/report/reportKinds";
import { FILLS, THEME_COLORS, TONES } from "@/constants/colors";
import { LOGO_PATHS } from "@/constants/drawings";

const VIEW_BOX = { width: 84, height: 118 };
const TILE_TONES = ["primary", "green", "amber", "red"] as const;
const ROWS = [
  { y: 54, status: "green", nameLength: 26 },
  { y: 64, status: "green", nameLength: 34 },
  { y: 74, status: "amber", nameLength: 22 },
  { y: 84, status: "green", nameLength: 30 },
  { y: 94, status: "red", nameLength: 24 },
  { y: 104, status: "green", nameLength: 32 },
] as const;
/** Paper is white in both themes. */
const colors = THEME_COLORS.light;

function VoyageContent(): ReactNode {
  return (
    <>
      {TILE_TONES.map((tone, index) => (
        <G key={tone} transform={`translate(${9 + index * 17} 30)`}>
          <Rect width={15} height={14} rx={3} fill={colors[TONES[tone].container]} />
          <Path d="M4.5 7h6" stroke={colors[TONES[tone].content]} strokeWidth={3} />
        </G>
      ))}
      {ROWS.map(({ y, status, nameLength }) => (
        <G key={y}>
          <Circle cx={12} cy={y} r={3} fill={FILLS[status].surface} />
          <Path d={`M20 ${y}h${nameLength}M64 ${y}h10`} stroke={colors.border} strokeWidth={3} />
        </G>
      ))}
    </>
  );
}

function PassengerContent(): ReactNode {
  return (
    <>
      <Rect x={9} y={30} width={66} height={24} rx={4} fill={colors.primaryContainer} />
      <Path d="M15 39h22M15 46h14" stroke={colors.primary} strokeWidth={3} />
      <Path
        d="M56 35h5v5h-5zM65 35h5v5h-5zM56 44h5v5h-5zM65 44h1v1M69 48v1h1"
        stroke={colors.text}
        strokeWidth={1.6}
      />
      <Path d="M10 63h64M10 71h56M10 79h60M10 108h44" stroke={colors.border} strokeWidth={3} />
      <Path
        d="M12 101c6-16 11-14 7-5s3 5 7-1c-1 7 3 6 6 1 0 6 6 5 16-1"
        stroke={FILLS.navy.surface}
        strokeWidth={1.6}
      />
    </>
  );
}

/** A miniature of the first page of a report. */
export function PaperDrawing({ kind, scale = 1 }: { kind: ReportKind; scale?: number }): ReactNode {
  const { width, height } = VIEW_BOX;
  return (
    <View aria-hidden>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <Rect
          x={0.5}
          y={0.5}
          width={width - 1}
          height={height - 1}
          rx={6}
          fill={colors.background}
          stroke={colors.border}
        />
        <Path d={LOGO_PATHS.ship} fill={colors.primary} transform="translate(57 6) scale(0.24)" />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M11 13h32" stroke={colors.text} strokeWidth={4} />
          <Path d="M10 21h22" stroke={colors.border} strokeWidth={3} />
          {kind === "voyage" ? <VoyageContent /> : <PassengerContent />}
        </G>
      </Svg>
    </View>
  );
}
