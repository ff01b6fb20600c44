import { act, screen } from "expo-router/testing-library";
import type { NfcAvailability } from "@/adapters/interfaces/nfcReader";
import type { ChipReadResult } from "@/chip/types";
import type { PassengerInput } from "@/commands/passengerCommands";
import type { ChipData } from "@/commands/saveChipCheck";
import { getPassengerPath } from "@/constants/routes";
import { buildMrzFields, buildScannedPassport } from "@/test/support/buildScannedPassport";
import {
  addDownloadedVoyage,
  addLocalPassenger,
  type BoardingSteps,
  getPassengerDetails,
} from "@/test/support/device/localRecords";
import { createTestApp } from "@/test/support/screens/createTestApp";

interface Options {
  record?: PassengerInput;
  steps?: BoardingSteps;
  /** Whose passport `scanStore` holds. */
  scanOwner?: "passenger" | "otherPassenger";
  availability?: NfcAvailability;
  results?: ChipReadResult[];
}

export function buildChipData(overrides: Partial<ChipData> = {}): ChipData {
  return {
    outcome: "read",
    fields: buildMrzFields(),
    placeOfBirth: null,
    faceImage: null,
    integrityStatus: "valid",
    ...overrides,
  };
}

export async function openChipRead({
  record,
  steps,
  scanOwner = "passenger",
  availability = "available",
  results = [],
}: Options = {}) {
  const app = await createTestApp();
  const { nfcReader } = app.adapters;
  const voyage = await addDownloadedVoyage(app.services);
  const { passenger } = await addLocalPassenger(app.services, voyage.id, record, steps);
  const passengerId = scanOwner === "passenger" ? passenger.id : scanOwner;
  app.services.scanStore.setState({
    scannedPassport: { ...buildScannedPassport(), passengerId },
  });
  nfcReader.availability = availability;
  nfcReader.scriptedResults.push(...results);

  app.renderRoute(`${getPassengerPath(passenger)}/chip`);
  await screen.findByRole("button", {
    name: /^(Cancel|Continue to signature|Correct details|Done|Not now|Start reading)$/,
  });

  return {
    ...app,
    nfcReader,
    passenger,
    getDetails: () => getPassengerDetails(app.services, passenger.id),
    finishRead: (result: ChipReadResult) => act(async () => nfcReader.reads.at(-1)?.finishRead(result)),
  };
}
