import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import type { PresentedPassport, Simulation } from "@/dev/simulation";
import type { PassengerFields } from "@/domain/schemas/passenger";
import type { Device } from "@/e2e/support/Device";
import { test as baseTest } from "@/e2e/support/fixtures";
import { buildMrzFields } from "@/test/support/buildScannedPassport";

/** The passport of `buildPassengerFields()`. */
export const PASSPORT: PresentedPassport = { mrzLines: buildMrzLines(buildMrzFields()), placeOfBirth: null };

export interface ScanScenario {
  passengers?: Partial<PassengerFields>[];
  /** Applies to all `passengers`. */
  checkedIn?: boolean;
  modeLabel?: "Booking QR" | "Passport";
  simulation?: Partial<Simulation>;
}

interface Fixtures {
  /** Opens the scan screen of a new voyage on an agent's device. */
  openScan: (scenario?: ScanScenario) => Promise<{ device: Device; voyageId: string }>;
}

export const test = baseTest.extend<Fixtures>({
  openScan: ({ api, launchDevice }, provide) =>
    provide(async ({ passengers = [{}], checkedIn, modeLabel, simulation = {} } = {}) => {
      const voyage = await api.addVoyage();
      await Promise.all(passengers.map((fields) => api.addPassenger(voyage.id, fields, { checkedIn })));
      const device = await launchDevice("agent");
      await device.setSimulation(simulation);
      await device.openRow(voyage.name);
      await device.pressButton("Scan");
      if (modeLabel) {
        await device.getByRole("radio", modeLabel).click();
      }
      return { device, voyageId: voyage.id };
    }),
});
