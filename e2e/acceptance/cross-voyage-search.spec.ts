import { expect } from "@playwright/test";
import { addCalendarDays } from "@/domain/dates";
import { test } from "@/e2e/support/fixtures";
import { searchAllVoyages } from "@/e2e/support/searchAllVoyages";

test.use({ apiOptions: { storage: "postgres" } });

test("a document number used in two voyages gives one result for each voyage", async ({
  api,
  launchDevice,
}) => {
  const current = await api.addVoyage({ name: "Norwegian Fjords" });
  const upcoming = await api.addVoyage({
    name: "Baltic Capitals",
    startDate: addCalendarDays(current.startDate, 30),
  });
  await api.addPassenger(current.id, { docNumber: "CB774190" }, { checkedIn: true });
  await api.addPassenger(upcoming.id, { docNumber: "CB774190" });
  await api.addPassenger(upcoming.id, { docNumber: "CB774191" });
  const device = await launchDevice("agent");

  await searchAllVoyages(device, "CB774190");

  await expect(device.getByRole("heading", "2 results")).toBeVisible();
  await expect(device.getButton(/Norwegian Fjords.*CB774190/)).toContainText(/Norwegian Fjords.*Checked in/);
  await expect(device.getButton(/Baltic Capitals.*CB774190/)).toContainText(/Baltic Capitals.*To do/);
});
