import type { Device } from "@/e2e/support/Device";
import { buildStrokes } from "@/test/support/builders";

const POINT_COUNT = 60;
/** The distance from the top of the pad to the strokes, as a fraction of the pad's height. */
const TOP_OFFSET_RATIO = 0.42;

export async function drawSignature({ page }: Device, pointCount = POINT_COUNT): Promise<void> {
  const bounds = await page.getByTestId("signature-pad").boundingBox();
  if (!bounds) {
    throw new Error("The element with testID signature-pad is not visible");
  }
  for (const [index, { x, y }] of buildStrokes(pointCount).flat().entries()) {
    await page.mouse.move(bounds.x + x, bounds.y + bounds.height * TOP_OFFSET_RATIO + y);
    if (index === 0) {
      await page.mouse.down();
    }
  }
  await page.mouse.up();
}

/** Signs and accepts the rules. It starts and ends on the passenger screen. */
export async function signRules(device: Device): Promise<void> {
  await device.pressButton("Sign rules");
  await device.pressButton("Continue");
  await drawSignature(device);
  await device.pressButton("Accept");
  await device.getText(/^Version \d+ signed/).waitFor();
}
