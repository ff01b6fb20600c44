import { FILLS, THEME_COLORS, TONES } from "@/constants/colors";

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLOR_NAMES = ["text", "secondaryText", "primary", "green", "amber", "red"];
const SURFACE_COLOR_NAMES = ["background", "card", "inset", "sheet"];

/** WCAG 2.2, "relative luminance". */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = Number.parseInt(digits, 16) / 255;
    return channel <= 0.040_45 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEME_COLORS))("%s theme", (_themeName, colors) => {
  it.each([
    ...TEXT_COLOR_NAMES.flatMap((textName) =>
      SURFACE_COLOR_NAMES.map((surfaceName) => [textName, surfaceName])
    ),
    ...Object.values(TONES).map(({ content, container }) => [content, container]),
    ["textOnPrimary", "primary"],
  ])("has a contrast of 4.5 for %s on %s", (textName, surfaceName) => {
    expect(calculateContrastRatio(colors[textName], colors[surfaceName])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO
    );
  });
});

it.each(Object.entries(FILLS))("has a contrast of 4.5 on the %s fill", (_fillName, { content, surface }) => {
  expect(calculateContrastRatio(content, surface)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
