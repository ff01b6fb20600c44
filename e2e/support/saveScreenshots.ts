import type { Device } from "@/e2e/support/Device";
import { VIEWPORTS } from "@/e2e/support/settings";

const SCREENSHOT_DIRECTORY = "screenshots";
/** Time for React and the virtualized lists to render after a change of theme or size. */
const RENDER_DELAY_MS = 250;

async function saveScreenshot({ page }: Device, fileName: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${fileName}.png` });
}

/** Saves the current state as `NAME.dark.png` and `NAME.light.png`. */
export async function saveScreenshots(device: Device, name: string): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await device.page.emulateMedia({ colorScheme });
    await saveScreenshot(device, `${name}.${colorScheme}`);
  }
}

/** Also saves `NAME.small.png` and `NAME.tablet.png`. Use it for the main state of each screen. */
export async function saveScreenshotsInAllSizes(device: Device, name: string): Promise<void> {
  await saveScreenshots(device, name);
  for (const size of ["small", "tablet"] as const) {
    await device.page.setViewportSize(VIEWPORTS[size]);
    await saveScreenshot(device, `${name}.${size}`);
  }
  await device.page.setViewportSize(VIEWPORTS.standard);
}
