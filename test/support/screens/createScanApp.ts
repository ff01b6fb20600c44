import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import type { PassengerInput } from "@/commands/passengerCommands";
import { listChildRecords } from "@/database/readRecords";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { buildPageText } from "@/dev/passports/buildPageText";
import type { MrzFields } from "@/domain/mrz/types";
import { buildMrzFields } from "@/test/support/buildScannedPassport";
import {
  addDownloadedVoyage,
  addLocalPassenger,
  type BoardingSteps,
} from "@/test/support/device/localRecords";
import { createTestApp } from "@/test/support/screens/createTestApp";

const RENDER_INTERVAL_MS = 250;

export type ScanApp = Awaited<ReturnType<typeof createScanApp>>;

/** Returns the OCR lines of the passport of `buildPassengerFields()`. */
export function buildPassportText(overrides: Partial<MrzFields> = {}): string[] {
  return buildPageText(buildMrzLines(buildMrzFields(overrides)));
}

/** Advances the timers in steps, because React renders only at the end of each `act`. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += RENDER_INTERVAL_MS) {
    await act(() => jest.advanceTimersByTimeAsync(RENDER_INTERVAL_MS));
  }
}

/** Returns an app with one downloaded voyage. */
export async function createScanApp() {
  const app = await createTestApp();
  const { id: voyageId } = await addDownloadedVoyage(app.services);
  return {
    ...app,
    voyageId,
    camera: app.adapters.camera,
    addPassenger: async (input?: PassengerInput, steps?: BoardingSteps) =>
      (await addLocalPassenger(app.services, voyageId, input, steps)).passenger,
    readDocumentChecks: () =>
      app.services.database.read((connection) =>
        listChildRecords(connection, "documentChecks", { "passengers.voyageId": voyageId })
      ),
    /** Opens the scan screen above the manifest. */
    async openScan(params: Record<string, string> = {}) {
      app.renderRoute(`/voyages/${voyageId}`);
      await screen.findByRole("button", { name: /^Scan/ });
      act(() => router.navigate({ pathname: "/voyages/[voyageId]/scan", params: { voyageId, ...params } }));
      await screen.findByRole("button", { name: "Type it instead" });
      await advanceTime(RENDER_INTERVAL_MS);
    },
  };
}
