import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";
import { encode } from "uqr";
import { THEME_COLORS } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/typography";
import { listPrintedFields } from "@/dev/passports/buildPageText";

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
    <Svg width="90%" height="92%" viewBox="0 0 358 252">
      <Rect width={358} height={252} rx={22} fill={card} />
      <Rect x={20} y={43} width={86} height={110} rx={8} fill={border} />
      <Circle cx={63} cy={86} r={20} fill={secondaryText} />
      <Path d="M29 146a34 34 0 0 1 68 0z" fill={secondaryText} />
      {listPrintedFields(mrzLines).map(([label, value], index) => (
        <G key={label} transform={`translate(122 ${54 + 39 * index})`}>
          <Text fontFamily={FONT_FAMILIES.regular} fontSize={10} fill={secondaryText}>
            {label}
          </Text>
          <Text y={16} fontFamily={FONT_FAMILIES.bold} fontSize={13} fill={textColor}>
            {value}
          </Text>
        </G>
      ))}
      {mrzLines.map((line, index) => (
        <Text
          key={line}
          x={20}
          y={202 + 21 * index}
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
