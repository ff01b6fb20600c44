import {
  deleteQueuedChanges,
  incrementAttempts,
  listPushableChanges,
  markAccepted,
  markRejected,
} from "@/database/changeQueue";
import { replayQueuedChanges } from "@/database/replayQueuedChanges";
import { saveServerVoyage } from "@/database/savePulledRecords";
import type { Connection } from "@/database/schema";
import { MAX_PUSH_CHANGE_COUNT, type PushResult, pushResponseSchema } from "@/domain/schemas/api";
import type { PendingChange } from "@/domain/schemas/pendingChange";
import { isPermanentApiError } from "@/sync/errors";
import type { SyncContext } from "@/sync/types";

/** Small enough to upload within `PUSH_TIMEOUT_MS` at 100 kbit/s. */
const MAX_BATCH_JSON_LENGTH = 256 * 1024;
const PUSH_TIMEOUT_MS = 30_000;

/** Returns the oldest pushable changes that fit one request, and always at least one if there is any. */
async function readBatch(connection: Connection): Promise<PendingChange[]> {
  const batch: PendingChange[] = [];
  let jsonLength = 0;
  for (const change of await listPushableChanges(connection, MAX_PUSH_CHANGE_COUNT)) {
    jsonLength += JSON.stringify(change).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) {
      break;
    }
    batch.push(change);
  }
  return batch;
}

/** A permanent rejection of the whole request counts as a rejection of each change in it. */
async function sendBatch(
  { api, database, signal }: SyncContext,
  batch: PendingChange[]
): Promise<PushResult[]> {
  const changeIds = batch.map(({ id }) => id);
  const responseSchema = pushResponseSchema.refine((results) =>
    changeIds.every((id, index) => results[index]?.id === id)
  );
  try {
    return await api.sendRequest(
      { method: "POST", url: "/sync/push", data: batch, timeout: PUSH_TIMEOUT_MS, signal },
      responseSchema
    );
  } catch (error) {
    if (isPermanentApiError(error)) {
      return changeIds.map((id) => ({ id, outcome: "rejected", reason: error }));
    }
    await database.write((connection) => incrementAttempts(connection, changeIds));
    throw error;
  }
}

/**
 * A passenger in a result is not stored: its version can cover another device's checks, which only the
 * feed delivers. A voyage has no such records and no audit entry, so its result completes the change.
 */
async function saveResults(connection: Connection, results: PushResult[]): Promise<void> {
  const acceptedIds: string[] = [];
  for (const result of results) {
    if (result.outcome === "rejected") {
      await markRejected(connection, String(result.id), result.reason.code);
    } else if ("voyageId" in result.record) {
      acceptedIds.push(result.id);
    } else {
      await saveServerVoyage(connection, result.record);
      await deleteQueuedChanges(connection, [result.id]);
      await replayQueuedChanges(connection, result.record.id);
    }
  }
  await markAccepted(connection, acceptedIds);
}

/** Pushes the queue in order until no pushable change is left. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { database } = context;
  let batch = await database.read(readBatch);
  while (batch.length > 0) {
    const results = await sendBatch(context, batch);
    await database.write((connection) => saveResults(connection, results));
    batch = await database.read(readBatch);
  }
}
