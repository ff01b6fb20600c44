import type { Services } from "@/commands/createServices";
import { saveDocumentCheck } from "@/commands/saveDocumentCheck";
import { getPassengerDetails, type PassengerDetails } from "@/database/queries/passengerDetails";
import { comparePassport, toPassportFields } from "@/domain/documents/comparePassport";
import type { ScannedPassport } from "@/store/scanStore";

/** Saves the comparison of `details` with `passport`, and keeps the passport for the following screens. */
export async function saveMrzCheck(
  services: Services,
  details: PassengerDetails,
  passport: ScannedPassport
): Promise<void> {
  const { result, ...comparison } = comparePassport(details.passenger, toPassportFields(passport.fields));
  if (result === "unconfirmed") {
    return;
  }
  await saveDocumentCheck(services, details, { ...comparison, method: "mrz", result });
  services.scanStore.setState({ scannedPassport: { ...passport, passengerId: details.passenger.id } });
}

/** Saves the MRZ check of a passenger who was just created from `passport`. */
export async function checkAddedPassenger(
  services: Services,
  passengerId: string,
  passport: ScannedPassport
): Promise<void> {
  const details = await services.database.read((connection) => getPassengerDetails(connection, passengerId));
  await saveMrzCheck(services, details, passport);
}
