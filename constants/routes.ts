import type { Passenger } from "@/domain/schemas/passenger";

export function getPassengerPath({
  id,
  voyageId,
}: Pick<Passenger, "id" | "voyageId">): `/voyages/${string}/passengers/${string}` {
  return `/voyages/${voyageId}/passengers/${id}`;
}
