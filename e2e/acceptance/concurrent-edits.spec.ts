import { expect } from "@playwright/test";
import { test } from "@/e2e/support/fixtures";

test.use({ apiOptions: { storage: "postgres" } });

for (const firstChange of ["edit", "check-in"]) {
  test(`a cabin edit merges with a check-in when the ${firstChange} syncs first`, async ({
    api,
    launchDevice,
  }) => {
    const voyage = await api.addVoyage();
    const passenger = await api.addPassenger(voyage.id, { cabin: "8042" }, { checked: true, signed: true });
    const editDevice = await launchDevice("supervisor");
    const checkInDevice = await launchDevice("agent");
    const devices = firstChange === "edit" ? [editDevice, checkInDevice] : [checkInDevice, editDevice];
    for (const device of devices) {
      await device.setSimulation({ isAirplaneMode: true });
      await device.openRow(voyage.name);
      await device.openRow(passenger.surname);
    }

    await editDevice.pressButton("Edit");
    await editDevice.getField("Cabin").fill("9120");
    await editDevice.pressButton("Save");
    await expect(editDevice.getText("Cabin changed from 8042 to 9120")).toBeVisible();
    await checkInDevice.pressButton("Check in");
    await checkInDevice.pressButton("Dismiss");
    for (const [index, device] of devices.entries()) {
      await device.setSimulation({ isAirplaneMode: false });
      await expect
        .poll(() => api.getPassenger(passenger.id))
        .toMatchObject({ version: passenger.version + index + 1 });
    }

    expect(await api.getPassenger(passenger.id)).toMatchObject({ cabin: "9120", checkedIn: true });
    for (const device of devices) {
      await expect(device.getText(/^Merged with a change from another phone/)).toBeVisible();
      await expect(device.getText("9120").first()).toBeVisible();
      await expect(device.getText("Checked in")).toBeVisible();
    }
  });
}
