import { pick } from "es-toolkit";
import { listQueuedChanges, requeueChange } from "@/database/changeQueue";
import type { VoyageDetails } from "@/database/queries/voyages";
import { findVoyage } from "@/database/readRecords";
import { replayQueuedChanges } from "@/database/replayQueuedChanges";
import type { Connection } from "@/database/schema";
import type { VoyageChange } from "@/domain/schemas/pendingChange";
import { VOYAGE_FIELDS, type VoyageFields } from "@/domain/schemas/voyage";

interface RejectedUpsert {
  change: Extract<VoyageChange, { op: "upsert" }>;
  isCreate: boolean;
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
export async function resubmitRejectedUpserts(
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
