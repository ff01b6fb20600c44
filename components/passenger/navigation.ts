import { router } from "expo-router";
import { getPassengerPath } from "@/constants/routes";
import type { Passenger, PassengerField } from "@/domain/schemas/passenger";
import type { PassportScanParams } from "@/hooks/usePassportScan";

type EditableField = PassengerField | "accompanyingAdult";

function getScanPath(voyageId: string): `/voyages/${string}/scan` {
  return `/voyages/${voyageId}/scan`;
}

export function openPassportScan({ id, voyageId }: Passenger): void {
  router.navigate(`${getScanPath(voyageId)}?passengerId=${id}`);
}

/** Opens a passport scan that continues with the chip read. */
export function openAccessKeyScan({ id, voyageId }: Passenger): void {
  router.navigate(`${getScanPath(voyageId)}?passengerId=${id}&returnTo=chip`);
}

/** Removes the passenger screen, so that the stack does not grow with each passenger. */
export function openNextScan({ id, voyageId }: Passenger): void {
  router.dismissTo(`${getScanPath(voyageId)}?previousPassengerId=${id}`);
}

/** The camera and typed entry replace each other, so that a scan occupies one stack entry. */
export function switchPassportInput(route: "scan" | "type-mrz", params: PassportScanParams): void {
  const mode = route === "scan" ? "mrz" : undefined;
  router.replace({ pathname: `/voyages/[voyageId]/${route}`, params: { ...params, mode } });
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
