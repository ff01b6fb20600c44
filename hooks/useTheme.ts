import { createContext, useContext } from "react";
import { THEME_COLORS, type ThemeColors } from "@/constants/colors";

export type ColorScheme = keyof typeof THEME_COLORS;

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): { colors: ThemeColors; colorScheme: ColorScheme } {
  const colorScheme = useContext(ColorSchemeContext);
  return { colors: THEME_COLORS[colorScheme], colorScheme };
}
