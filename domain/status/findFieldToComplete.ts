import type { Passenger } from "@/domain/schemas/passenger";
import { getMissingFields, type RequiredField } from "@/domain/status/requiredFields";

/** Returns the field at which the step `completeDetails` starts. */
export function findFieldToComplete(passenger: Passenger): RequiredField | "accompanyingAdult" | undefined {
  return passenger.statusReasons.includes("unaccompaniedMinor")
    ? "accompanyingAdult"
    : getMissingFields(passenger)[0];
}
