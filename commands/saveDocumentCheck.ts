import type { Services } from "@/commands/createServices";
import { submitChange } from "@/commands/submitChange";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import type { DocumentCheckPayload } from "@/domain/schemas/documentCheck";

export function saveDocumentCheck(
  services: Services,
  { passenger, baseVersion }: PassengerDetails,
  check: Omit<DocumentCheckPayload, "passengerId">
): Promise<void> {
  return submitChange(services, {
    entity: "documentCheck",
    op: "upsert",
    entityId: services.adapters.random.createUuid(),
    voyageId: passenger.voyageId,
    baseVersion,
    payload: { ...check, passengerId: passenger.id },
  });
}
