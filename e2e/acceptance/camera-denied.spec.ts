import { expect } from "@playwright/test";
import { test } from "@/e2e/support/scan";

test("a denied camera is explained without affecting the manifest search", async ({ openScan }) => {
  const { device } = await openScan({
    passengers: [{ surname: "Berg" }, { surname: "Lund" }],
    simulation: { cameraPermission: "blocked" },
  });

  await expect(device.getByRole("heading", "Camera access is off")).toBeVisible();
  await expect(device.getButton("Open settings")).toBeVisible();

  await device.pressButton("Close");
  await device.getField(/^Search/).fill("lund");

  await expect(device.getButton(/^Berg,/)).toBeHidden();
  await expect(device.getButton(/^Lund,/)).toBeVisible();
});
