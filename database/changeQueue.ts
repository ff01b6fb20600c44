import type { Expression, ExpressionBuilder, Selectable, SqlBool } from "kysely";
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

/** A change is blocked while the creation of its passenger or voyage is rejected. */
function isUnblocked({
  not,
  exists,
  selectFrom,
}: ExpressionBuilder<DatabaseSchema, "queuedChanges">): Expression<SqlBool> {
  const rejectedCreates = selectFrom("queuedChanges as other")
    .select("other.id")
    .where("other.state", "=", "rejected")
    .where("other.isCreate", "=", 1)
    .whereRef("other.voyageId", "=", "queuedChanges.voyageId")
    .where((builder) =>
      builder("other.passengerId", "is", null).or(
        "other.passengerId",
        "=",
        builder.ref("queuedChanges.passengerId")
      )
    );
  return not(exists(rejectedCreates));
}

/** Binds `changeIds` as one parameter, so that their number is not limited. */
function hasIdIn(changeIds: string[]): Expression<SqlBool> {
  return sql`id IN (SELECT value FROM json_each(${JSON.stringify(changeIds)}))`;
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

export async function listPushableChanges(connection: Connection, limit: number): Promise<PendingChange[]> {
  const rows = await connection
    .selectFrom("queuedChanges")
    .select("changeJson")
    .where("state", "=", "pending")
    .where(isUnblocked)
    .orderBy("sequence")
    .limit(limit)
    .execute();
  return rows.map(({ changeJson }) => JSON.parse(changeJson));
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
    .where(hasIdIn(changeIds))
    .execute();
}

export async function markAccepted(connection: Connection, changeIds: string[]): Promise<void> {
  await connection
    .updateTable("queuedChanges")
    .set({ state: "accepted" })
    .where(hasIdIn(changeIds))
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
    .where(isUnblocked)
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
  await connection.deleteFrom("queuedChanges").where(hasIdIn(changeIds)).execute();
}
