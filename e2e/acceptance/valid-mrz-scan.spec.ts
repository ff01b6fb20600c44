import { expect } from "@playwright/test";
import { PASSPORT, test } from "@/e2e/support/scan";

test("a valid MRZ opens its passenger with a saved match", async ({ api, openScan }) => {
  const { device, voyageId } = await openScan({ modeLabel: "Passport" });

  await device.setSimulation({ passport: PASSPORT });

  await expect(device.getByRole("heading", "Maja Linnea Åkesson")).toBeVisible();
  await expect(device.getField(/^Date of birth: Match/)).toBeVisible();
  await expect
    .poll(() => api.storage.listChangedPassengers(voyageId, new Date(0), 1))
    .toMatchObject([{ documentChecks: [{ method: "mrz", result: "match" }] }]);
});
