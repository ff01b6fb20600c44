import { expect } from "@playwright/test";
import { startChipRead, test } from "@/e2e/support/chipRead";

test("a chip with another birthDate turns the status red", async ({ api, openPassenger }) => {
  const { device, passenger } = await openPassenger({
    record: { birthDate: "1988-05-14" },
    chipFields: { birthDate: "1988-03-14" },
  });

  await startChipRead(device, { "Date of birth": "14 Mar 1988" });

  await expect(device.getByRole("heading", "Mismatch")).toBeVisible();
  await expect(device.getText("Date of birth differs. Ask a supervisor.")).toBeVisible();
  await expect(
    device.getField("Date of birth: Does not match. Record 14 May 1988. Chip 14 Mar 1988.")
  ).toBeVisible();

  await device.pressButton("Done");

  await expect(device.getText(/Passport does not match/).first()).toBeVisible();
  await expect.poll(async () => (await api.getPassenger(passenger.id)).status).toBe("red");
});
