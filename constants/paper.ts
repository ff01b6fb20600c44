/** An A4 page and its margin on every side, in points. */
export const PAPER = { width: 595, height: 842, margin: 36 } as const;

export const PIXELS_PER_POINT = 96 / 72;
