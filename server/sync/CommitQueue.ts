import { withTimeout } from "es-toolkit";
import type { PushResult } from "@/domain/schemas/api";
import type { VoyageStorage } from "@/server/storage/types";
import { type ChangeSubmission, commitChanges } from "@/server/sync/commitChanges";

/**
 * A database connection that is lost without a reset never answers, and would block its voyage's queue.
 * A transaction that commits after the timeout is harmless, because the device's retry is then a replay.
 */
const COMMIT_TIMEOUT_MS = 30_000;

interface QueuedBatch {
  submissions: ChangeSubmission[];
  resolve(results: PushResult[]): void;
  reject(error: unknown): void;
}

/**
 * Group commit: the batches that arrive during a voyage's transaction share its next transaction.
 * A busy voyage then uses one connection, instead of filling the pool with requests that wait for its lock.
 */
export class CommitQueue {
  private readonly storage: VoyageStorage;
  /** Has an entry for each voyage with a transaction in progress. */
  private readonly batchesByVoyageId = new Map<string, QueuedBatch[]>();

  constructor(storage: VoyageStorage) {
    this.storage = storage;
  }

  /** Has the contract of `commitChanges`, and resolves only after the commit. */
  commitBatch(submissions: ChangeSubmission[]): Promise<PushResult[]> {
    const voyageId = submissions[0]?.change.voyageId;
    if (voyageId === undefined) {
      return Promise.resolve([]);
    }
    return new Promise((resolve, reject) => {
      const batch = { submissions, resolve, reject };
      const queuedBatches = this.batchesByVoyageId.get(voyageId);
      if (queuedBatches) {
        queuedBatches.push(batch);
      } else {
        this.drainBatches(voyageId, [batch]);
      }
    });
  }

  private async drainBatches(voyageId: string, queuedBatches: QueuedBatch[]): Promise<void> {
    this.batchesByVoyageId.set(voyageId, queuedBatches);
    while (queuedBatches.length > 0) {
      await this.commitGroup(queuedBatches.splice(0));
    }
    this.batchesByVoyageId.delete(voyageId);
  }

  private async commitGroup(batches: QueuedBatch[]): Promise<void> {
    const allSubmissions = batches.flatMap(({ submissions }) => submissions);
    try {
      const results = await withTimeout(() => commitChanges(this.storage, allSubmissions), COMMIT_TIMEOUT_MS);
      for (const { submissions, resolve } of batches) {
        resolve(results.splice(0, submissions.length));
      }
    } catch (error) {
      for (const { reject } of batches) {
        reject(error);
      }
    }
  }
}
