import type { Expression, Selectable, SelectQueryBuilder, SqlBool } from "kysely";
import { sql } from "@/database/kysely";
import type { Connection, DatabaseSchema } from "@/database/schema";
import { getPassengerId, type PendingChange } from "@/domain/schemas/pendingChange";

type QueuedChangeRow = Selectable<DatabaseSchema["queuedChanges"]>;
type QueueFilter = Partial<Pick<QueuedChangeRow, "id" | "voyageId" | "passengerId" | "state">>;

export interface QueuedChange
  extends Pick<QueuedChangeRow, "passengerId" | "authorName" | "state" | "attempts" | "lastError"> {
  change: PendingChange;
  /** True if the change creates its voyage or passenger. */
  isCreate: boolean;
}

export interface QueueCounts {
  /** The changes that the server has not stored, including the rejected ones. */
  pendingCount: number;
  rejectedCount: number;
}

function toQueuedChange({
  changeJson,
  isCreate,
  passengerId,
  authorName,
  state,
  attempts,
  lastError,
}: QueuedChangeRow): QueuedChange {
  return {
    change: JSON.parse(changeJson),
    isCreate: isCreate === 1,
    passengerId,
    authorName,
    state,
    attempts,
    lastError,
  };
}

/**
 * A rejected create, or a change in `skippedIds`, blocks the changes of its record.
 * The create of a voyage also blocks the changes of its passengers.
 */
function isUnblocked(skippedIds: string[] = []): Expression<SqlBool> {
  return sql`NOT EXISTS (
    SELECT 1 FROM queuedChanges AS blocker
    WHERE ((blocker.state = 'rejected' AND blocker.isCreate) OR blocker.id IN ${selectIds(skippedIds)})
      AND blocker.voyageId = queuedChanges.voyageId
      AND (blocker.passengerId IS queuedChanges.passengerId OR (blocker.passengerId IS NULL AND blocker.isCreate))
  )`;
}

/** Binds `ids` as one parameter, so that their number is not limited. */
export function selectIds(ids: string[]): Expression<string> {
  return sql`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}

export async function insertQueuedChange(
  connection: Connection,
  { change, authorName, isCreate }: Pick<QueuedChange, "change" | "authorName" | "isCreate">
): Promise<void> {
  await connection
    .insertInto("queuedChanges")
    .values({
      id: change.id,
      voyageId: change.voyageId,
      passengerId: change.entity === "voyage" ? null : getPassengerId(change),
      isCreate: Number(isCreate),
      authorName,
      changeJson: JSON.stringify(change),
    })
    .execute();
}

/** Returns the matching changes, oldest first. */
export async function listQueuedChanges(
  connection: Connection,
  filter: QueueFilter = {}
): Promise<QueuedChange[]> {
  const rows = await connection
    .selectFrom("queuedChanges")
    .selectAll()
    .where((builder) => builder.and(filter))
    .orderBy("sequence")
    .execute();
  return rows.map(toQueuedChange);
}

function selectPushableChanges(
  connection: Connection,
  skippedIds: string[]
): SelectQueryBuilder<DatabaseSchema, "queuedChanges", object> {
  return connection
    .selectFrom("queuedChanges")
    .where("state", "=", "pending")
    .where(isUnblocked(skippedIds))
    .orderBy("sequence");
}

export async function listPushableChanges(
  connection: Connection,
  limit: number,
  skippedIds: string[] = []
): Promise<PendingChange[]> {
  const rows = await selectPushableChanges(connection, skippedIds)
    .select("changeJson")
    .limit(limit)
    .execute();
  return rows.map(({ changeJson }) => JSON.parse(changeJson));
}

/** Returns the `attempts` of the oldest pushable change, or `null` if there is none. */
export async function findOldestAttemptCount(
  connection: Connection,
  skippedIds: string[]
): Promise<number | null> {
  const row = await selectPushableChanges(connection, skippedIds)
    .select("attempts")
    .limit(1)
    .executeTakeFirst();
  return row?.attempts ?? null;
}

export function getQueueCounts(connection: Connection): Promise<QueueCounts> {
  return connection
    .selectFrom("queuedChanges")
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere("state", "!=", "accepted").as("pendingCount"),
      fn.countAll<number>().filterWhere("state", "=", "rejected").as("rejectedCount"),
    ])
    .executeTakeFirstOrThrow();
}

export async function incrementAttempts(connection: Connection, changeIds: string[]): Promise<void> {
  await connection
    .updateTable("queuedChanges")
    .set((builder) => ({ attempts: builder("attempts", "+", 1) }))
    .where("id", "in", selectIds(changeIds))
    .execute();
}

export async function markAccepted(connection: Connection, changeIds: string[]): Promise<void> {
  await connection
    .updateTable("queuedChanges")
    .set({ state: "accepted" })
    .where("id", "in", selectIds(changeIds))
    .execute();
}

/** A blocked change stays pending, since its rejection is only a consequence of the rejected create. */
export async function markRejected(
  connection: Connection,
  changeId: string,
  rejectionCode: string
): Promise<void> {
  await connection
    .updateTable("queuedChanges")
    .set({ state: "rejected", lastError: rejectionCode })
    .where("id", "=", changeId)
    .where(isUnblocked())
    .execute();
}

/** Stores `change` over the queued change with the same id, and makes it pending at its original position. */
export async function requeueChange(connection: Connection, change: PendingChange): Promise<void> {
  await connection
    .updateTable("queuedChanges")
    .set({ state: "pending", lastError: null, changeJson: JSON.stringify(change) })
    .where("id", "=", change.id)
    .execute();
}

export async function deleteQueuedChanges(connection: Connection, changeIds: string[]): Promise<void> {
  await connection.deleteFrom("queuedChanges").where("id", "in", selectIds(changeIds)).execute();
}
