import { deburr, windowed } from "es-toolkit";
import type { SeededRandom } from "@/dev/seed/SeededRandom";
import type { Stroke, StrokePoint } from "@/domain/strokesSvg";

const X_HEIGHT_PIXELS = 22;
const WORD_GAP = 0.9;
const JITTER = 0.12;

/** Parses `x,y` control points in units of the x-height, with y pointing up from the baseline. */
function parseGlyph(controlPoints: string): Stroke {
  return controlPoints.split(" ").map((point) => {
    const [x = 0, y = 0] = point.split(",").map(Number);
    return { x, y };
  });
}

/** Letters with a similar cursive shape share a glyph. */
const GLYPHS = [
  { letters: "A", glyph: parseGlyph("-0.3,-1.4 0.9,4 1.4,-0.6 -0.2,1.2 1.7,0.5") },
  { letters: "BDKPR", glyph: parseGlyph("0.5,2.8 0.3,-0.8 0.1,3 1.8,3.2 1.5,1.6 0.3,1.4 1.8,-0.2") },
  { letters: "CEGOQ", glyph: parseGlyph("1.5,2.2 1.4,3.4 0,2.6 -0.1,-0.3 1.5,0") },
  { letters: "FIJTZ", glyph: parseGlyph("-0.6,2.4 1.2,3.2 0.9,2 0.8,-1 -0.3,-0.5 1.3,0.4") },
  { letters: "HMNUVWXY", glyph: parseGlyph("0,-0.2 0.9,3.6 0.9,-0.6 1.7,3.2 1.9,-0.2") },
  { letters: "L", glyph: parseGlyph("0,1.4 1.5,2.6 0.8,3.6 0.6,-0.2 -0.4,0 0.2,0.6 1.6,-0.3") },
  { letters: "S", glyph: parseGlyph("0,0 1.5,2.8 0.4,3.4 0.5,1.8 1.7,0.4 0.2,-0.4 0.3,0.5 1.7,0") },
  { letters: "bfhkl", glyph: parseGlyph("0.8,1.8 0.5,3 0.1,1.8 0.4,-0.2 0.8,0") },
  { letters: "dt", glyph: parseGlyph("0.4,0.8 0.5,2.8 0.4,0.2 0.8,-0.1") },
  { letters: "gjpqyz", glyph: parseGlyph("0.6,1.4 0.7,-1.4 0.1,-2 0,-0.9 0.9,0.1") },
  { letters: "aco", glyph: parseGlyph("0.4,1 0.9,1 0.2,1 0.1,-0.2 0.7,0.1 0.9,1.2 1,-0.2") },
  { letters: "e", glyph: parseGlyph("0.8,0.7 0.4,1.2 0.1,0.5 0.7,-0.2") },
  { letters: "mnuw", glyph: parseGlyph("0.4,1.4 0.5,-0.4 1,1.4 1.2,-0.3") },
];
const DEFAULT_GLYPH = parseGlyph("0.5,1.4 0.6,-0.3");

function findGlyph(letter: string): Stroke {
  return GLYPHS.find(({ letters }) => letters.includes(letter))?.glyph ?? DEFAULT_GLYPH;
}

function interpolatePoint(start: StrokePoint, end: StrokePoint, fraction: number): StrokePoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** One iteration of Chaikin's corner-cutting algorithm. */
function smoothStroke(stroke: Stroke): Stroke {
  const points: StrokePoint[] = [];
  for (const [start, end] of windowed(stroke, 2)) {
    if (start && end) {
      points.push(interpolatePoint(start, end, 0.25), interpolatePoint(start, end, 0.75));
    }
  }
  return points;
}

function getEndX(stroke: Stroke): number {
  return stroke.at(-1)?.x ?? 0;
}

/** Joins the first few letters of `word` and a trailing line. */
function generateWordStroke(random: SeededRandom, word: string, startX: number): Stroke {
  const letters = [...deburr(word).slice(0, random.generateInteger(4, 7))];
  const points: StrokePoint[] = [];
  let offsetX = startX;
  for (const glyph of letters.map(findGlyph)) {
    for (const { x, y } of glyph) {
      points.push({ x: offsetX + x, y: y + random.generateNumber(-JITTER, JITTER) });
    }
    offsetX = getEndX(points) + random.generateNumber(0, JITTER);
  }
  return [...points, { x: offsetX + random.generateNumber(0.6, 1.8), y: random.generateNumber(0.3, 1) }];
}

/** Returns a slanted cursive signature that loosely follows the letters of the name. */
export function generateSignatureStrokes(
  random: SeededRandom,
  { givenNames, surname }: { givenNames: string; surname: string }
): Stroke[] {
  const givenNameStroke = generateWordStroke(random, givenNames, 0);
  const surnameStroke = generateWordStroke(random, surname, getEndX(givenNameStroke) + WORD_GAP);
  const width = getEndX(surnameStroke);
  const underline = parseGlyph(`0,-1.3 ${width / 3},-0.9 ${(width * 2) / 3},-0.7 ${width},-0.9`);
  const strokes = [givenNameStroke, surnameStroke, ...(random.generateBoolean(0.4) ? [underline] : [])];

  const slant = random.generateNumber(0.15, 0.5);
  const baselineSlope = random.generateNumber(0, 0.09);
  return strokes.map((stroke) => {
    const pixelStroke = stroke.map(({ x, y }) => ({
      x: (x + y * slant) * X_HEIGHT_PIXELS,
      y: -(y + x * baselineSlope) * X_HEIGHT_PIXELS,
    }));
    return smoothStroke(smoothStroke(pixelStroke));
  });
}
