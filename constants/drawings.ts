import type { Status } from "@/domain/schemas/status";

/** Stroked paths in a 24 × 24 view box. */
export const STATUS_GLYPH_PATHS: Record<Status, string> = {
  green: "M7.5 12.4l3 3 6-6.6",
  amber: "M12 7v5.6M12 16.8v.1",
  red: "M8.4 8.4l7.2 7.2M15.6 8.4l-7.2 7.2",
};

/** Paths in a 96 × 96 view box. `ship` is filled; the others are stroked. */
export const LOGO_PATHS = {
  ship: "M42 15h12v8H42zM33 25h30a3 3 0 0 1 3 3v11L48 33l-18 6V28a3 3 0 0 1 3-3zM48 37l26 9-8 24c-6 3-12 3-18 0-6 3-12 3-18 0l-8-24z",
  checkMark: "M39 54l7 7 12-13",
  wave: "M21 80c6 2 12 1 15-2 7 4 17 4 24 0 3 3 9 4 15 2",
};
