import {
  deleteQueuedChanges,
  findOldestAttemptCount,
  incrementAttempts,
  listPushableChanges,
  markAccepted,
  markRejected,
} from "@/database/changeQueue";
import { removeSupersededValues, removeValuesBeforePush } from "@/database/removeSupersededValues";
import { replayQueuedChanges } from "@/database/replayQueuedChanges";
import { saveServerVoyage } from "@/database/savePulledRecords";
import type { Connection } from "@/database/schema";
import { MAX_PUSH_CHANGE_COUNT, type PushResult, pushResponseSchema } from "@/domain/schemas/api";
import {
  findRequestedBookingCode,
  getPassengerAction,
  type PendingChange,
} from "@/domain/schemas/pendingChange";
import { isInternalServerError, isPermanentApiError } from "@/sync/errors";
import type { SyncContext } from "@/sync/types";

/** Small enough to upload within `PUSH_TIMEOUT_MS` at 100 kbit/s. */
const MAX_BATCH_JSON_LENGTH = 256 * 1024;
const PUSH_TIMEOUT_MS = 30_000;
/** Each failed attempt divides the batch size by this, until it fits a slow link or isolates a failing change. */
const BATCH_SIZE_DIVISOR = 4;
/** Limits the requests of one sync when the server fails on every change. */
const MAX_SKIPPED_CHANGE_COUNT = 10;

function isBookingCodeEdit(change: PendingChange): boolean {
  return getPassengerAction(change) === "edit" && findRequestedBookingCode(change) !== undefined;
}

/** Returns the oldest pushable changes that fit one request, and always at least one if there is any. */
async function readBatch(connection: Connection, skippedIds: string[]): Promise<PendingChange[]> {
  const attemptCount = await findOldestAttemptCount(connection, skippedIds);
  if (attemptCount === null) {
    return [];
  }
  const maxChangeCount = Math.max(1, Math.floor(MAX_PUSH_CHANGE_COUNT / BATCH_SIZE_DIVISOR ** attemptCount));
  const batch: PendingChange[] = [];
  let jsonLength = 0;
  for (const change of await listPushableChanges(connection, maxChangeCount, skippedIds)) {
    jsonLength += JSON.stringify(change).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) {
      break;
    }
    batch.push(change);
    // The server can reject this edit, then apply it over a later edit when the request is repeated.
    if (isBookingCodeEdit(change)) {
      break;
    }
  }
  return batch;
}

function containsUndo(batch: PendingChange[]): boolean {
  return batch.some((change) => getPassengerAction(change) === "undoCheckIn");
}

/**
 * A permanent rejection of the whole request counts as a rejection of each change in it, unless one is an undo.
 * A later check-in would overtake a rejected undo, and a delayed copy of the undo could then revert it.
 */
async function sendBatch(
  { api, database, signal }: SyncContext,
  batch: PendingChange[]
): Promise<PushResult[]> {
  const changeIds = batch.map(({ id }) => id);
  const responseSchema = pushResponseSchema.refine((results) =>
    changeIds.every((id, index) => results[index]?.id === id)
  );
  await removeValuesBeforePush(database, changeIds);
  try {
    return await api.sendRequest(
      { method: "POST", url: "/sync/push", data: batch, timeout: PUSH_TIMEOUT_MS, signal },
      responseSchema
    );
  } catch (error) {
    if (isPermanentApiError(error) && !containsUndo(batch)) {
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
  const appliedIds = results.flatMap((result) => (result.outcome === "rejected" ? [] : result.id));
  await removeSupersededValues(connection, appliedIds);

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

/**
 * Pushes the queue in order until no pushable change is left. If the server fails on a single change,
 * the changes of other records are pushed before the error is thrown.
 */
export async function pushChanges(context: SyncContext, skippedIds: string[] = []): Promise<void> {
  const { database } = context;
  const readNextBatch = (): Promise<PendingChange[]> =>
    database.read((connection) => readBatch(connection, skippedIds));

  for (let batch = await readNextBatch(); batch.length > 0; batch = await readNextBatch()) {
    try {
      const results = await sendBatch(context, batch);
      await database.write((connection) => saveResults(connection, results));
    } catch (error) {
      if (
        isInternalServerError(error) &&
        batch.length === 1 &&
        skippedIds.length < MAX_SKIPPED_CHANGE_COUNT
      ) {
        await pushChanges(context, [...skippedIds, ...batch.map(({ id }) => id)]);
      }
      throw error;
    }
  }
}
