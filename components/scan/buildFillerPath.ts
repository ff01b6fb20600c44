/** Returns the path of `count` filler characters that start at `x`, centered on `y`. */
export function buildFillerPath(x: number, y: number, count: number): string {
  return `M${x} ${y - 2.5}${"m4 0l-4 2.5 4 2.5m3 -5".repeat(count)}`;
}
