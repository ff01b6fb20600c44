import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import type { Simulation } from "@/dev/simulation";
import type { MrzFields } from "@/domain/mrz/types";
import type { Passenger, PassengerFields } from "@/domain/schemas/passenger";
import type { Device } from "@/e2e/support/Device";
import { test as baseTest } from "@/e2e/support/fixtures";
import { buildMrzFields } from "@/test/support/buildScannedPassport";

export interface ChipScenario {
  record?: Partial<PassengerFields>;
  chipFields?: Partial<MrzFields>;
  simulation?: Partial<Simulation>;
}

interface Fixtures {
  /** Opens a new passenger on an agent's device, and presents that passenger's passport. */
  openPassenger: (scenario?: ChipScenario) => Promise<{ device: Device; passenger: Passenger }>;
}

export const test = baseTest.extend<Fixtures>({
  openPassenger: ({ api, launchDevice }, provide) =>
    provide(async ({ record, chipFields, simulation } = {}) => {
      const voyage = await api.addVoyage();
      const passenger = await api.addPassenger(voyage.id, record);
      const device = await launchDevice("agent");
      const passport = { mrzLines: buildMrzLines(buildMrzFields(chipFields)), placeOfBirth: "Malmö" };
      await device.setSimulation({ passport, ...simulation });
      await device.openRow(voyage.name);
      await device.openRow(`Cabin ${passenger.cabin}`);
      return { device, passenger };
    }),
});

export const READ_CHIP_BUTTON = /Read chip/;

/** Starts a read with the record's values as the access key, except for `typedValues`, which are keyed by label. */
export async function startChipRead(device: Device, typedValues: Record<string, string> = {}): Promise<void> {
  await device.pressButton(READ_CHIP_BUTTON);
  for (const [label, value] of Object.entries(typedValues)) {
    await device.getField(label).fill(value);
  }
  await device.pressButton("Start reading");
}
