import { expect } from "@playwright/test";
import type { Device } from "@/e2e/support/Device";

/** Presses "Choose file" on the Import screen and picks a file with `contents`. */
export async function chooseImportFile(
  device: Device,
  fileName: string,
  contents: string | Buffer
): Promise<void> {
  const fileChooser = device.page.waitForEvent("filechooser");
  await device.pressButton("Choose file");
  const file = { name: fileName, mimeType: "application/octet-stream", buffer: Buffer.from(contents) };
  await (await fileChooser).setFiles(file);
}

/** Goes from the Import screen to the manifest. The dates in `contents` must not be ambiguous. */
export async function importPassengers(
  device: Device,
  fileName: string,
  contents: string | Buffer
): Promise<void> {
  await chooseImportFile(device, fileName, contents);
  await device.pressButton(/^Import [\d,]+$/);
  await device.pressButton("Go to manifest");
  await expect(device.getField("Search passengers")).toBeVisible();
}
