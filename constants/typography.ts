import type { TextStyle } from "react-native";

/** Each weight is its own family, because Android does not select a bundled font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
  mono: "IBMPlexMono_600SemiBold",
} as const;
export type FontName = keyof typeof FONT_FAMILIES;

/** Limits the text of headers, search bars and buttons, so that they leave height for the scrolling content. */
export const MAX_BAR_FONT_SCALE = 1.5;

const { regular, bold, extrabold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  counter: { fontFamily: extrabold, fontSize: 40, lineHeight: 46, letterSpacing: -1.4 },
  largeTitle: { fontFamily: extrabold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  title: { fontFamily: extrabold, fontSize: 23, lineHeight: 29, letterSpacing: -0.5 },
  headline: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  tabLabel: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;
