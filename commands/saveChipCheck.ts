import { hashFaceImage } from "@/chip/photo/hashFaceImage";
import type { ChipReadResult } from "@/chip/types";
import type { Services } from "@/commands/createServices";
import { saveDocumentCheck } from "@/commands/saveDocumentCheck";
import { getPassengerDetails, type PassengerDetails } from "@/database/queries/passengerDetails";
import {
  comparePassport,
  type PassportComparison,
  toPassportFields,
} from "@/domain/documents/comparePassport";
import type { PassengerFields } from "@/domain/schemas/passenger";

export type ChipData = Extract<ChipReadResult, { outcome: "read" }>;

export interface ChipCheck extends PassportComparison {
  /** The record before a match copied fields from the chip. */
  comparedPassenger: PassengerFields;
  /** The record directly after the save. */
  savedDetails: PassengerDetails;
}

function compareChipData(passenger: PassengerFields, chipData: ChipData): PassportComparison {
  const comparison = comparePassport(passenger, toPassportFields(chipData.fields, chipData.placeOfBirth));
  return chipData.integrityStatus === "invalid"
    ? { ...comparison, result: "mismatch", mismatchFields: [...comparison.mismatchFields, "chipSignature"] }
    : comparison;
}

/**
 * Compares `chipData` with the current record, which a pull can have changed during the read. Saves one
 * document check with the photo's hash, or nothing if the result is `unconfirmed`.
 */
export async function saveChipCheck(
  services: Services,
  passengerId: string,
  chipData: ChipData
): Promise<ChipCheck> {
  const details = await services.database.read((connection) => getPassengerDetails(connection, passengerId));
  const comparison = compareChipData(details.passenger, chipData);
  if (comparison.result !== "unconfirmed") {
    await saveDocumentCheck(services, details, {
      ...comparison,
      result: comparison.result,
      method: "nfc",
      chipFaceHash: chipData.faceImage && hashFaceImage(chipData.faceImage),
    });
  }
  const savedDetails = await services.database.read((connection) =>
    getPassengerDetails(connection, passengerId)
  );
  return { ...comparison, comparedPassenger: details.passenger, savedDetails };
}
