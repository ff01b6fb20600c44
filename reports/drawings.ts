import { memoize } from "es-toolkit";
import { encode } from "uqr";
import { FILLS, FIXED_COLORS } from "@/constants/colors";
import { LOGO_PATHS, STATUS_GLYPH_PATHS } from "@/constants/drawings";
import type { Status } from "@/domain/schemas/status";
import { type Html, html } from "@/reports/html";

/** The quiet zone that ISO/IEC 18004 requires, in modules. */
const QR_BORDER_WIDTH = 4;

function renderStroke(path: string, color: string, width: number): Html {
  return html`<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export const renderStatusGlyph = memoize((status: Status): Html => {
  const { surface, content } = FILLS[status];
  const symbol = renderStroke(STATUS_GLYPH_PATHS[status], content, 3);
  return html`<svg class="glyph" viewBox="0 0 24 24"><circle cx="12" cy="12" r="12" fill="${surface}"/>${symbol}</svg>`;
});

export function renderLogo(size: number): Html {
  return html`<svg width="${size}" height="${size}" viewBox="11 13 74 74">
    <path d="${LOGO_PATHS.ship}" fill="${FILLS.blue.surface}"/>
    ${renderStroke(LOGO_PATHS.checkMark, FIXED_COLORS.white, 5)}
    ${renderStroke(LOGO_PATHS.wave, FIXED_COLORS.logoWave, 4.5)}
  </svg>`;
}

export function renderQrCode(text: string, size: number): Html {
  const { data: rows, size: moduleCount } = encode(text, { ecc: "M", border: QR_BORDER_WIDTH });
  const squares = rows.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")));
  return html`<svg width="${size}" height="${size}" viewBox="0 0 ${moduleCount} ${moduleCount}">
    <rect width="${moduleCount}" height="${moduleCount}" rx="1.5" fill="${FIXED_COLORS.white}"/>
    <path d="${squares.join("")}"/>
  </svg>`;
}
