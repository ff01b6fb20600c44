import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import type { ColorValue } from "react-native";
import { ICON_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  /** Defaults to the secondary text color. */
  color?: ColorValue;
}

/** A decorative glyph. Its parent carries the accessible label. */
export function Icon({ name, size = ICON_SIZE.md, color }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.secondaryText} />;
}
