import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect, Text } from "react-native-svg";
import { encode } from "uqr";
import { THEME_COLORS } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/typography";
import { buildPrintedLines } from "@/dev/passports/buildPageText";

const { background, border, card, secondaryText, text: textColor } = THEME_COLORS.light;
/** Keeps any text within the capacity of a QR code. */
const MAX_DRAWN_TEXT_LENGTH = 200;

export function SimulatedQrCode({ text }: { text: string }): ReactNode {
  const { data, size } = encode(text.slice(0, MAX_DRAWN_TEXT_LENGTH), { border: 3 });
  const modules = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")));
  return (
    <Svg width="100%" height="78%" viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} rx={1} fill={background} />
      <Path d={modules.join("")} fill={textColor} />
    </Svg>
  );
}

export function SimulatedPassportPage({ mrzLines }: { mrzLines: readonly [string, string] }): ReactNode {
  return (
    <Svg width="88%" height="94%" viewBox="0 0 358 252">
      <Rect width={358} height={252} rx={18} fill={card} />
      <Rect x={18} y={42} width={86} height={110} rx={8} fill={border} />
      <Circle cx={61} cy={86} r={20} fill={secondaryText} />
      <Path d="M27 146a34 34 0 0 1 68 0z" fill={secondaryText} />
      {buildPrintedLines(mrzLines).map((line, index) => (
        <Text
          key={line}
          x={122}
          y={64 + 24 * index}
          fontFamily={FONT_FAMILIES.semibold}
          fontSize={13}
          fill={textColor}
        >
          {line}
        </Text>
      ))}
      {mrzLines.map((line, index) => (
        <Text
          key={line}
          x={20}
          y={204 + 21 * index}
          fontFamily={FONT_FAMILIES.mono}
          fontSize={12}
          fill={textColor}
        >
          {line}
        </Text>
      ))}
    </Svg>
  );
}
