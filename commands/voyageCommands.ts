import { pick } from "es-toolkit";
import type { Services } from "@/commands/createServices";
import { resubmitRejectedUpserts } from "@/commands/rejectedVoyageChanges";
import { enqueueChange, submitChange, updateQueue } from "@/commands/submitChange";
import type { VoyageDetails } from "@/database/queries/voyages";
import { assertPermission } from "@/domain/permissions";
import { VOYAGE_FIELDS, type VoyageFields } from "@/domain/schemas/voyage";

export function listChangedFields(
  previous: VoyageFields,
  next: Partial<VoyageFields>
): (keyof VoyageFields)[] {
  return VOYAGE_FIELDS.filter((field) => next[field] !== undefined && next[field] !== previous[field]);
}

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

/** Submits the values that differ from `details`. This also fixes a rejected create or edit of the voyage. */
export function editVoyage(
  services: Services,
  details: VoyageDetails,
  input: Partial<VoyageFields>
): Promise<void> {
  const { voyage, baseVersion } = details;
  const changedFields = listChangedFields(voyage, input);

  return updateQueue(services, async (connection) => {
    const { user } = services.sessionManager.getSession();
    assertPermission(user, "manageVoyages");
    if (changedFields.length > 0) {
      await enqueueChange(services, connection, {
        entity: "voyage",
        op: "upsert",
        entityId: voyage.id,
        voyageId: voyage.id,
        baseVersion,
        payload: { fields: pick(input, changedFields) },
      });
    }
    await resubmitRejectedUpserts(connection, details, user.id);
  });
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
