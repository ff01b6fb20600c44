import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { FILLS } from "@/constants/colors";
import { STATUS_GLYPH_PATHS } from "@/constants/drawings";
import type { Status } from "@/domain/schemas/status";

interface Props {
  status: Status;
  size?: number;
}

/** Shows a status as a color and a glyph. Its parent supplies the word. */
export function StatusDot({ status, size = 28 }: Props): ReactNode {
  const { surface, content } = FILLS[status];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={surface} />
        <Path
          d={STATUS_GLYPH_PATHS[status]}
          fill="none"
          stroke={content}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
