import { screen } from "expo-router/testing-library";
import type { PassengerInput } from "@/commands/passengerCommands";
import { getPassengerPath } from "@/constants/routes";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import type { Role } from "@/domain/schemas/staffUser";
import {
  addDownloadedVoyage,
  addLocalPassenger,
  type BoardingSteps,
  getPassengerDetails,
} from "@/test/support/device/localRecords";
import { createTestApp, type TestApp } from "@/test/support/screens/createTestApp";

interface Options extends BoardingSteps {
  role?: Role;
  fields?: PassengerInput;
  /** Appended to the passenger's path. */
  urlSuffix?: string;
}

interface PassengerTestApp extends TestApp {
  /** The details at the time of the first render. */
  details: PassengerDetails;
  passengerPath: string;
  getStoredDetails(): Promise<PassengerDetails>;
}

/** Renders the screen of a new passenger on an offline device. */
export async function openPassengerScreen(options: Options = {}): Promise<PassengerTestApp> {
  const { role = "agent", fields, urlSuffix = "", ...steps } = options;
  const app = await createTestApp(role);
  const voyage = await addDownloadedVoyage(app.services);
  const details = await addLocalPassenger(app.services, voyage.id, fields, steps);
  const passengerPath = getPassengerPath(details.passenger);
  app.renderRoute(`${passengerPath}${urlSuffix}`);
  await screen.findAllByRole("heading");
  return {
    ...app,
    details,
    passengerPath,
    getStoredDetails: () => getPassengerDetails(app.services, details.passenger.id),
  };
}
