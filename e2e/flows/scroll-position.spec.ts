import { expect } from "@playwright/test";
import { range } from "es-toolkit";
import { test } from "@/e2e/support/fixtures";

const LISTS = [
  { testId: "manifest-list", buttonNames: [] },
  { testId: "missing-data-list", buttonNames: ["60 missing data"] },
];

for (const { testId, buttonNames } of LISTS) {
  test(`${testId} keeps its position after a press during scrolling`, async ({ api, launchDevice }) => {
    const voyage = await api.addVoyage();
    for (const number of range(100, 160)) {
      await api.addPassenger(voyage.id, { surname: `Berg ${number}`, placeOfBirth: null });
    }
    const device = await launchDevice("supervisor");
    await device.openRow(voyage.name);
    for (const buttonName of buttonNames) {
      await device.pressButton(buttonName);
    }
    const row = device.getButton(/^Berg 140,/);
    await device.page.getByTestId(testId).hover();
    await expect(async () => {
      await device.page.mouse.wheel(0, 300);
      await expect(row).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });

    const expectedY = await row.evaluate(async (element) => {
      element.scrollIntoView({ block: "start" });
      await new Promise(requestAnimationFrame);
      const { y } = element.getBoundingClientRect();
      element.click();
      return y;
    });
    await device.pressButton("Edit");
    await device.pressButton("Close");
    await device.pressButton("Back");

    await expect(row).toBeVisible();
    expect((await row.boundingBox()).y).toBe(expectedY);
  });
}
