const LIGHT_COLORS = {
  background: "#ffffff",
  card: "#f2f6fa",
  inset: "#e8eff5",
  sheet: "#ffffff",
  border: "#d6e0e9",
  text: "#0e1b26",
  secondaryText: "#556573",
  primary: "#0b5cab",
  primaryContainer: "#e4f0fc",
  textOnPrimary: "#ffffff",
  green: "#14753f",
  greenContainer: "#e1f5e8",
  amber: "#8a5300",
  amberContainer: "#fff2d6",
  red: "#bb2532",
  redContainer: "#fde9ea",
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  background: "#08121b",
  card: "#101e2a",
  inset: "#182937",
  sheet: "#1b2e3d",
  border: "#263a4b",
  text: "#f1f6fa",
  secondaryText: "#9bacba",
  primary: "#7dc0ff",
  primaryContainer: "#0f2a44",
  textOnPrimary: "#051525",
  green: "#62d393",
  greenContainer: "#10301f",
  amber: "#ffc85e",
  amberContainer: "#36280b",
  red: "#ff8a8f",
  redContainer: "#3d171b",
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Pairs of a tinted background and its text color, for pills and banners. */
export const TONES = {
  neutral: { content: "text", container: "inset" },
  primary: { content: "primary", container: "primaryContainer" },
  green: { content: "green", container: "greenContainer" },
  amber: { content: "amber", container: "amberContainer" },
  red: { content: "red", container: "redContainer" },
} as const satisfies Record<string, { content: ColorName; container: ColorName }>;
export type Tone = keyof typeof TONES;

/** Saturated surfaces, their darker lower edge and their text color. They are the same in both themes. */
export const FILLS = {
  blue: { surface: "#0b5cab", edge: "#073a6e", content: "#ffffff" },
  green: { surface: "#147a42", edge: "#0a4a27", content: "#ffffff" },
  amber: { surface: "#ffbe3d", edge: "#c78708", content: "#2a1b00" },
  red: { surface: "#c22836", edge: "#7c1420", content: "#ffffff" },
  indigo: { surface: "#4a4cc4", edge: "#2d2e85", content: "#ffffff" },
  teal: { surface: "#0c7489", edge: "#074756", content: "#ffffff" },
  navy: { surface: "#12365a", edge: "#081d33", content: "#ffffff" },
  slate: { surface: "#526577", edge: "#33414e", content: "#ffffff" },
};
export type FillName = keyof typeof FILLS;
export type Fill = (typeof FILLS)[FillName];

/** Colors that are the same in both themes. */
export const FIXED_COLORS = {
  white: "#ffffff",
  translucentWhite: "rgba(255, 255, 255, 0.22)",
  scrim: "rgba(4, 10, 16, 0.58)",
  logoWave: "#58b0f5",
};
