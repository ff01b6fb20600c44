import {
  buildStrokesSvg,
  countStrokePoints,
  isValidStrokesSvg,
  MAX_STROKES_SVG_LENGTH,
} from "@/domain/strokesSvg";
import { buildStrokes } from "@/test/support/builders";

const VALID_SVG = buildStrokesSvg(buildStrokes());

describe("countStrokePoints", () => {
  it("counts the points of every stroke", () => {
    expect(countStrokePoints([...buildStrokes(12), ...buildStrokes(8)])).toBe(20);
  });
});

describe("buildStrokesSvg", () => {
  it("writes integer coordinates relative to the padded bounding box", () => {
    const stroke = [
      { x: -10.2, y: 100.4 },
      { x: 20.1, y: 110.3 },
    ];

    expect(buildStrokesSvg([stroke])).toContain('viewBox="0 0 38 18"><path d="M4 4L34 14"');
  });

  it("closes a stroke of one point so that it is drawn", () => {
    expect(buildStrokesSvg([[{ x: 5, y: 5 }]])).toContain('d="M4 4Z"');
  });

  it("skips an empty stroke", () => {
    expect(buildStrokesSvg([[], ...buildStrokes()])).toBe(VALID_SVG);
  });

  it("keeps a signature of 30,000 points within MAX_STROKES_SVG_LENGTH", () => {
    expect(buildStrokesSvg(buildStrokes(30_000)).length).toBeLessThanOrEqual(MAX_STROKES_SVG_LENGTH);
  });
});

describe("isValidStrokesSvg", () => {
  it.each([
    [false, 0],
    [false, 19],
    [true, 20],
    [true, 30_000],
  ])("returns %s for %i points", (expected, pointCount) => {
    expect(isValidStrokesSvg(buildStrokesSvg(buildStrokes(pointCount)))).toBe(expected);
  });

  it.each([
    ["an added element", VALID_SVG.replace("<path", "<script>alert(1)</script><path")],
    ["an added attribute", VALID_SVG.replace('" fill', '" onload="alert(1)" fill')],
    ["leading markup", `<b>${VALID_SVG}`],
    ["a second document", VALID_SVG + VALID_SVG],
    ["a fractional coordinate", VALID_SVG.replace("L", ".5L")],
  ])("rejects %s", (_, svg) => {
    expect(isValidStrokesSvg(svg)).toBe(false);
  });
});
