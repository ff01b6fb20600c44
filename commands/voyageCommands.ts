import { pickBy } from "es-toolkit";
import type { Services } from "@/commands/createServices";
import { submitChange } from "@/commands/submitChange";
import type { VoyageDetails } from "@/database/queries/voyages";
import type { VoyageFields } from "@/domain/schemas/voyage";

/** Resolves to the id of the new voyage. */
export async function createVoyage(services: Services, fields: VoyageFields): Promise<string> {
  const voyageId = services.adapters.random.createUuid();
  await submitChange(services, {
    entity: "voyage",
    op: "upsert",
    entityId: voyageId,
    voyageId,
    baseVersion: 0,
    payload: { fields },
  });
  return voyageId;
}

/** Submits the values that differ from `details`. */
export async function editVoyage(
  services: Services,
  { voyage, baseVersion }: VoyageDetails,
  input: Partial<VoyageFields>
): Promise<void> {
  const fields = pickBy(input, (value, field) => value !== undefined && value !== voyage[field]);
  if (Object.keys(fields).length > 0) {
    await submitChange(services, {
      entity: "voyage",
      op: "upsert",
      entityId: voyage.id,
      voyageId: voyage.id,
      baseVersion,
      payload: { fields },
    });
  }
}

export function deleteVoyage(services: Services, { voyage, baseVersion }: VoyageDetails): Promise<void> {
  return submitChange(services, {
    entity: "voyage",
    op: "delete",
    entityId: voyage.id,
    voyageId: voyage.id,
    baseVersion,
    payload: {},
  });
}
