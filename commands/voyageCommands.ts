import { pick } from "es-toolkit";
import type { Services } from "@/commands/createServices";
import { enqueueChange, submitChange, updateQueue } from "@/commands/submitChange";
import { listQueuedChanges, requeueChange } from "@/database/changeQueue";
import type { VoyageDetails } from "@/database/queries/voyages";
import { findVoyage } from "@/database/readRecords";
import { replayQueuedChanges } from "@/database/replayQueuedChanges";
import type { Connection } from "@/database/schema";
import { assertPermission } from "@/domain/permissions";
import type { VoyageChange } from "@/domain/schemas/pendingChange";
import { type VoyageFields, voyageFieldsSchema } from "@/domain/schemas/voyage";

const VOYAGE_FIELDS = voyageFieldsSchema.keyof().options;

interface RejectedUpsert {
  change: Extract<VoyageChange, { op: "upsert" }>;
  isCreate: boolean;
}

export function listChangedFields(
  previous: VoyageFields,
  next: Partial<VoyageFields>
): (keyof VoyageFields)[] {
  return VOYAGE_FIELDS.filter((field) => next[field] !== undefined && next[field] !== previous[field]);
}

async function listRejectedUpserts(connection: Connection, voyageId: string): Promise<RejectedUpsert[]> {
  const rejectedChanges = await listQueuedChanges(connection, { voyageId, state: "rejected" });
  return rejectedChanges.flatMap(({ change, isCreate }) =>
    change.entity === "voyage" && change.op === "upsert" ? { change, isCreate } : []
  );
}

/** Returns the values of the voyage's rejected edits. The visible voyage lacks those of an edit with invalid dates. */
export async function readRejectedVoyageFields(
  connection: Connection,
  voyageId: string
): Promise<Partial<VoyageFields>> {
  const edits = (await listRejectedUpserts(connection, voyageId)).filter(({ isCreate }) => !isCreate);
  return Object.assign({}, ...edits.map(({ change }) => change.payload.fields));
}

/**
 * Requeues the voyage's rejected create and edits under `authorId`, since their author may have lost the role.
 * An edit gets the visible values, including both dates, because the server validates them as a pair.
 */
async function resubmitRejectedUpserts(
  connection: Connection,
  { voyage: { id: voyageId }, baseVersion }: VoyageDetails,
  authorId: string
): Promise<void> {
  const upserts = await listRejectedUpserts(connection, voyageId);
  const visibleVoyage = await findVoyage(connection, voyageId);
  if (upserts.length === 0 || !visibleVoyage) {
    return;
  }
  for (const { change, isCreate } of upserts) {
    const editedFields = VOYAGE_FIELDS.filter((field) => field in change.payload.fields);
    const fields = pick(visibleVoyage, [...editedFields, "startDate", "endDate"]);
    const corrections = isCreate ? {} : { baseVersion, payload: { fields } };
    await requeueChange(connection, { ...change, ...corrections, authorId });
  }
  await replayQueuedChanges(connection, voyageId);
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
