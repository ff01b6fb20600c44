import { router } from "expo-router";
import { getPassengerPath } from "@/constants/routes";
import type { Passenger, PassengerField } from "@/domain/schemas/passenger";

type EditableField = PassengerField | "accompanyingAdult";

function getScanPath(voyageId: string): `/voyages/${string}/type-mrz` {
  return `/voyages/${voyageId}/type-mrz`;
}

export function openPassportScan({ id, voyageId }: Passenger): void {
  router.navigate(`${getScanPath(voyageId)}?passengerId=${id}`);
}

/** Removes the passenger screen, so that the stack does not grow with each passenger. */
export function openNextScan({ voyageId }: Passenger): void {
  router.dismissTo(getScanPath(voyageId));
}

export function returnToManifest({ voyageId }: Passenger): void {
  router.dismissTo(`/voyages/${voyageId}`);
}

export function openEditForm(passenger: Passenger, focusedField?: EditableField): void {
  const path = `${getPassengerPath(passenger)}/edit` as const;
  router.navigate(focusedField ? `${path}?field=${focusedField}` : path);
}

export function openChipRead(passenger: Passenger): void {
  router.navigate(`${getPassengerPath(passenger)}/chip`);
}

export function openSignature(passenger: Passenger): void {
  router.navigate(`${getPassengerPath(passenger)}/signature`);
}
