import { expect } from "@playwright/test";
import { READ_CHIP_BUTTON, startChipRead, test } from "@/e2e/support/chipRead";

for (const chipBehavior of ["pace", "bac", "tagLoss"] as const) {
  test(`verifies a chip with the behavior ${chipBehavior}`, async ({ api, openPassenger }) => {
    const { device, passenger } = await openPassenger({
      record: { placeOfBirth: null },
      simulation: { chipBehavior },
    });

    await startChipRead(device);

    await expect(device.getByRole("heading", "Verified")).toBeVisible();
    await expect(device.getButton("Enlarge the chip photo")).toBeVisible();
    await expect
      .poll(() => api.getPassenger(passenger.id))
      .toMatchObject({ chipVerified: true, placeOfBirth: "Malmö" });
  });
}

test("retries after a timeout", async ({ openPassenger }) => {
  const { device } = await openPassenger({ simulation: { chipBehavior: "timeout" } });
  await startChipRead(device);
  await device.getText("Chip not read – keep the phone still and retry").waitFor();

  await device.setSimulation({ chipBehavior: "pace" });
  await device.pressButton("Retry");

  await expect(device.getByRole("heading", "Verified")).toBeVisible();
});

test("corrects the access key after access is denied", async ({ openPassenger }) => {
  const { device } = await openPassenger({
    record: { docExpiry: "2036-09-02" },
    chipFields: { docExpiry: "2036-02-09" },
  });
  await startChipRead(device);

  await device.pressButton("Correct details");
  await device.getField("Passport expiry").fill("9 Feb 2036");
  await device.pressButton("Start reading");

  await expect(device.getByRole("heading", "Verified")).toBeVisible();
});

test("keeps the record column aligned when a surname is one long word", async ({ openPassenger }) => {
  const surname = "Wolfeschlegelsteinhausenbergerdorff";
  const { device } = await openPassenger({ record: { surname, givenNames: "Maja" } });
  await startChipRead(device);

  const surnameCell = device.getField(/^Surname: /).getByText(surname);
  const givenNamesCell = device.getField(/^Given names: /).getByText("Maja", { exact: true });

  expect((await surnameCell.boundingBox())?.x).toBe((await givenNamesCell.boundingBox())?.x);
});

test("hides the action on a device without NFC", async ({ openPassenger }) => {
  const { device } = await openPassenger();
  await expect(device.getButton(READ_CHIP_BUTTON).first()).toBeVisible();

  await device.setSimulation({ nfcAvailability: "absent" });

  await expect(device.getButton(READ_CHIP_BUTTON)).toHaveCount(0);
});
