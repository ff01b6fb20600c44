export interface StrokePoint {
  x: number;
  y: number;
}
export type Stroke = readonly StrokePoint[];

export const MIN_STROKE_POINT_COUNT = 20;
export const MAX_STROKES_SVG_LENGTH = 100_000;
/** Longer signatures are downsampled to about this count, which keeps them under `MAX_STROKES_SVG_LENGTH`. */
const TARGET_POINT_COUNT = 2000;
const PADDING = 4;

const SVG_START = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ';
const SVG_END =
  '" fill="none" stroke="#12365a" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/></svg>';
const SVG_CONTENT_PATTERN = /^\d{1,5} \d{1,5}"><path d="M\d{1,5} \d{1,5}(?:[ML]\d{1,5} \d{1,5}|Z)*$/;
const POINT_COMMAND_PATTERN = /[ML]/g;

export function countStrokePoints(strokes: readonly Stroke[]): number {
  return strokes.reduce((pointCount, stroke) => pointCount + stroke.length, 0);
}

function downsampleStrokes(strokes: readonly Stroke[]): Stroke[] {
  const step = Math.ceil(countStrokePoints(strokes) / TARGET_POINT_COUNT);
  return strokes.map((stroke) =>
    stroke.filter((_, index) => index % step === 0 || index === stroke.length - 1)
  );
}

/** Returns an SVG document with integer coordinates, cropped to the bounding box of `strokes`. */
export function buildStrokesSvg(strokes: readonly Stroke[]): string {
  const sampledStrokes = downsampleStrokes(strokes);
  const xValues = sampledStrokes.flat().map(({ x }) => x);
  const yValues = sampledStrokes.flat().map(({ y }) => y);
  const left = Math.min(...xValues) - PADDING;
  const top = Math.min(...yValues) - PADDING;
  const width = Math.round(Math.max(...xValues) - left) + PADDING;
  const height = Math.round(Math.max(...yValues) - top) + PADDING;

  const subpaths = sampledStrokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => {
      const coordinates = stroke.map(({ x, y }) => `${Math.round(x - left)} ${Math.round(y - top)}`);
      // A subpath of one point is drawn as a dot only when it is closed.
      return `M${coordinates.join("L")}${stroke.length === 1 ? "Z" : ""}`;
    });
  return `${SVG_START}${width} ${height}"><path d="${subpaths.join("")}${SVG_END}`;
}

/** Accepts only the output of `buildStrokesSvg` for at least `MIN_STROKE_POINT_COUNT` points. */
export function isValidStrokesSvg(svg: string): boolean {
  const content = svg.slice(SVG_START.length, -SVG_END.length);
  const pointCount = content.match(POINT_COMMAND_PATTERN)?.length ?? 0;
  return (
    svg.startsWith(SVG_START) &&
    svg.endsWith(SVG_END) &&
    SVG_CONTENT_PATTERN.test(content) &&
    pointCount >= MIN_STROKE_POINT_COUNT
  );
}
