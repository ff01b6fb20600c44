// Reads and writes a device's records through the real commands and queries.
import type { Services } from "@/commands/createServices";
import { checkInPassenger, createPassenger, type PassengerInput } from "@/commands/passengerCommands";
import { saveDocumentCheck } from "@/commands/saveDocumentCheck";
import { saveSignature } from "@/commands/saveSignature";
import {
  type PassengerDetails,
  getPassengerDetails as readPassengerDetails,
} from "@/database/queries/passengerDetails";
import { savePassengerPage } from "@/database/savePulledRecords";
import type { Voyage } from "@/domain/schemas/voyage";
import { buildDocumentCheck, buildPassengerFields, buildStrokes, buildVoyage } from "@/test/support/builders";

export interface BoardingSteps {
  checked?: boolean;
  signed?: boolean;
  checkedIn?: boolean;
}

export function getPassengerDetails({ database }: Services, passengerId: string): Promise<PassengerDetails> {
  return database.read((connection) => readPassengerDetails(connection, passengerId));
}

/** Stores a voyage as if it had been downloaded completely. */
export async function addDownloadedVoyage(
  { database }: Services,
  overrides: Partial<Voyage> = {}
): Promise<Voyage> {
  const voyage = buildVoyage(overrides);
  const records = { passengers: [], documentChecks: [], signatures: [], auditEntries: [] };
  await database.write((connection) =>
    savePassengerPage(connection, { voyage, ...records, nextCursor: voyage.updatedAt, hasMore: false })
  );
  return voyage;
}

/** Creates a passenger with a complete record, and takes the given steps. `checkedIn` implies the other two. */
export async function addLocalPassenger(
  services: Services,
  voyageId: string,
  input: PassengerInput = {},
  { checkedIn = false, checked = checkedIn, signed = checkedIn }: BoardingSteps = {}
): Promise<PassengerDetails> {
  const passengerId = await createPassenger(services, voyageId, {
    ...buildPassengerFields(),
    bookingCode: null,
    ...input,
  });
  const details = await getPassengerDetails(services, passengerId);
  const { docNumber, birthDate } = details.passenger;
  if (checked) {
    await saveDocumentCheck(
      services,
      details,
      buildDocumentCheck({ comparedValues: { docNumber, birthDate } })
    );
  }
  if (signed) {
    await saveSignature(services, details, buildStrokes());
  }
  if (checkedIn) {
    await checkInPassenger(services, details);
  }
  return getPassengerDetails(services, passengerId);
}
