import type { Services } from "@/commands/createServices";
import { submitChange } from "@/commands/submitChange";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { hashRulesText } from "@/domain/boardingRules";
import { buildStrokesSvg, type Stroke } from "@/domain/strokesSvg";

/** Saves a signature for the rules in `details.voyage`, which must be the rules that the passenger read. */
export function saveSignature(
  services: Services,
  { passenger, voyage, baseVersion }: PassengerDetails,
  strokes: readonly Stroke[]
): Promise<void> {
  return submitChange(services, {
    entity: "signature",
    op: "upsert",
    entityId: services.adapters.random.createUuid(),
    voyageId: voyage.id,
    baseVersion,
    payload: {
      passengerId: passenger.id,
      rulesVersion: voyage.rulesVersion,
      rulesTextHash: hashRulesText(voyage.rulesText),
      strokesSvg: buildStrokesSvg(strokes),
    },
  });
}
